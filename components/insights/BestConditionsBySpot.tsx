import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {NamedSessionGroup} from '../../services/database/sessionGroups';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Tappable} from '../generic/Tappable';
import {BestConditionsCard} from './BestConditionsCard';

/** Starts on the first of `spots`, which must not be empty. */
export function BestConditionsBySpot({
  spots,
}: {
  spots: readonly NamedSessionGroup[];
}): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const [spotId, setSpotId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const spot = spots.find(({id}) => id === spotId) ?? spots[0];

  function selectSpot(id: string): void {
    setSpotId(id);
    setIsSheetOpen(false);
  }

  return (
    <BestConditionsCard spotId={spot.id}>
      <Tappable
        aria-label={t('bestConditions.spotButton', {name: spot.name})}
        hitSlop={spacing.md}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}>
        <AppText variant="heading" style={styles.name}>
          {spot.name}
        </AppText>
        <View>
          <ChevronDown size={sizes.smallIcon} color={theme.textMuted} />
        </View>
      </Tappable>
      <BottomSheet
        title={t('bestConditions.chooseSpot')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {spots.map(({id, name, sessionCount}) => (
            <ListRow
              key={id}
              title={name}
              value={t('common.sessions', {count: sessionCount})}
              onPress={() => selectSpot(id)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </BestConditionsCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.xs,
  },
  name: {flexShrink: 1},
});
