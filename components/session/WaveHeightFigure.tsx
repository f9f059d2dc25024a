import type {ReactElement} from 'react';

import {Figure} from '../generic/Figure';
import {useFormatter} from '../generic/useFormatter';

interface WaveHeightFigureProps {
  waveHeightFt: number | null;
  variant: 'figure' | 'heading';
}

export function WaveHeightFigure({
  waveHeightFt,
  variant,
}: WaveHeightFigureProps): ReactElement | null {
  const {formatHeight} = useFormatter();
  if (waveHeightFt === null) {
    return null;
  }
  const {value, unit} = formatHeight(waveHeightFt);
  return <Figure value={value} unit={unit} variant={variant} />;
}
