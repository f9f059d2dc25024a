import type {TFunction} from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type {SyncStatus} from '../../services/sync/status';
import type {IconComponent} from '../generic/icons';

export interface SyncDescription {
  icon: IconComponent;
  title: string;
  message: string;
  isError?: boolean;
}

function describeFirstDownload(
  t: TFunction,
  {state, errorCode}: SyncStatus,
): SyncDescription {
  const title = t('sync.downloadingTitle');
  if (state === 'offline') {
    return {icon: CloudOff, title, message: t('sync.downloadOfflineMessage')};
  }
  return {
    icon: CloudDownload,
    title,
    message:
      errorCode === null
        ? t('sync.downloadingMessage')
        : describeFailure(t, errorCode),
  };
}

function describeFailure(
  t: TFunction,
  errorCode: SyncStatus['errorCode'],
): string {
  return errorCode === 'local_error'
    ? t('sync.storageFailedMessage')
    : t('sync.retryingMessage');
}

export function describeSyncStatus(
  t: TFunction,
  status: SyncStatus,
): SyncDescription {
  const {state, unsentCount: count, errorCode} = status;
  if (state === 'needsSignIn') {
    return {
      icon: CloudAlert,
      title: t('sync.signInTitle'),
      message: t('sync.signInMessage'),
      isError: true,
    };
  }
  if (state === 'needsAttention') {
    return {
      icon: CloudAlert,
      title: t('sync.attentionTitle', {
        count: status.rejectedCount + status.failedUploadCount,
      }),
      message: t('sync.attentionMessage'),
      isError: true,
    };
  }
  if (status.firstDownload) {
    return describeFirstDownload(t, status);
  }
  if (state === 'offline') {
    return {
      icon: CloudOff,
      title:
        count > 0 ? t('sync.offlineTitle', {count}) : t('sync.backedUpTitle'),
      message: t('sync.offlineMessage'),
    };
  }
  const failureMessage = errorCode && describeFailure(t, errorCode);
  return state === 'waiting'
    ? {
        icon: CloudUpload,
        title: t('sync.waitingTitle', {count}),
        message: failureMessage ?? t('sync.waitingMessage'),
      }
    : {
        icon: CloudCheck,
        title: t('sync.backedUpTitle'),
        message: failureMessage ?? t('sync.backedUpMessage'),
      };
}
