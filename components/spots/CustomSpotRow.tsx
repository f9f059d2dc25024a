import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SpotWithCount} from '../../services/database/spots';
import {getSeaPalette} from '../../stylesheets/seaPalettes';
import {radius, spacing} from '../../stylesheets/tokens';
import {Card} from '../generic/Card';
import {ListRow} from '../generic/ListRow';
import {SeaIllustration} from '../generic/SeaIllustration';
import {useFormatter} from '../generic/useFormatter';
import {formatCoordinates} from './formatCoordinates';

/** Returns an hour from 5 to 20, so that each spot keeps its own illustration colors. */
function getIllustrationHour(spotId: string): number {
  return 5 + Number.parseInt(spotId[0], 16);
}

export function CustomSpotRow({spot}: {spot: SpotWithCount}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const sessionsText =
    spot.sessionCount === 0
      ? t('customSpots.notSurfed')
      : t('common.sessions', {count: spot.sessionCount});
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <View style={styles.thumbnail}>
            <SeaIllustration
              palette={getSeaPalette(getIllustrationHour(spot.id))}
              aspectRatio={1}
            />
          </View>
        }
        title={spot.name}
        subtitle={`${sessionsText}\n${formatCoordinates(t, formatter, spot)}`}
        onPress={() => navigation.navigate('SpotEditor', {spotId: spot.id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, paddingLeft: spacing.md},
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
});
