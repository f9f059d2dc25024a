import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Media} from '../../../models/media';
import {getUploadRefusalCode} from '../../../services/database/uploads';
import {Notice} from '../../generic/Notice';
import {TextButton} from '../../generic/TextButton';
import {useDatabaseQuery} from '../../generic/useDatabaseQuery';
import {useRetryUpload} from '../../media/useRetryUpload';

/** Explains a failed upload. */
export function UploadNotice({media}: {media: Media}): ReactElement {
  const {t} = useTranslation();
  const retryUpload = useRetryUpload(media);
  const refusalCode = useDatabaseQuery({
    key: ['uploadRefusal', media.id],
    entities: ['media'],
    read: database => getUploadRefusalCode(database, media.id),
  });
  const refusalMessage =
    refusalCode === 'file_missing'
      ? t('viewer.uploadFileMissing')
      : t('viewer.uploadRefused');
  return (
    <Notice
      isError
      icon={CloudAlert}
      title={t('viewer.uploadFailedTitle')}
      message={refusalCode ? refusalMessage : t('viewer.uploadDelayed')}>
      <TextButton label={t('media.retryUpload')} onPress={retryUpload} />
    </Notice>
  );
}
