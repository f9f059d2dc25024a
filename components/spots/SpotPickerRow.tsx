import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RankedSpot} from '../../models/spotSearch';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {contentColumn, radius, spacing} from '../../stylesheets/tokens';
import {Divider} from '../generic/Divider';
import {joinDetails} from '../generic/formatter';
import {ListRow} from '../generic/ListRow';
import {SectionLabel} from '../generic/SectionLabel';
import {useFormatter} from '../generic/useFormatter';

/** One row of a virtualized card: the first has the section's title, the last closes the card. */
export interface SpotRowData extends RankedSpot {
  key: string;
  sessionCount: number;
  sectionTitle: string | null;
  isLast: boolean;
}

export function SpotPickerRow({
  row,
  onPress,
}: {
  row: SpotRowData;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance} = useFormatter();
  const {spot, distanceKm, sessionCount, sectionTitle, isLast} = row;
  return (
    <View style={contentColumn}>
      {sectionTitle !== null && (
        <SectionLabel text={sectionTitle} style={styles.sectionTitle} />
      )}
      <View
        style={[
          styles.row,
          sectionTitle !== null && styles.first,
          isLast && styles.last,
        ]}>
        <ListRow
          icon={spot.builtIn ? MapPin : Lock}
          title={spot.name}
          subtitle={joinDetails([
            spot.region ?? t('spotPicker.yourSpot'),
            sessionCount > 0 && t('common.sessions', {count: sessionCount}),
          ])}
          value={
            distanceKm === null ? undefined : formatDistance(distanceKm).text
          }
          hasChevron={false}
          onPress={onPress}
        />
        {!isLast && <Divider />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    sectionTitle: {paddingTop: spacing.lg, paddingBottom: spacing.md},
    row: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  }),
);
