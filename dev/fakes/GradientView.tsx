import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {GradientViewProps} from '../../services/device/types';

export function GradientView({
  colors,
  locations,
  style,
  children,
}: GradientViewProps): ReactElement {
  const stops = colors.map(
    (color, index) =>
      `${color} ${(locations?.[index] ?? index / (colors.length - 1)) * 100}%`,
  );
  const gradient = {backgroundImage: `linear-gradient(${stops.join(', ')})`};
  return <View style={[style, gradient]}>{children}</View>;
}
