import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {PixelSize} from '../../../services/device/types';
import {clampOffset, fitInside, scaleOffset} from './zoomGeometry';

const STEP_SCALE = 2.5;
const MAX_SCALE = 6;
const MIN_ZOOMED_SCALE = 1.05;
const DISMISS_DISTANCE = 110;
const GESTURE_SLOP = 14;

interface ZoomableViewProps {
  frame: PixelSize;
  picture: PixelSize;
  /** Controlled, so that a button can stand in for the gestures. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  /** Called after a drag down while not zoomed. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Fits `children` into `frame`, with pinch, double tap and pan on the UI thread. */
export function ZoomableView({
  frame,
  picture,
  isZoomed,
  onZoomChange,
  onTap,
  onDismiss,
  children,
}: ZoomableViewProps): ReactElement {
  const fitted = fitInside(picture, frame);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() < MIN_ZOOMED_SCALE) {
      scale.set(withTiming(STEP_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  function getZoomedOffset(
    focusX: number,
    focusY: number,
    newScale: number,
  ): {x: number; y: number} {
    'worklet';
    const factor = newScale / scale.get();
    const x = scaleOffset(offsetX.get(), focusX - frame.width / 2, factor);
    const y = scaleOffset(offsetY.get(), focusY - frame.height / 2, factor);
    return {
      x: clampOffset(x, fitted.width * newScale, frame.width),
      y: clampOffset(y, fitted.height * newScale, frame.height),
    };
  }

  const pinch = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      'worklet';
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const {x, y} = getZoomedOffset(focalX, focalY, newScale);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(newScale);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() >= MIN_ZOOMED_SCALE);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      offsetX.set(
        clampOffset(
          offsetX.get() + changeX,
          fitted.width * scale.get(),
          frame.width,
        ),
      );
      offsetY.set(
        clampOffset(
          offsetY.get() + changeY,
          fitted.height * scale.get(),
          frame.height,
        ),
      );
    },
  });
  const dragDown = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: GESTURE_SLOP,
    failOffsetX: [-GESTURE_SLOP, GESTURE_SLOP],
    onUpdate: ({translationY}) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, canceled}) => {
      'worklet';
      if (!canceled && translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetY.set(withTiming(0));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 2 * GESTURE_SLOP,
    maxDelay: 250,
    onActivate: event => {
      'worklet';
      if (!isZoomed) {
        const {x, y} = getZoomedOffset(event.x, event.y, STEP_SCALE);
        offsetX.set(withTiming(x));
        offsetY.set(withTiming(y));
        scale.set(withTiming(STEP_SCALE));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const singleTap = useTapGesture({
    maxDistance: GESTURE_SLOP,
    runOnJS: true,
    onActivate: onTap,
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    dragDown,
    useExclusiveGestures(doubleTap, singleTap),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.frame, frame]}>
        <Animated.View style={[fitted, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
});
