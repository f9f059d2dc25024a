import {memo, useId, type ReactElement} from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type {SeaPalette} from '../../stylesheets/seaPalettes';

const WIDTH = 390;
const SUN_X = 142;
const SUN_RADIUS = 24;

interface SeaIllustrationProps {
  palette: SeaPalette;
  /** Width over height of the area to fill; the scene is laid out for it. */
  aspectRatio: number;
  /** Position of the horizon from the top, as a fraction of the height. */
  horizon?: number;
}

/** The sun over a glassy sea. It fills its parent. */
export const SeaIllustration = memo(function SeaIllustrationView({
  palette,
  aspectRatio,
  horizon = 0.48,
}: SeaIllustrationProps): ReactElement {
  const id = useId();
  const height = WIDTH / aspectRatio;
  const horizonY = height * horizon;
  const seaHeight = height - horizonY;
  const sunY = horizonY - palette.sunElevation * SUN_RADIUS;
  const getSeaY = (depth: number): number => horizonY + seaHeight * depth;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${height}`}
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        {(['sky', 'sea'] as const).map(part => (
          <LinearGradient
            key={part}
            id={`${id}${part}`}
            x1={0}
            y1={0}
            x2={0}
            y2={1}>
            <Stop offset={0} stopColor={palette[part][0]} />
            <Stop offset={1} stopColor={palette[part][1]} />
          </LinearGradient>
        ))}
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={palette.sun} stopOpacity={0.55} />
          <Stop offset={1} stopColor={palette.sun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={WIDTH} height={horizonY + 1} fill={`url(#${id}sky)`} />
      <Circle
        cx={SUN_X}
        cy={sunY}
        r={SUN_RADIUS * 3.4}
        fill={`url(#${id}glow)`}
      />
      <Circle cx={SUN_X} cy={sunY} r={SUN_RADIUS} fill={palette.sun} />
      <Path
        d={`M${WIDTH} ${horizonY + 1}v-17c-26-3-44 4-62 10s-32 7-48 7Z`}
        fill={palette.headland}
        opacity={0.45}
      />
      <Path
        d={`M0 ${horizonY + 1}v-44c24-2 42 8 58 20s36 22 66 24Z`}
        fill={palette.headland}
      />
      <Rect
        y={horizonY}
        width={WIDTH}
        height={seaHeight}
        fill={`url(#${id}sea)`}
      />
      {[0.1, 0.3, 0.6].map(depth => (
        <Path
          key={depth}
          d={`M0 ${getSeaY(depth)}q98 ${-seaHeight * depth * 0.22} 195 0t195 0V${height}H0Z`}
          fill={palette.sea[1]}
          opacity={0.24}
        />
      ))}
      {[22, 15, 9].map((halfWidth, index) => (
        <Ellipse
          key={halfWidth}
          cx={SUN_X}
          cy={horizonY + 4 + index * 6}
          rx={halfWidth}
          ry={1.1}
          fill={palette.sun}
          opacity={0.6 - index * 0.15}
        />
      ))}
      <G fill="none" stroke={palette.foam} strokeLinecap="round">
        <Path
          d={`M212 ${getSeaY(0.17)}q44-7 92-1m12 2 22 3`}
          strokeWidth={1.8}
          opacity={0.6}
        />
        <Path
          d={`M52 ${getSeaY(0.37)}q52-14 104-3m13 3 23 5`}
          strokeWidth={3}
          opacity={0.65}
        />
        <Path
          d={`M206 ${getSeaY(0.66)}q52-17 102-3m14 5 20 7`}
          strokeWidth={4.5}
          opacity={0.65}
        />
      </G>
    </Svg>
  );
});
