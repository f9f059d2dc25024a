import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {Media} from '../../../models/media';
import type {PixelSize} from '../../../services/device/types';
import {overlayColors} from '../../../stylesheets/themes';
import {useAccount} from '../../generic/AccountContext';
import {useDeviceServices} from '../../generic/DeviceServicesContext';
import {useIsOnline} from '../../generic/useIsOnline';
import {MediaFileStatus} from '../../media/MediaFileStatus';
import {MediaPicture} from '../../media/MediaPicture';
import {fitInside} from './zoomGeometry';

interface VideoPageProps {
  video: Media;
  label: string;
  /** Only the page in view holds a player. */
  isActive: boolean;
  frame: PixelSize;
  /** The heights of the viewer's bars, which must not cover the player's controls. */
  insets: {top: number; bottom: number};
}

/** Plays this device's copy, or else streams from the server. */
function Playback({
  video,
  label,
  poster,
}: Pick<VideoPageProps, 'video' | 'label'> & {
  poster: ReactElement;
}): ReactElement {
  const {api} = useAccount();
  const {files, VideoPlayer} = useDeviceServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    'loading',
  );
  const {url, headers} = api.describeRequest(`/media/${video.id}/file`);
  const source =
    video.localPath === null
      ? {uri: url, headers}
      : {uri: files.resolveUri(video.localPath)};
  const isUnreachable = video.localPath === null && !isOnline;

  if (status === 'failed' || (status === 'loading' && isUnreachable)) {
    return (
      <>
        {poster}
        <MediaFileStatus
          file={{
            status: isUnreachable ? 'offline' : 'failed',
            progress: 0,
            retry: () => setStatus('loading'),
          }}
        />
      </>
    );
  }
  return (
    <>
      {status === 'loading' && poster}
      <VideoPlayer
        {...source}
        isPaused={!isFocused}
        hasControls
        contentFit="contain"
        accessibilityLabel={label}
        onLoad={() => setStatus('ready')}
        onError={error => {
          console.warn(`playing media ${video.id} failed`, error);
          setStatus('failed');
        }}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={overlayColors.text}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

export function VideoPage({
  video,
  label,
  isActive,
  frame,
  insets,
}: VideoPageProps): ReactElement {
  const area = {
    width: frame.width,
    height: frame.height - insets.top - insets.bottom,
  };
  // Some pickers report no dimensions.
  const posterSize =
    video.width > 0 && video.height > 0 ? fitInside(video, area) : area;
  const poster = (
    <MediaPicture item={video} hasDuration={false} style={posterSize} />
  );
  return (
    <View style={[styles.area, area, {marginTop: insets.top}]}>
      {isActive ? (
        <Playback video={video} label={label} poster={poster} />
      ) : (
        poster
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {alignItems: 'center', justifyContent: 'center'},
});
