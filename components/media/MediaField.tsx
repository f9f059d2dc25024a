import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_MEDIA_PER_SESSION, selectVisibleMedia} from '../../models/media';
import {getOriginalId, type Attachment} from '../../models/mediaDraft';
import {ListRow} from '../generic/ListRow';
import {AttachmentGrid} from './AttachmentGrid';
import {AttachmentSheet} from './AttachmentSheet';
import {MediaPickerSheet} from './MediaPickerSheet';
import {PickerProblemNotice} from './PickerProblemNotice';
import {useActionSheet} from './useActionSheet';
import {useMediaDraft, type MediaDraftProps} from './useMediaDraft';
import {useMediaPicker, type MediaSource} from './useMediaPicker';

interface MediaFieldProps extends MediaDraftProps {
  /** True from opening a picker until its items are in `value`. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** The session form's photos and videos. */
export function MediaField({
  onBusyChange,
  ...draftProps
}: MediaFieldProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useMediaDraft(draftProps);
  const {importCount, problem, setProblem, pickMedia} = useMediaPicker();
  const pickerSheet = useActionSheet();
  const itemSheet = useActionSheet();
  const [openedItem, setOpenedItem] = useState<Attachment | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const visibleItems = selectVisibleMedia(draft.items);
  const remainingCount = MAX_MEDIA_PER_SESSION - visibleItems.length;

  function reportBusy(value: boolean): void {
    setIsBusy(value);
    onBusyChange?.(value);
  }

  async function addMedia(source: MediaSource): Promise<void> {
    reportBusy(true);
    const attachments = await pickMedia(source, remainingCount);
    if (attachments.length > 0) {
      draft.addItems(attachments);
    }
    reportBusy(false);
  }

  function openPickerSheet(): void {
    if (remainingCount <= 0) {
      setProblem({type: 'full'});
    } else if (!isBusy) {
      pickerSheet.open();
    }
  }

  function openItem(item: Attachment): void {
    setOpenedItem(item);
    itemSheet.open();
  }

  function removeItem(item: Attachment): void {
    setProblem(null);
    draft.removeItem(item);
  }

  return (
    <View>
      {/* Above the row, because the space below it can be off screen. */}
      {problem && <PickerProblemNotice problem={problem} />}
      <ListRow
        icon={Camera}
        title={
          importCount > 0
            ? t('media.importing', {count: importCount})
            : t('media.add')
        }
        value={
          visibleItems.length > 0
            ? t('media.addedCount', {
                current: visibleItems.length,
                max: MAX_MEDIA_PER_SESSION,
              })
            : undefined
        }
        onPress={openPickerSheet}
      />
      {visibleItems.length + importCount > 0 && (
        <AttachmentGrid
          items={visibleItems}
          importCount={importCount}
          onOpen={openItem}
          onRemove={removeItem}
        />
      )}
      <MediaPickerSheet sheet={pickerSheet} onSelect={addMedia} />
      {openedItem && (
        <AttachmentSheet
          sheet={itemSheet}
          item={openedItem}
          original={draft.items.find(
            item => item.id === getOriginalId(openedItem),
          )}
          onEdit={original =>
            navigation.navigate('PhotoEditor', {
              original,
              photoEdit: openedItem.photoEdit,
              target: 'form',
            })
          }
          onRestore={() => draft.restoreOriginal(openedItem)}
          onRemove={() => removeItem(openedItem)}
        />
      )}
    </View>
  );
}
