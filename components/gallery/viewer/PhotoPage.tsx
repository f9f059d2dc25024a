import {Image} from 'expo-image';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../../models/media';
import {MediaFileStatus} from '../../media/MediaFileStatus';
import {MediaPicture} from '../../media/MediaPicture';
import {useMediaFile} from '../../media/useMediaFile';
import {ZoomableView} from './ZoomableView';

interface PhotoPageProps extends Omit<
  ComponentProps<typeof ZoomableView>,
  'picture' | 'children'
> {
  photo: Media;
  label: string;
  /** Only the page in view loads its full file. */
  isActive: boolean;
  headerHeight: number;
}

/** Shows the thumbnail at once, and the full file over it when that is there. */
export function PhotoPage({
  photo,
  label,
  isActive,
  headerHeight,
  ...zoomProps
}: PhotoPageProps): ReactElement {
  const file = useMediaFile(photo, 'file', isActive);
  return (
    <>
      <ZoomableView picture={photo} {...zoomProps}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}>
          <MediaPicture item={photo} style={StyleSheet.absoluteFill} />
          {isActive && file.uri !== null && (
            <Image
              aria-hidden
              source={{uri: file.uri}}
              cachePolicy="none"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </ZoomableView>
      {isActive && (
        <MediaFileStatus
          file={file}
          style={[styles.status, {top: headerHeight}]}
        />
      )}
    </>
  );
}

// At the top, so that it leaves the thumbnail visible.
const styles = StyleSheet.create({status: {justifyContent: 'flex-start'}});
