import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../../../stylesheets/ThemeContext';

/** Points where a wind or swell that comes from `directionDeg` is going. */
export function DirectionArrow({
  directionDeg,
  size,
}: {
  directionDeg: number;
  size: number;
}): ReactElement {
  const theme = useTheme();
  return (
    <View
      testID="direction-arrow"
      style={{transform: [{rotate: `${directionDeg}deg`}]}}>
      <ArrowDown size={size} color={theme.chart} />
    </View>
  );
}
