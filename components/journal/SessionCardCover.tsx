import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import {overlayColors} from '../../stylesheets/themes';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {MediaThumbnail} from '../media/MediaThumbnail';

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
      <MediaThumbnail
        media={media}

        style={styles.thumbnail}
      />
      {mediaCount > 1 && (
        <View
          aria-label={t('journal.mediaCount', {count: mediaCount})}
          style={styles.badge}>
          <Images size={13} color={overlayColors.text} />
          <AppText variant="caption" style={styles.count}>
            {mediaCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: '100%', aspectRatio: 2},
  badge: {
    position: 'absolute',
    top: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: overlayColors.badge,
  },
  count: {color: overlayColors.text},
});
