import type {ReactElement} from 'react';
import Video, {ViewType} from 'react-native-video';

import type {VideoPlayerProps} from './types';

export function VideoPlayer({
  uri,
  headers,
  isPaused,
  hasControls,
  contentFit,
  accessibilityLabel,
  onLoad,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{uri, headers}}
      paused={isPaused}
      controls={hasControls}
      resizeMode={contentFit}
      // Android's default surface cannot be clipped, faded or moved by a swipe.
      viewType={ViewType.TEXTURE}
      // A player without controls is a poster, which must not interrupt the user's music.
      disableFocus={!hasControls}
      mixWithOthers={hasControls ? 'inherit' : 'mix'}
      accessibilityLabel={accessibilityLabel}
      onLoad={() => onLoad?.()}
      onError={({error}) =>
        onError?.(
          new Error(
            `Video playback failed: ${error.errorString ?? error.localizedDescription ?? error.error}`,
          ),
        )
      }
      style={style}
    />
  );
}
