import {useImperativeHandle} from 'react';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import type {
  DatePickerProps,
  GradientViewProps,
  MapViewProps,
  VideoPlayerProps,
} from '../../services/device/types';

// Each view keeps its callbacks as props, so a test drives it with `fireEvent`.

export function MapView({ref, pins, ...props}: MapViewProps): ReactElement {
  const {onRegionChange} = props;
  useImperativeHandle(ref, () => ({
    animateToRegion: region => onRegionChange?.(region),
  }));
  return (
    <View testID="map" {...props}>
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          accessibilityLabel={pin.accessibilityLabel}
          onPress={() => pin.onPress?.()}>
          {pin.content}
        </Pressable>
      ))}
    </View>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <View
      testID="date-picker"
      accessibilityLabel={props.labels.title}
      {...props}
    />
  );
}

export function GradientView(props: GradientViewProps): ReactElement {
  return <View {...props} />;
}

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  return <View testID="video-player" {...props} />;
}
