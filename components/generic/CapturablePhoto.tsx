import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {CaptureEvents} from './useViewCapture';

interface CapturablePhotoProps extends CaptureEvents {
  uri: string;
}

/** A photo that fills its parent and reports when it is drawn. */
export function CapturablePhoto({
  uri,
  onReady,
  onError,
}: CapturablePhotoProps): ReactElement {
  return (
    <Image
      testID="capturable-photo"
      source={{uri}}
      cachePolicy="none"
      contentFit="cover"
      onDisplay={onReady}
      onError={({error}) => onError(new Error(`Cannot load ${uri}: ${error}`))}
      style={StyleSheet.absoluteFill}
    />
  );
}
