import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Spot} from '../../models/spot';
import type {SpotGroup} from '../../models/transfer/spotMatching';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Chip} from '../generic/Chip';
import {ChipGroup} from '../generic/ChipGroup';
import {joinDetails} from '../generic/formatter';
import {ListRow} from '../generic/ListRow';

interface SpotGroupRowProps {
  group: SpotGroup;
  spot: Spot | undefined;
  onPress: () => void;
  /** With it, the spots that share the group's name are offered as chips. */
  onPickCandidate?: (spot: Spot) => void;
}

export function SpotGroupRow({
  group,
  spot,
  onPress,
  onPickCandidate,
}: SpotGroupRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const Icon = spot ? MapPinCheck : MapPin;
  const describeSpot = ({name, region}: Spot): string =>
    joinDetails([
      name !== group.name && name,
      region ?? t('spotPicker.yourSpot'),
    ]);
  return (
    <View>
      <ListRow
        leading={
          <Icon
            size={sizes.icon}
            color={spot ? theme.chart : theme.textMuted}
          />
        }
        title={group.name || t('importQuestions.noSpotName')}
        subtitle={joinDetails([
          spot && describeSpot(spot),
          t('importFile.rows', {count: group.rowCount}),
        ])}
        trailing={
          !spot && (
            <AppText variant="secondaryBold" color="accent">
              {t('importQuestions.chooseSpot')}
            </AppText>
          )
        }
        hasChevron={spot !== undefined}
        onPress={onPress}
      />
      {onPickCandidate && group.candidates.length > 1 && (
        <View style={styles.candidates}>
          <ChipGroup>
            {group.candidates.map(candidate => (
              <Chip
                key={candidate.id}
                label={describeSpot(candidate)}
                isSelected={candidate.id === spot?.id}
                onPress={() => onPickCandidate(candidate)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  candidates: {paddingLeft: sizes.icon + spacing.md, paddingBottom: spacing.md},
});
