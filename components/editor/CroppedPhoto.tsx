import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getOriginalBounds,
  rotateSize,
  type PictureView,
} from '../../models/photoEdit';
import {CapturablePhoto} from '../generic/CapturablePhoto';
import type {CaptureEvents} from '../generic/useViewCapture';

interface CroppedPhotoProps extends CaptureEvents {
  uri: string;
  view: PictureView;
  /** Overlays, which are clipped to the frame. */
  children: ReactNode;
}

/** Crops and rotates by layout alone, so that both take effect at once. */
export function CroppedPhoto({
  uri,
  view,
  children,
  ...events
}: CroppedPhotoProps): ReactElement {
  const {frame, edit} = view;
  const {x, y, width, height} = getOriginalBounds(view);
  return (
    <View style={[styles.frame, frame]}>
      <View
        style={[
          rotateSize(frame, edit.rotation),
          {transform: [{rotate: `${edit.rotation}deg`}]},
        ]}>
        <View style={[styles.original, {left: x, top: y, width, height}]}>
          <CapturablePhoto uri={uri} {...events} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  original: {position: 'absolute'},
});
