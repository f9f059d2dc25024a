import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {Overlay} from '../../models/media';
import type {OverlayTransform, Size} from '../../models/photoEdit';
import {ADJUSTMENTS, type AdjustmentName} from './overlayCommands';
import {getAnchorStyle, OverlayContent} from './OverlayContent';
import {isStickerId} from './stickers';
import {getLiveTransform, type PendingTransform} from './useOverlayGestures';

/** The content is laid out once at this size and then scaled, so a gesture needs no layout. */
const LAYOUT_SIZES = {sticker: 180, text: 48};
const ADJUSTMENT_NAMES = Object.keys(ADJUSTMENTS) as AdjustmentName[];

interface MovableOverlayProps {
  overlay: Overlay;
  index: number;
  transform: OverlayTransform;
  pending: PendingTransform;
  isSelected: boolean;
  /** Receives the content's size in multiples of `transform.size`. */
  onMeasure: (extent: Size) => void;
  onActivate: () => void;
  onAdjust: (name: AdjustmentName) => void;
  onRemove: () => void;
}

/** An overlay on the canvas. Its accessibility actions do everything that the gestures do. */
export function MovableOverlay({
  overlay,
  index,
  transform,
  pending,
  isSelected,
  onMeasure,
  onActivate,
  onAdjust,
  onRemove,
}: MovableOverlayProps): ReactElement {
  const {t} = useTranslation();
  const {type, value} = overlay;
  const layoutSize = LAYOUT_SIZES[type];
  const animatedStyle = useAnimatedStyle(() => {
    const live = getLiveTransform(pending.get(), index, transform);
    return {
      transform: [
        {translateX: live.x},
        {translateY: live.y},
        {rotate: `${live.rotation}deg`},
        {scale: live.size / layoutSize},
      ],
    };
  });

  function getLabel(): string {
    if (type === 'text') {
      return t('editor.textLabel', {text: value});
    }
    return isStickerId(value)
      ? t('editor.stickerLabel', {name: t(`stickers.${value}`)})
      : t('editor.unknownSticker');
  }

  function runAction({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent): void {
    const adjustment = ADJUSTMENT_NAMES.find(name => name === actionName);
    if (adjustment) {
      onAdjust(adjustment);
    } else if (actionName === 'remove') {
      onRemove();
    } else {
      onActivate();
    }
  }

  return (
    <Animated.View style={[getAnchorStyle(overlay, layoutSize), animatedStyle]}>
      <View
        accessible
        role="button"
        aria-label={getLabel()}
        aria-selected={isSelected}
        accessibilityActions={[
          {name: 'activate'},
          ...ADJUSTMENT_NAMES.map(name => ({
            name,
            label: t(`editor.adjustments.${name}`),
          })),
          {name: 'remove', label: t(`editor.remove.${type}`)},
        ]}
        onAccessibilityAction={runAction}
        onAccessibilityTap={onActivate}
        onLayout={({nativeEvent: {layout}}) =>
          onMeasure({
            width: layout.width / layoutSize,
            height: layout.height / layoutSize,
          })
        }>
        <OverlayContent overlay={overlay} size={layoutSize} />
      </View>
    </Animated.View>
  );
}
