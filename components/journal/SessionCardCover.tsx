import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import {MediaBadge} from '../media/MediaBadge';
import {MediaPicture} from '../media/MediaPicture';

export function SessionCardCover({
  media,
  mediaCount,
}: {
  media: Media;
  mediaCount: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <MediaPicture item={media} style={styles.picture} />
      {mediaCount > 1 && (
        <View
          aria-label={t('journal.mediaCount', {count: mediaCount})}
          style={styles.badge}>
          <MediaBadge icon={Images} text={String(mediaCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {width: '100%', aspectRatio: 2},
  badge: {position: 'absolute', top: 10, right: 10},
});
