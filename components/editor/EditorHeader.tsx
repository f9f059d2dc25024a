import {useNavigation} from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {contentColumn, sizes, spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {IconButton} from '../generic/IconButton';
import type {EditorState} from './useEditorState';

interface EditorHeaderProps {
  editor: EditorState;
  isReady: boolean;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorHeader({
  editor,
  isReady,
  isSaving,
  onSave,
}: EditorHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('common.cancel')}
        isDisabled={isSaving}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.history}>
        <IconButton
          icon={Undo}
          label={t('editor.undo')}
          isDisabled={!editor.canUndo || isSaving}
          onPress={editor.undo}
        />
        <IconButton
          icon={Redo}
          label={t('editor.redo')}
          isDisabled={!editor.canRedo || isSaving}
          onPress={editor.redo}
        />
      </View>
      <Button
        label={t('common.save')}
        isBusy={isSaving}
        isDisabled={!isReady}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  history: {flexDirection: 'row', gap: spacing.sm},
  save: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
