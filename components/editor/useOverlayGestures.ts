import {useEffect} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  changeTransform,
  findOverlayIndex,
  getHandleChange,
  isOnResizeHandle,
  type TransformChange,
} from '../../models/overlayGestures';
import type {OverlayTransform, Point, Rect, Size} from '../../models/photoEdit';

const DRAG_SLOP = 4;

/** An overlay's transform from the start of a gesture until the edit contains it. */
export type PendingTransform = SharedValue<IndexedTransform | null>;

interface IndexedTransform {
  index: number;
  transform: OverlayTransform;
}

interface GestureTarget {
  index: number | null;
  /** What the first finger touched. On the background, two fingers change the selection's size and angle. */
  part: 'content' | 'handle' | 'background';
}

interface OverlayGestureOptions {
  /** The picture's bounds in the view that receives the gestures. */
  frame: Rect;
  /** Memoized: a new array ends the pending transform. */
  transforms: OverlayTransform[];
  extents: Size[];
  selectedIndex: number | null;
  onTap: (index: number | null) => void;
  onSelect: (index: number) => void;
  /** Called once, when the last finger lifts. */
  onTransform: (index: number, transform: OverlayTransform) => void;
}

/** One set of gestures serves all overlays, so a second finger may land anywhere. */
export function useOverlayGestures({
  frame,
  transforms,
  extents,
  selectedIndex,
  onTap,
  onSelect,
  onTransform,
}: OverlayGestureOptions): {
  gesture: ComposedGesture;
  pending: PendingTransform;
} {
  const pending = useSharedValue<IndexedTransform | null>(null);
  const target = useSharedValue<GestureTarget>({
    index: null,
    part: 'background',
  });
  const activeGestureCount = useSharedValue(0);

  useEffect(() => pending.set(null), [transforms, pending]);

  function convertToFrame({x, y}: Point): Point {
    'worklet';
    return {x: x - frame.x, y: y - frame.y};
  }

  function findTarget(touch: Point): GestureTarget {
    'worklet';
    const point = convertToFrame(touch);
    if (
      selectedIndex !== null &&
      isOnResizeHandle(point, transforms[selectedIndex], extents[selectedIndex])
    ) {
      return {index: selectedIndex, part: 'handle'};
    }
    const index = findOverlayIndex(point, transforms, extents);
    return index === null
      ? {index: selectedIndex, part: 'background'}
      : {index, part: 'content'};
  }

  /** Another finger can undo or remove the target during a gesture. */
  function getTargetIndex(): number | null {
    'worklet';
    const {index} = target.get();
    return index !== null && index < transforms.length ? index : null;
  }

  function applyChange(change: TransformChange): void {
    'worklet';
    const index = getTargetIndex();
    if (index !== null) {
      const current = pending.get();
      const start =
        current?.index === index ? current.transform : transforms[index];
      pending.set({index, transform: changeTransform(start, change, frame)});
    }
  }

  function onActivate(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    const index = getTargetIndex();
    if (index !== null) {
      scheduleOnRN(onSelect, index);
    }
  }

  function onDeactivate(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const result = pending.get();
    if (activeGestureCount.get() === 0 && result !== null) {
      scheduleOnRN(onTransform, result.index, result.transform);
    }
  }

  const pan = usePanGesture({
    testID: 'overlay-pan',
    minDistance: DRAG_SLOP,
    averageTouches: true,
    onBegin: event => {
      'worklet';
      target.set(findTarget(event));
    },
    onActivate,
    onUpdate: event => {
      'worklet';
      const index = getTargetIndex();
      const {part} = target.get();
      if (part === 'content') {
        applyChange({x: event.changeX, y: event.changeY});
      } else if (
        part === 'handle' &&
        index !== null &&
        event.numberOfPointers === 1
      ) {
        const end = convertToFrame(event);
        const start = {x: end.x - event.changeX, y: end.y - event.changeY};
        applyChange(getHandleChange(transforms[index], start, end));
      }
    },
    onDeactivate,
  });
  const pinch = usePinchGesture({
    testID: 'overlay-pinch',
    onActivate,
    onUpdate: ({scaleChange}) => {
      'worklet';
      applyChange({scale: scaleChange});
    },
    onDeactivate,
  });
  const rotation = useRotationGesture({
    testID: 'overlay-rotation',
    onActivate,
    onUpdate: ({rotationChange}) => {
      'worklet';
      applyChange({rotation: (rotationChange * 180) / Math.PI});
    },
    onDeactivate,
  });
  const tap = useTapGesture({
    onActivate: event => {
      'worklet';
      const {index, part} = findTarget(event);
      if (part !== 'handle') {
        scheduleOnRN(onTap, part === 'content' ? index : null);
      }
    },
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pan, pinch, rotation),
      tap,
    ),
    pending,
  };
}

export function getLiveTransform(
  pending: IndexedTransform | null,
  index: number,
  stored: OverlayTransform,
): OverlayTransform {
  'worklet';
  return pending?.index === index ? pending.transform : stored;
}
