import {useId, type ReactElement} from 'react';
import Svg, {ClipPath, Defs, G, Path} from 'react-native-svg';

import type {BoardType} from '../../models/board';
import {
  BOARD_DESIGNS,
  GLOSS_COLOR,
  MAX_BOARD_WIDTH_IN,
  RAIL_COLOR,
} from './artwork/boardDesigns';

const MARGIN_IN = 1;

interface BoardSilhouetteProps {
  type: BoardType;
  /** Stretches the outline. Defaults to the type's usual length. */
  lengthIn?: number | null;
  /** The length that the parent's width stands for, to draw several boards at one scale. */
  scaleLengthIn?: number;
}

export function getDrawnLengthIn({
  type,
  lengthIn,
}: BoardSilhouetteProps): number {
  return lengthIn ?? BOARD_DESIGNS[type].lengthIn;
}

/** A board from above, nose to the right. It fits its parent. */
export function BoardSilhouette({
  type,
  lengthIn,
  scaleLengthIn,
}: BoardSilhouetteProps): ReactElement {
  const clipId = useId();
  const design = BOARD_DESIGNS[type];
  const drawnLengthIn = getDrawnLengthIn({type, lengthIn});
  const viewBoxWidth = (scaleLengthIn ?? drawnLengthIn) + 2 * MARGIN_IN;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${-MARGIN_IN} ${-MAX_BOARD_WIDTH_IN / 2} ${viewBoxWidth} ${MAX_BOARD_WIDTH_IN}`}
      preserveAspectRatio={scaleLengthIn ? 'xMinYMid meet' : 'xMidYMid meet'}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={design.outline} />
        </ClipPath>
      </Defs>
      <G transform={`scale(${drawnLengthIn / design.lengthIn} 1)`}>
        <Path d={design.outline} fill={design.deckColor} />
        <G clipPath={`url(#${clipId})`}>
          {design.decorations.map(({path, color}) => (
            <Path key={path} d={path} fill={color} />
          ))}
          {design.stringerColor !== null && (
            <Path
              d={`M0 0H${design.lengthIn}`}
              stroke={design.stringerColor}
              strokeWidth={0.4}
            />
          )}
          <Path d={`M0 0H${design.lengthIn}V-12H0Z`} fill={GLOSS_COLOR} />
        </G>
        <Path
          d={design.outline}
          fill="none"
          stroke={RAIL_COLOR}
          strokeWidth={0.45}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
