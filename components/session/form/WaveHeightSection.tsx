import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import type {SessionFormValues} from '../../../models/sessionDraft';
import {getWaveHeightRange} from '../../../models/validation';
import {
  findNearestStopIndex,
  getStopsFt,
  stepWaveHeight,
} from '../../../models/waveHeightStops';
import {createThemedStyles, useTheme} from '../../../stylesheets/ThemeContext';
import {fonts, sizes, spacing, typography} from '../../../stylesheets/tokens';
import {usePreferences} from '../../generic/AccountContext';
import {AdjustableView} from '../../generic/AdjustableView';
import {AppText} from '../../generic/AppText';
import {Card} from '../../generic/Card';
import {IconButton} from '../../generic/IconButton';
import {InlineError} from '../../generic/InlineError';
import {SectionLabel} from '../../generic/SectionLabel';
import {useFormatter} from '../../generic/useFormatter';
import {useNumberCodecs} from '../../generic/useNumberCodecs';
import {useNumberText} from '../../generic/useNumberText';

const DIGIT_WIDTH = 17;
const SEPARATOR_WIDTH = 7;
const INPUT_HIT_SLOP = {left: spacing.md, right: spacing.lg};

/** The field is as wide as its text, so that the unit follows the number. */
function estimateTextWidth(text: string): number {
  const digitCount = text.replace(/[.,]/, '').length;
  return Math.max(1, digitCount) * DIGIT_WIDTH + SEPARATOR_WIDTH;
}

export function WaveHeightSection(): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {heightUnit} = usePreferences();
  const {formatNumber, formatHeight} = useFormatter();
  const {field, fieldState} = useController<SessionFormValues, 'waveHeightFt'>({
    name: 'waveHeightFt',
  });
  const textProps = useNumberText(
    field.value,
    field.onChange,
    useNumberCodecs().height,
  );

  const isSet = field.value !== null;
  const heightFt =
    field.value === null || Number.isNaN(field.value) ? 0 : field.value;
  const stopsFt = getStopsFt(heightUnit);
  const unit = t(`units.${heightUnit}`);
  const {min, max} = getWaveHeightRange(heightUnit);
  const rangeMessage = t('session.errors.waveHeight', {
    min,
    max: formatNumber(max, 1),
    unit,
  });

  function stepHeight(direction: -1 | 1): void {
    field.onChange(stepWaveHeight(heightFt, direction, heightUnit));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View>
          <SectionLabel text={t('session.waveHeight')} />
          {field.value === 0 && (
            <AppText variant="secondaryMedium">{t('session.flat')}</AppText>
          )}
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t('session.smaller')}
            onPress={() => stepHeight(-1)}
          />
          <View style={styles.value}>
            <TextInput
              ref={field.ref}
              aria-label={t('session.waveHeight')}
              inputMode="decimal"
              placeholder="?"
              placeholderTextColor={theme.textMuted}
              cursorColor={theme.accent}
              keyboardAppearance={theme.isDark ? 'dark' : 'light'}
              maxLength={5}
              maxFontSizeMultiplier={1.1}
              selectTextOnFocus
              hitSlop={INPUT_HIT_SLOP}
              style={[
                styles.input,
                {width: estimateTextWidth(textProps.value)},
                fieldState.invalid && styles.invalid,
              ]}
              {...textProps}
            />
            <AppText
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={1.4}>
              {unit}
            </AppText>
          </View>
          <IconButton
            icon={Plus}
            label={t('session.bigger')}
            onPress={() => stepHeight(1)}
          />
        </View>
      </View>
      {/* The native slider reads no aria props, and would announce its position as a percentage. */}
      <AdjustableView
        label={t('session.waveHeightSlider')}
        valueText={
          isSet ? formatHeight(heightFt).text : t('conditions.missing')
        }
        onAdjust={stepHeight}>
        <View aria-hidden>
          <Slider
            value={findNearestStopIndex(heightFt, heightUnit)}
            maximumValue={stopsFt.length - 1}
            step={1}
            tapToSeek
            onValueChange={index => field.onChange(stopsFt[index])}
            minimumTrackTintColor={theme.accent}
            maximumTrackTintColor={theme.border}
            thumbTintColor={isSet ? theme.accent : theme.textMuted}
            style={styles.slider}
          />
        </View>
      </AdjustableView>
      <InlineError message={fieldState.invalid ? rangeMessage : null} />
    </Card>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    card: {paddingTop: spacing.md, paddingBottom: 6},
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    stepper: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
    value: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'center',
      minWidth: 72,
    },
    input: {
      height: sizes.touchTarget,
      padding: 0,
      fontFamily: fonts.display,
      fontSize: typography.figure.fontSize,
      color: theme.text,
      textAlign: 'center',
      outlineWidth: 0,
    },
    invalid: {color: theme.danger},
    slider: {height: sizes.touchTarget},
  }),
);
