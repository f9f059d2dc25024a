import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EMPTY_EDIT, getEditedSize, type Size} from '../../models/photoEdit';
import type {ImageFile} from '../../services/device/types';
import {spacing} from '../../stylesheets/tokens';
import {fitInside} from '../gallery/viewer/zoomGeometry';
import {Screen} from '../generic/Screen';
import {showToast} from '../generic/ToastHost';
import {useDiscardGuard} from '../generic/useDiscardGuard';
import {useSaveAction} from '../generic/useSaveAction';
import {MediaFileStatus} from '../media/MediaFileStatus';
import {useMediaFile} from '../media/useMediaFile';
import {useSavePhotoEdit} from '../media/useSavePhotoEdit';
import type {RootStackParamList} from '../routes';
import {EditorCanvas} from './EditorCanvas';
import {EditorControls} from './EditorControls';
import {EditorHeader} from './EditorHeader';
import {useEditedImage} from './useEditedImage';
import {useEditorState} from './useEditorState';

export function PhotoEditor(
  parameters: RootStackParamList['PhotoEditor'],
): ReactElement {
  const {original, photoEdit} = parameters;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const file = useMediaFile(original, 'file');
  const editor = useEditorState(photoEdit ?? EMPTY_EDIT);
  const allowExit = useDiscardGuard(editor.hasChanges);
  const savePhotoEdit = useSavePhotoEdit(parameters);
  const {isSaving, runSave} = useSaveAction();
  const {hiddenView, renderImage} = useEditedImage();
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const [isPhotoShown, setIsPhotoShown] = useState(false);

  const {edit} = editor;
  const view = useMemo(() => {
    const editedSize = getEditedSize(edit, original);
    return {edit, frame: fitInside(editedSize, canvasSize ?? editedSize)};
  }, [edit, original, canvasSize]);
  const image: ImageFile | null =
    file.uri !== null && isPhotoShown
      ? {uri: file.uri, width: original.width, height: original.height}
      : null;

  async function saveEdit(): Promise<void> {
    if (image !== null && editor.hasChanges) {
      await savePhotoEdit(await renderImage(image, edit), edit, allowExit);
    } else {
      navigation.goBack();
    }
  }

  function reportPhotoError(error: Error): void {
    console.warn('original photo rejected', error);
    showToast(t('editor.photoFailed'), 'error');
  }

  return (
    <View style={styles.fill}>
      {hiddenView}
      <Screen>
        <EditorHeader
          editor={editor}
          isReady={image !== null}
          isSaving={isSaving}
          onSave={() => runSave(saveEdit)}
        />
        <View
          // Flattening would reparent the canvas when pointerEvents changes.
          collapsable={false}
          style={[
            styles.fill,
            isSaving && styles.locked,
            {paddingBottom: insets.bottom + spacing.sm},
          ]}>
          <View
            testID="editor-canvas"
            onLayout={({nativeEvent: {layout}}) => {
              // A screen that is hidden or leaving can report an empty layout.
              if (layout.width > 0 && layout.height > 0) {
                setCanvasSize({width: layout.width, height: layout.height});
              }
            }}
            style={styles.canvas}>
            {file.uri !== null && canvasSize !== null && (
              <EditorCanvas
                uri={file.uri}
                editor={editor}
                view={view}
                canvasSize={canvasSize}
                onReady={() => setIsPhotoShown(true)}
                onError={reportPhotoError}
              />
            )}
            <MediaFileStatus file={file} />
          </View>
          <EditorControls editor={editor} view={view} original={image} />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  locked: {pointerEvents: 'none'},
  canvas: {flex: 1, marginTop: spacing.sm, overflow: 'hidden'},
});
