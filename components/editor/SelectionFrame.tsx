import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import {getBoxSize, getCornerPoint} from '../../models/overlayGestures';
import type {OverlayTransform, Point, Size} from '../../models/photoEdit';
import {overlayColors} from '../../stylesheets/themes';
import {radius, sizes} from '../../stylesheets/tokens';
import {Tappable} from '../generic/Tappable';
import {getLiveTransform, type PendingTransform} from './useOverlayGestures';

const HANDLE_SIZE = 28;

interface CornerProps {
  corner: 'topLeft' | 'bottomRight';
  origin: Point;
  live: DerivedValue<OverlayTransform>;
  extent: Size;
  children: ReactNode;
}

function Corner({
  corner,
  origin,
  live,
  extent,
  children,
}: CornerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = getCornerPoint(live.get(), extent, corner);
    return {
      transform: [{translateX: origin.x + x}, {translateY: origin.y + y}],
    };
  });
  return (
    <Animated.View style={[styles.corner, positionStyle]}>
      {children}
    </Animated.View>
  );
}

interface SelectionFrameProps {
  index: number;
  /** The picture's top left corner in the parent. */
  origin: Point;
  transform: OverlayTransform;
  extent: Size;
  pending: PendingTransform;
  onRemove: () => void;
}

/** The selected overlay's outline and handles. Only Remove takes touches; the canvas handles the rest. */
export function SelectionFrame({
  index,
  origin,
  transform,
  extent,
  pending,
  onRemove,
}: SelectionFrameProps): ReactElement {
  const {t} = useTranslation();
  const live = useDerivedValue(() =>
    getLiveTransform(pending.get(), index, transform),
  );
  const outlineStyle = useAnimatedStyle(() => {
    const {x, y, rotation} = live.get();
    const {width, height} = getBoxSize(live.get(), extent);
    return {
      width,
      height,
      transform: [
        {translateX: origin.x + x - width / 2},
        {translateY: origin.y + y - height / 2},
        {rotate: `${rotation}deg`},
      ],
    };
  });
  const cornerProps = {origin, live, extent};

  return (
    <>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Corner corner="bottomRight" {...cornerProps}>
        <View aria-hidden testID="resize-handle" style={styles.handle}>
          <MoveDiagonal size={sizes.smallIcon} color={overlayColors.ink} />
        </View>
      </Corner>
      <Corner corner="topLeft" {...cornerProps}>
        <Tappable
          aria-label={t(`editor.remove.${transform.type}`)}
          onPress={onRemove}
          style={styles.button}>
          <View style={styles.handle}>
            <X size={sizes.smallIcon} color={overlayColors.ink} />
          </View>
        </Tappable>
      </Corner>
    </>
  );
}

const centeredTouchTarget = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: overlayColors.text,
    borderRadius: 8,
    // Keeps the white outline visible on a bright photo.
    boxShadow: `0 0 0 1px ${overlayColors.shadow}`,
    pointerEvents: 'none',
  },
  corner: {
    ...centeredTouchTarget,
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    pointerEvents: 'box-none',
  },
  button: centeredTouchTarget,
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overlayColors.text,
    boxShadow: `0 1px 4px ${overlayColors.shadow}`,
    pointerEvents: 'none',
  },
});
