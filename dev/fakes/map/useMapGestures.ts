import {useRef} from 'react';
import type {DOMAttributes, MouseEvent} from 'react';

import type {Point} from './camera';

const LONG_PRESS_MS = 500;
const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_DOUBLING = 200;

interface MapGestureCallbacks {
  onPan: (delta: Point) => void;
  onZoom: (factor: number, focus: Point) => void;
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
}

interface Gesture {
  point: Point;
  phase: 'pressed' | 'dragging' | 'longPressed';
}

function getPoint({nativeEvent}: MouseEvent): Point {
  return {x: nativeEvent.offsetX, y: nativeEvent.offsetY};
}

export function useMapGestures({
  onPan,
  onZoom,
  onPress,
  onLongPress,
}: MapGestureCallbacks): DOMAttributes<HTMLCanvasElement> {
  const gestureRef = useRef<Gesture | null>(null);

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      const gesture: Gesture = {point: getPoint(event), phase: 'pressed'};
      gestureRef.current = gesture;
      setTimeout(() => {
        if (gestureRef.current === gesture && gesture.phase === 'pressed') {
          gesture.phase = 'longPressed';
          onLongPress(gesture.point);
        }
      }, LONG_PRESS_MS);
    },
    onPointerMove(event) {
      const gesture = gestureRef.current;
      if (!gesture || gesture.phase === 'longPressed') {
        return;
      }
      const point = getPoint(event);
      const delta = {
        x: point.x - gesture.point.x,
        y: point.y - gesture.point.y,
      };
      if (
        gesture.phase === 'dragging' ||
        Math.hypot(delta.x, delta.y) > DRAG_THRESHOLD_PX
      ) {
        gestureRef.current = {point, phase: 'dragging'};
        onPan(delta);
      }
    },
    onPointerUp(event) {
      if (gestureRef.current?.phase === 'pressed') {
        onPress(getPoint(event));
      }
      gestureRef.current = null;
    },
    onPointerCancel() {
      gestureRef.current = null;
    },
    onWheel: event =>
      onZoom(2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING), getPoint(event)),
    onDoubleClick: event => onZoom(2, getPoint(event)),
  };
}
