import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientViewProps} from './types';

export function GradientView({
  colors,
  locations,
  style,
  children,
}: GradientViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations && [...locations]}
      style={style}>
      {children}
    </LinearGradient>
  );
}
