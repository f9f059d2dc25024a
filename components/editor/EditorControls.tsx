import isEqual from 'fast-deep-equal';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Overlay} from '../../models/media';
import {
  FULL_CROP,
  MAX_OVERLAY_COUNT,
  rotateEdit,
  type PictureView,
} from '../../models/photoEdit';
import type {ImageFile} from '../../services/device/types';
import {textColors} from '../../stylesheets/textColors';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {showToast} from '../generic/ToastHost';
import {CropOptions} from './CropOptions';
import {adjustOverlay, createCenteredOverlay} from './overlayCommands';
import {StickerOptions} from './StickerOptions';
import {StickerSheet} from './StickerSheet';
import {TextOptions} from './TextOptions';
import {TextSheet} from './TextSheet';
import {ToolBar, type ToolName} from './ToolBar';
import {useCropSelection} from './useCropSelection';
import type {EditorState} from './useEditorState';

/** Below this width the options wrap. Their height is reserved, so that the picture stays still. */
const MIN_SINGLE_ROW_WIDTH = 372;

interface EditorControlsProps {
  editor: EditorState;
  view: PictureView;
  /** Null disables the controls. */
  original: ImageFile | null;
}

/** The tools, and the options of the selected overlay or else of the crop. */
export function EditorControls({
  editor,
  view,
  original,
}: EditorControlsProps): ReactElement {
  const {t} = useTranslation();
  const selectCrop = useCropSelection();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  const isCropperOpen = useRef(false);
  const [openSheet, setOpenSheet] = useState<Overlay['type'] | null>(null);
  const {edit, selectedIndex, changeEdit} = editor;

  async function cropPhoto(aspectRatio: number | null): Promise<void> {
    if (original === null || isCropperOpen.current) {
      return;
    }
    isCropperOpen.current = true;
    try {
      const crop = await selectCrop(original, edit.rotation, aspectRatio);
      if (crop !== null) {
        changeEdit(current => ({...current, crop}));
      }
    } catch (error) {
      console.warn('cropper rejected', error);
      showToast(t('editor.cropFailed'), 'error');
    }
    isCropperOpen.current = false;
  }

  function activateTool(name: ToolName): void {
    if (name === 'crop') {
      editor.selectOverlay(null);
    } else if (name === 'rotate') {
      changeEdit(rotateEdit);
    } else if (edit.overlays.length < MAX_OVERLAY_COUNT) {
      setOpenSheet(name);
    } else {
      showToast(t('editor.full', {max: MAX_OVERLAY_COUNT}), 'error');
    }
  }

  function addOverlay(type: Overlay['type'], value: string): void {
    setOpenSheet(null);
    if (value !== '') {
      const content = {type, value, color: textColors.white};
      editor.addOverlay(createCenteredOverlay(content, edit.overlays, view));
    }
  }

  function renderOptions(): ReactElement {
    if (selectedIndex === null) {
      return (
        <CropOptions
          isCropped={!isEqual(edit.crop, FULL_CROP)}
          onSelect={cropPhoto}
          onReset={() => changeEdit(current => ({...current, crop: FULL_CROP}))}
        />
      );
    }
    const overlay = edit.overlays[selectedIndex];
    const replaceSelected = (changed: Overlay): void =>
      editor.replaceOverlay(selectedIndex, changed);
    return overlay.type === 'text' ? (
      <TextOptions overlay={overlay} view={view} onChange={replaceSelected} />
    ) : (
      <StickerOptions
        onAdjust={name => replaceSelected(adjustOverlay(overlay, name, view))}
      />
    );
  }

  const activeTool =
    selectedIndex === null ? 'crop' : edit.overlays[selectedIndex].type;
  return (
    <View style={styles.controls}>
      <View style={[styles.options, isNarrow && styles.twoRows]}>
        {original && renderOptions()}
      </View>
      <ToolBar
        activeTool={original && activeTool}
        isDisabled={original === null}
        onPress={activateTool}
      />
      <StickerSheet
        isOpen={openSheet === 'sticker'}
        onPick={stickerId => addOverlay('sticker', stickerId)}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'text' && (
        <TextSheet initialText="" onSubmit={text => addOverlay('text', text)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: contentColumn,
  options: {
    minHeight: 72,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  twoRows: {minHeight: 96},
});
