import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {overlayColors} from '../../stylesheets/themes';
import {
  layOutTideCurve,
  type TideCurveSource,
} from '../generic/tideCurveLayout';

interface CardTideCurveProps {
  source: TideCurveSource;
  width: number;
  height: number;
  /** Points per unit of `width` and `height`. The strokes scale with it. */
  unit: number;
}

export function CardTideCurve({
  source,
  width,
  height,
  unit,
}: CardTideCurveProps): ReactElement | null {
  const layout = layOutTideCurve(source, width, height);
  if (layout === null) {
    return null;
  }
  const start = layout.getPoint(Date.parse(source.startAt));
  return (
    <Svg
      testID="card-tide-curve"
      width={width * unit}
      height={height * unit}
      viewBox={`0 0 ${width} ${height}`}>
      <G fill={overlayColors.text}>
        <Path d={layout.areaPath} fillOpacity={0.14} />
        {layout.sessionPath !== null && (
          <Path d={layout.sessionPath} fillOpacity={0.34} />
        )}
      </G>
      <Path
        d={layout.linePath}
        fill="none"
        stroke={overlayColors.text}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={4.6}
        fill={overlayColors.star}
        stroke={overlayColors.text}
        strokeWidth={1.6}
      />
    </Svg>
  );
}
