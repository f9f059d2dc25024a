import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_MEDIA_PER_SESSION, MAX_VIDEO_DURATION_S} from '../../models/media';
import {BottomSheet} from '../generic/BottomSheet';
import {IconText} from '../generic/IconText';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import type {ActionSheet} from './useActionSheet';
import type {MediaSource} from './useMediaPicker';

interface MediaPickerSheetProps {
  sheet: ActionSheet;
  onSelect: (source: MediaSource) => void;
}

export function MediaPickerSheet({
  sheet,
  onSelect,
}: MediaPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const selectSource = (source: MediaSource) =>
    sheet.closeAndRun(() => onSelect(source));
  return (
    <BottomSheet title={t('media.add')} {...sheet.sheetProps}>
      <RowGroup>
        <ListRow
          icon={Images}
          title={t('media.library')}
          onPress={() => selectSource('library')}
        />
        <ListRow
          icon={Camera}
          title={t('media.takePhoto')}
          onPress={() => selectSource('photo')}
        />
        <ListRow
          icon={Video}
          title={t('media.recordVideo')}
          onPress={() => selectSource('video')}
        />
      </RowGroup>
      <IconText
        icon={ShieldCheck}
        text={t('media.limits', {
          max: MAX_MEDIA_PER_SESSION,
          seconds: MAX_VIDEO_DURATION_S,
        })}
      />
    </BottomSheet>
  );
}
