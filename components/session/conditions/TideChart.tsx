import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type {TideExtreme} from '../../../models/conditions';
import {MINUTE_MS} from '../../../models/localTime';
import {
  findBracketingExtremes,
  getReportedHeightFt,
} from '../../../models/tideCurve';
import {createThemedStyles} from '../../../stylesheets/ThemeContext';
import {radius, spacing} from '../../../stylesheets/tokens';
import {AdjustableView} from '../../generic/AdjustableView';
import {AppText} from '../../generic/AppText';
import {joinDetails} from '../../generic/formatter';
import {TideCurve} from '../../generic/TideCurve';
import {
  layOutTideCurve,
  type TideCurveSource,
} from '../../generic/tideCurveLayout';
import {useFormatter} from '../../generic/useFormatter';

const CHART_HEIGHT = 84;
const DOT_SIZE = 12;
const CROSSHAIR_STEP_MS = 5 * MINUTE_MS;
const SCREEN_READER_STEP_MS = 30 * MINUTE_MS;

interface TideChartProps extends TideCurveSource {
  utcOffsetMin: number;
}

/** The tide curve at full width, with a crosshair that follows a touch. */
export function TideChart({
  utcOffsetMin,
  ...source
}: TideChartProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatHeight, formatTime} = useFormatter();
  const [width, setWidth] = useState(0);
  const [crosshairMs, setCrosshairMs] = useState<number | null>(null);
  const layout = layOutTideCurve(source, width, CHART_HEIGHT);
  const selectedMs = crosshairMs ?? Date.parse(source.startAt);

  function moveCrosshair(timeMs: number): void {
    if (layout) {
      setCrosshairMs(
        Math.min(Math.max(timeMs, layout.range.startMs), layout.range.endMs),
      );
    }
  }

  function handleTouch({x}: {x: number}): void {
    if (layout) {
      const timeMs =
        layout.range.startMs +
        (x / width) * (layout.range.endMs - layout.range.startMs);
      moveCrosshair(Math.round(timeMs / CROSSHAIR_STEP_MS) * CROSSHAIR_STEP_MS);
    }
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: handleTouch,
  });
  const tap = useTapGesture({runOnJS: true, onActivate: handleTouch});
  const gesture = useCompetingGestures(pan, tap);

  const describeTide = (heightFt: number, at: string): string =>
    joinDetails([
      formatHeight(heightFt).text,
      formatTime({startAt: at, utcOffsetMin}),
    ]);
  const describeExtreme = ({type, heightFt, at}: TideExtreme): string =>
    `${t(`conditions.tideTypes.${type}`)} ${describeTide(heightFt, at)}`;
  const reading = describeTide(
    getReportedHeightFt(source.extremes, selectedMs),
    new Date(selectedMs).toISOString(),
  );
  const crosshair =
    crosshairMs === null ? undefined : layout?.getPoint(crosshairMs);

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <AdjustableView
          label={t('conditions.tideChart')}
          valueText={reading}
          onAdjust={direction =>
            moveCrosshair(selectedMs + direction * SCREEN_READER_STEP_MS)
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}>
          {width > 0 && (
            <TideCurve {...source} width={width} height={CHART_HEIGHT} />
          )}
          {crosshair && (
            <>
              <View style={[styles.line, {left: crosshair.x}]} />
              <View
                style={[
                  styles.dot,
                  {
                    left: crosshair.x - DOT_SIZE / 2,
                    top: crosshair.y - DOT_SIZE / 2,
                  },
                ]}
              />
              <View
                style={[
                  styles.reading,
                  crosshair.x < width / 2
                    ? {left: crosshair.x + spacing.md}
                    : {right: width - crosshair.x + spacing.md},
                ]}>
                <AppText variant="caption" color="background">
                  {reading}
                </AppText>
              </View>
            </>
          )}
        </AdjustableView>
      </GestureDetector>
      <View style={styles.extremes}>
        {findBracketingExtremes(source.extremes, selectedMs)?.map(extreme => (
          <AppText key={extreme.at} variant="secondary" color="textMuted">
            {describeExtreme(extreme)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    container: {gap: spacing.sm},
    chart: {height: CHART_HEIGHT, marginHorizontal: -spacing.lg},
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1,
      backgroundColor: theme.text,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: theme.surface,
      backgroundColor: theme.text,
    },
    reading: {
      position: 'absolute',
      top: 0,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: theme.text,
    },
    extremes: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  }),
);
