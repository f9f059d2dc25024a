import Timer from 'lucide-react-native/icons/timer';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '../../../models/validation';
import {useTheme} from '../../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../../stylesheets/tokens';
import {Chip} from '../../generic/Chip';
import {ChipGroup} from '../../generic/ChipGroup';
import {NumberField} from '../../generic/NumberField';
import {useFormatter} from '../../generic/useFormatter';
import {useNumberCodecs} from '../../generic/useNumberCodecs';

const PRESETS_MIN = [60, 90, 120];

interface DurationRowProps {
  durationMin: number | null;
  hasError: boolean;
  onChange: (durationMin: number | null) => void;
}

export function DurationRow({
  durationMin,
  hasError,
  onChange,
}: DurationRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatHours} = useFormatter();
  const codec = useNumberCodecs().plain;
  const [isTyping, setIsTyping] = useState(
    durationMin !== null && !PRESETS_MIN.includes(durationMin),
  );

  function togglePreset(presetMin: number): void {
    setIsTyping(false);
    onChange(presetMin === durationMin && !isTyping ? null : presetMin);
  }

  return (
    <View role="group" aria-label={t('session.duration')} style={styles.row}>
      <View style={styles.icon}>
        <Timer size={sizes.icon} color={theme.text} />
      </View>
      <View style={styles.content}>
        <ChipGroup>
          {PRESETS_MIN.map(presetMin => (
            <Chip
              key={presetMin}
              label={formatHours(presetMin).text}
              isSelected={!isTyping && presetMin === durationMin}
              onPress={() => togglePreset(presetMin)}
            />
          ))}
          <Chip
            label={t('session.otherDuration')}
            isSelected={isTyping}
            onPress={() => setIsTyping(true)}
          />
        </ChipGroup>
        {isTyping && (
          <NumberField
            label={t('session.durationMinutes')}
            unit={t('units.minutes')}
            inputMode="numeric"
            autoFocus={durationMin === null}
            codec={codec}
            value={durationMin}
            onChange={onChange}
            error={
              hasError ? t('session.errors.duration', LIMITS.durationMin) : null
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: 10},
  icon: {paddingTop: spacing.sm},
  content: {flex: 1, gap: spacing.md},
});
