import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Tappable} from '../generic/Tappable';
import {useFormatter} from '../generic/useFormatter';
import type {Bar, OpenSessions} from './sessionLink';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
// Twelve columns leave no room for larger text; screen readers get the full labels.
const MAX_FONT_SCALE = 1.2;

interface BarChartProps {
  bars: readonly Bar[];
  color?: ThemeColor;
  onOpen: OpenSessions;
}

export function BarChart({
  bars,
  color = 'chart',
  onOpen,
}: BarChartProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatNumber} = useFormatter();
  const maxCount = Math.max(1, ...bars.map(bar => bar.sessionCount));

  function renderBar(bar: Bar): ReactElement {
    const count = bar.sessionCount;
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (count / maxCount) * MAX_BAR_HEIGHT,
    );
    return (
      <Tappable
        key={bar.name}
        aria-label={t('insights.itemWithSessions', {name: bar.name, count})}
        disabled={count === 0}
        onPress={() => onOpen(bar)}
        style={styles.column}>
        {count > 0 && (
          <AppText
            variant="caption"
            color={count === maxCount ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatNumber(count)}
          </AppText>
        )}
        <Svg width="100%" height={height}>
          <Rect
            x="14%"
            width="72%"
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={count > 0 ? theme[color] : theme.border}
          />
        </Svg>
      </Tappable>
    );
  }

  return (
    <View>
      <View style={styles.row}>{bars.map(renderBar)}</View>
      <View aria-hidden style={styles.row}>
        {bars.map(bar => (
          <View key={bar.name} style={styles.axisCell}>
            <AppText
              variant="caption"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.axisLabel}>
              {bar.axisLabel}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  axisCell: {flex: 1, paddingTop: spacing.xs},
  // Where only every second bar has a label, it can be wider than its bar.
  axisLabel: {marginHorizontal: -spacing.md},
});
