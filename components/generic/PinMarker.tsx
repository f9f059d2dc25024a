import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../stylesheets/ThemeContext';
import {AppText} from './AppText';

const VIEW_BOX_WIDTH = 44;
const VIEW_BOX_HEIGHT = 50;
const SELECTED_SCALE = 1.2;

interface PinMarkerProps {
  /** Up to four characters, such as a count. Without it the pin has a dot. */
  label?: string;
  isSelected?: boolean;
}

/** The `content` of a MapPin. Its tip is at the bottom center. */
export function PinMarker({
  label,
  isSelected = false,
}: PinMarkerProps): ReactElement {
  const theme = useTheme();
  const scale = isSelected ? SELECTED_SCALE : 1;
  const width = VIEW_BOX_WIDTH * scale;
  const height = VIEW_BOX_HEIGHT * scale;
  return (
    <View style={{width, height}}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path
          d="M22 48.5 9.3 34.7a18 18 0 1 1 25.4 0Z"
          fill={theme.accent}
          stroke={isSelected ? theme.text : theme.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {label === undefined && (
          <Circle cx={22} cy={22} r={6} fill={theme.onAccent} />
        )}
      </Svg>
      {label !== undefined && (
        <View style={[styles.label, {width, height: width}]}>
          <AppText
            variant={isSelected ? 'bodyBold' : 'secondaryBold'}
            color="onAccent"
            allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
