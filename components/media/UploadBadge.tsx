import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';

import type {Media} from '../../models/media';
import {sizes} from '../../stylesheets/tokens';
import {useAccount} from '../generic/AccountContext';
import {Tappable} from '../generic/Tappable';
import {MediaBadge} from './MediaBadge';
import {useRetryUpload} from './useRetryUpload';

interface UploadBadgeProps {
  media: Media;
  style?: StyleProp<ViewStyle>;
}

function RetryBadge({media, style}: UploadBadgeProps): ReactElement {
  const {t} = useTranslation();
  const retryUpload = useRetryUpload(media);
  return (
    <Tappable
      aria-label={t('media.retryUpload')}
      onPress={retryUpload}
      style={[styles.touchTarget, style]}>
      <MediaBadge isError icon={RefreshCw} text={t('common.retry')} />
    </Tappable>
  );
}

function ProgressBadge({media, style}: UploadBadgeProps): ReactElement {
  const {t} = useTranslation();
  const {progress} = useAccount().media.uploadQueue;
  const percent = useStore(progress, state =>
    state.mediaId === media.id ? state.percent : null,
  );
  const isUploading = media.uploadState === 'uploading' && percent !== null;
  return (
    <View
      accessible
      role="img"
      aria-label={
        isUploading ? t('media.uploading', {percent}) : t('media.uploadWaiting')
      }
      style={[styles.inert, style]}>
      {isUploading ? (
        <MediaBadge icon={CloudUpload} text={t('media.percent', {percent})} />
      ) : (
        <MediaBadge icon={Clock} />
      )}
    </View>
  );
}

/** Shows that an item is waiting, uploading or failed. An uploaded one has no badge. */
export function UploadBadge(props: UploadBadgeProps): ReactElement | null {
  switch (props.media.uploadState) {
    case 'done':
      return null;
    case 'failed':
      return <RetryBadge {...props} />;
    default:
      return <ProgressBadge {...props} />;
  }
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget},
  inert: {pointerEvents: 'none'},
});
