import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import type {Media} from '../../models/media';
import {MediaPicture} from './MediaPicture';
import {UploadBadge} from './UploadBadge';

interface MediaThumbnailProps {
  media: Media;
  hasBadges?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A stored item's picture, with its duration and its upload state. */
export function MediaThumbnail({
  media,
  hasBadges = true,
  style,
}: MediaThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <MediaPicture
        item={media}
        hasDuration={hasBadges}
        style={StyleSheet.absoluteFill}
      />
      {hasBadges && <UploadBadge media={media} style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  badge: {position: 'absolute', top: 0, left: 0, padding: 10},
});
