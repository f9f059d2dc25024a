import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../stylesheets/ThemeContext';
import {layOutTideCurve, type TideCurveSource} from './tideCurveLayout';

interface TideCurveProps extends TideCurveSource {
  width: number;
  height: number;
  color?: string;
}

/** The tide around a session, with a dot at its start and its duration shaded. */
export function TideCurve({
  width,
  height,
  color,
  ...source
}: TideCurveProps): ReactElement | null {
  const theme = useTheme();
  const layout = layOutTideCurve(source, width, height);
  if (layout === null) {
    return null;
  }
  const curveColor = color ?? theme.chart;
  const startPoint = layout.getPoint(Date.parse(source.startAt));
  return (
    <Svg aria-hidden testID="tide-curve" width={width} height={height}>
      <Path d={layout.areaPath} fill={curveColor} opacity={0.14} />
      {layout.sessionPath !== null && (
        <Path d={layout.sessionPath} fill={curveColor} opacity={0.34} />
      )}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={curveColor}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle
        cx={startPoint.x}
        cy={startPoint.y}
        r={4.5}
        fill={curveColor}
        stroke={color ?? theme.surface}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
