import Crop from 'lucide-react-native/icons/crop';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Attachment} from '../../models/mediaDraft';
import {radius} from '../../stylesheets/tokens';
import {BottomSheet} from '../generic/BottomSheet';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {MediaPicture} from './MediaPicture';
import type {ActionSheet} from './useActionSheet';

const PREVIEW_HEIGHT = 220;

interface AttachmentSheetProps {
  sheet: ActionSheet;
  item: Attachment;
  /** Absent for an edit whose original another device has deleted. */
  original: Attachment | undefined;
  onEdit: (original: Attachment) => void;
  onRestore: () => void;
  onRemove: () => void;
}

/** A larger look at one of the form's items, and what can be done with it. */
export function AttachmentSheet({
  sheet,
  item,
  original,
  onEdit,
  onRestore,
  onRemove,
}: AttachmentSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t(`media.${item.kind}`)} {...sheet.sheetProps}>
      <MediaPicture
        item={item}
        style={[
          styles.preview,
          {width: (PREVIEW_HEIGHT * item.width) / item.height || '100%'},
        ]}
      />
      <RowGroup>
        {original?.kind === 'photo' && (
          <ListRow
            icon={Crop}
            title={t('media.editPhoto')}
            onPress={() => sheet.closeAndRun(() => onEdit(original))}
          />
        )}
        {original && item.editedFromId !== null && (
          <ListRow
            icon={Undo2}
            title={t('media.restoreOriginal')}
            hasChevron={false}
            onPress={() => sheet.closeAndRun(onRestore)}
          />
        )}
        <ListRow
          icon={Trash}
          title={t('media.remove')}
          color="danger"
          hasChevron={false}
          onPress={() => sheet.closeAndRun(onRemove)}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radius.card,
  },
});
