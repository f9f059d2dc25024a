import Waves from 'lucide-react-native/icons/waves-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {contentColumn, spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {StackHeader} from '../generic/StackHeader';
import {BestConditionsCard} from '../insights/BestConditionsCard';
import {SessionList} from '../journal/SessionList';
import type {ScreenProps} from '../routes';
import {FilterTotals} from './FilterTotals';

export function SessionListScreen({
  navigation,
  route,
}: ScreenProps<'SessionList'>): ReactElement {
  const {t} = useTranslation();
  const {title, filter} = route.params;
  return (
    <Screen hasGradient>
      <StackHeader title={title} />
      <SessionList
        filter={filter}
        header={
          <View style={styles.header}>
            <FilterTotals filter={filter}>
              {filter.spotId !== undefined && (
                <BestConditionsCard spotId={filter.spotId} />
              )}
            </FilterTotals>
          </View>
        }
        empty={
          <EmptyState
            icon={Waves}
            title={t('search.emptyListTitle')}
            message={t('search.emptyListMessage')}>
            <Button
              label={t('common.logSession')}
              onPress={() =>
                navigation.navigate('LogSession', {pickedSpotId: filter.spotId})
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {...contentColumn, gap: spacing.md, paddingVertical: spacing.sm},
});
