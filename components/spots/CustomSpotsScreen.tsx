import Lock from 'lucide-react-native/icons/lock';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {seaPalettes} from '../../stylesheets/seaPalettes';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {IconText} from '../generic/IconText';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import type {ScreenProps} from '../routes';
import {CustomSpotRow} from './CustomSpotRow';
import {useCustomSpots} from './useCustomSpots';

export function CustomSpotsScreen({
  navigation,
}: ScreenProps<'CustomSpots'>): ReactElement {
  const {t} = useTranslation();
  const spots = useCustomSpots();
  const addButton = (
    <Button
      label={t('customSpots.add')}
      icon={MapPinPlus}
      onPress={() => navigation.navigate('SpotEditor')}
    />
  );
  return (
    <Screen hasGradient>
      <StackHeader title={t('customSpots.title')} />
      {spots?.length === 0 && (
        <EmptyState
          palette={seaPalettes.afternoon}
          title={t('customSpots.emptyTitle')}
          message={t('customSpots.emptyMessage')}>
          {addButton}
        </EmptyState>
      )}
      {spots !== undefined && spots.length > 0 && (
        <ScrollContent footer={addButton}>
          {spots.map(spot => (
            <CustomSpotRow key={spot.id} spot={spot} />
          ))}
          <IconText
            icon={Lock}
            text={t('customSpots.privacy')}
            style={styles.privacy}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({privacy: {alignSelf: 'center'}});
