import {useEffect, useEffectEvent, useRef} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';

import type {VideoPlayerProps} from '../../services/device/types';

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
  const videoRef = useRef<HTMLVideoElement>(null);

  // A video element cannot send headers, so the file is fetched first.
  const fetchObjectUrl = useEffectEvent(async () => {
    const response = await fetch(uri, {headers});
    return URL.createObjectURL(await response.blob());
  });
  const reportError = useEffectEvent((error: Error) => {
    // Pausing rejects a pending `play()`.
    if (error.name !== 'AbortError') {
      onError?.(error);
    }
  });

  useEffect(() => {
    const video = videoRef.current;
    if (video) {
      fetchObjectUrl().then(url => video.setAttribute('src', url), reportError);
      return () => URL.revokeObjectURL(video.src);
    }
  }, [uri]);

  useEffect(() => {
    const video = videoRef.current;
    if (isPaused) {
      video?.pause();
    } else if (video?.src) {
      video.play().catch(reportError);
    }
  }, [isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        playsInline
        autoPlay={!isPaused}
        controls={hasControls}
        aria-label={accessibilityLabel}
        onLoadedData={onLoad}
        onError={() =>
          onError?.(new Error(`Cannot play the video at uri ${uri}`))
        }
        style={{...videoStyle, objectFit: contentFit}}
      />
    </View>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
