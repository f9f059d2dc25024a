import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {ConditionValues} from '../../../models/conditions';
import {useTheme} from '../../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {Figure} from '../../generic/Figure';
import {FirstLineSlot} from '../../generic/FirstLineSlot';
import {Tappable} from '../../generic/Tappable';
import {useFontScale} from '../../generic/useFontScale';
import {DirectionArrow} from './DirectionArrow';
import {
  CONDITION_SOURCES,
  TREND_ICONS,
  useConditionSummaries,
  type ConditionSource,
} from './useConditionSummaries';

function FadeIn({children}: {children: ReactNode}): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, {duration: 280})), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={fadeStyle}>{children}</Animated.View>;
}

function DetailIcon({
  source,
  values,
}: {
  source: ConditionSource;
  values: ConditionValues;
}): ReactElement | null {
  const theme = useTheme();
  if (source === 'tide') {
    const TrendIcon = values.tideTrend && TREND_ICONS[values.tideTrend];
    return (
      TrendIcon && <TrendIcon size={sizes.smallIcon} color={theme.chart} />
    );
  }
  const directionDeg =
    source === 'swell' ? values.swellDirDeg : values.windDirDeg;
  return directionDeg === null ? null : (
    <DirectionArrow directionDeg={directionDeg} size={sizes.smallIcon} />
  );
}

interface ConditionColumnsProps {
  values: ConditionValues;
  onSelect: (source: ConditionSource) => void;
}

export function ConditionColumns({
  values,
  onSelect,
}: ConditionColumnsProps): ReactElement {
  const {t} = useTranslation();
  const summaries = useConditionSummaries(values);
  // Three columns fit at 320 pt, but not with larger text.
  const flexWrap = useFontScale() > 1 ? 'wrap' : 'nowrap';
  return (
    <View style={[styles.columns, {flexWrap}]}>
      {CONDITION_SOURCES.map(source => {
        const {figure, detail} = summaries[source];
        const title = t(`conditions.${source}`);
        return (
          <Tappable
            key={source}
            aria-label={`${title}: ${figure?.text ?? t('conditions.missing')} ${detail}`.trim()}
            accessibilityHint={t('conditions.editHint')}
            onPress={() => onSelect(source)}
            style={styles.column}>
            <AppText variant="secondary" color="textMuted">
              {title}
            </AppText>
            <FadeIn key={figure?.text}>
              {figure ? (
                <Figure value={figure.value} unit={figure.unit} />
              ) : (
                <AppText variant="figure" color="textMuted">
                  –
                </AppText>
              )}
              {detail !== '' && (
                <View style={styles.detail}>
                  <FirstLineSlot variant="secondary">
                    <DetailIcon source={source} values={values} />
                  </FirstLineSlot>
                  <AppText
                    variant="secondary"
                    color="chart"
                    style={styles.detailText}>
                    {detail}
                  </AppText>
                </View>
              )}
            </FadeIn>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.sm},
  column: {flexGrow: 1, flexShrink: 1, minWidth: 76},
  detail: {flexDirection: 'row', gap: 3},
  detailText: {flexShrink: 1},
});
