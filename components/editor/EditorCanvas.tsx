import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {
  createOverlay,
  getOverlayTransform,
  type PictureView,
  type Size,
} from '../../models/photoEdit';
import type {CaptureEvents} from '../generic/useViewCapture';
import {CroppedPhoto} from './CroppedPhoto';
import {MovableOverlay} from './MovableOverlay';
import {adjustOverlay} from './overlayCommands';
import {SelectionFrame} from './SelectionFrame';
import {TextSheet} from './TextSheet';
import type {EditorState} from './useEditorState';
import {useOverlayGestures} from './useOverlayGestures';

const STICKER_EXTENT = {width: 1, height: 1};

interface EditorCanvasProps extends CaptureEvents {
  uri: string;
  editor: EditorState;
  /** Memoized. */
  view: PictureView;
  canvasSize: Size;
}

export function EditorCanvas({
  uri,
  editor,
  view,
  canvasSize,
  ...events
}: EditorCanvasProps): ReactElement {
  const {t} = useTranslation();
  const {selectedIndex, selectOverlay, replaceOverlay, removeOverlay} = editor;
  const {overlays} = editor.edit;
  const [isEditingText, setIsEditingText] = useState(false);
  const [measuredExtents, setMeasuredExtents] = useState(
    new Map<string, Size>(),
  );
  const transforms = useMemo(
    () => overlays.map(overlay => getOverlayTransform(overlay, view)),
    [overlays, view],
  );
  const contentKeys = overlays.map(({type, value}) => `${type}:${value}`);
  const extents = contentKeys.map(
    key => measuredExtents.get(key) ?? STICKER_EXTENT,
  );
  const origin = {
    x: (canvasSize.width - view.frame.width) / 2,
    y: (canvasSize.height - view.frame.height) / 2,
  };

  function activateOverlay(index: number | null): void {
    if (
      index !== null &&
      index === selectedIndex &&
      overlays[index].type === 'text'
    ) {
      setIsEditingText(true);
    } else {
      selectOverlay(index);
    }
  }

  function changeText(index: number, value: string): void {
    setIsEditingText(false);
    if (value === '') {
      removeOverlay(index);
    } else {
      replaceOverlay(index, {...overlays[index], value});
    }
  }

  const {gesture, pending} = useOverlayGestures({
    frame: {...origin, ...view.frame},
    transforms,
    extents,
    selectedIndex,
    onTap: activateOverlay,
    onSelect: selectOverlay,
    onTransform: (index, transform) =>
      replaceOverlay(index, createOverlay(overlays[index], transform, view)),
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.canvas, canvasSize]}>
          <View
            accessible
            role="img"
            aria-label={t('editor.picture')}
            style={[styles.label, view.frame]}
          />
          <CroppedPhoto uri={uri} view={view} {...events}>
            {overlays.map((overlay, index) => (
              <MovableOverlay
                // A new content of the same size would otherwise not be measured.
                key={`${index}:${contentKeys[index]}`}
                overlay={overlay}
                index={index}
                transform={transforms[index]}
                pending={pending}
                isSelected={index === selectedIndex}
                onMeasure={extent =>
                  setMeasuredExtents(current =>
                    new Map(current).set(contentKeys[index], extent),
                  )
                }
                onActivate={() => activateOverlay(index)}
                onAdjust={name =>
                  replaceOverlay(index, adjustOverlay(overlay, name, view))
                }
                onRemove={() => removeOverlay(index)}
              />
            ))}
          </CroppedPhoto>
        </View>
      </GestureDetector>
      {selectedIndex !== null && (
        <SelectionFrame
          key={selectedIndex}
          index={selectedIndex}
          origin={origin}
          transform={transforms[selectedIndex]}
          extent={extents[selectedIndex]}
          pending={pending}
          onRemove={() => removeOverlay(selectedIndex)}
        />
      )}
      {selectedIndex !== null && isEditingText && (
        <TextSheet
          initialText={overlays[selectedIndex].value}
          onSubmit={value => changeText(selectedIndex, value)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {alignItems: 'center', justifyContent: 'center'},
  label: {position: 'absolute'},
});
