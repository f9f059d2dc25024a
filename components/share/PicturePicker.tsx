import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import type {SeaPalette} from '../../stylesheets/seaPalettes';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {radius, spacing} from '../../stylesheets/tokens';
import {SeaIllustration} from '../generic/SeaIllustration';
import {Tappable} from '../generic/Tappable';
import {MediaPicture} from '../media/MediaPicture';

const THUMBNAIL_SIZE = 52;

interface PicturePickerProps {
  photos: Media[];
  palette: SeaPalette;
  /** Null is the illustration. */
  value: Media | null;
  onChange: (photo: Media | null) => void;
}

export function PicturePicker({
  photos,
  palette,
  value,
  onChange,
}: PicturePickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('share.picture')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {[...photos, null].map((photo, index) => (
        <Tappable
          key={photo?.id ?? 'illustration'}
          role="radio"
          aria-checked={photo === value}
          aria-label={
            photo
              ? t('media.photoPosition', {
                  position: index + 1,
                  total: photos.length,
                })
              : t('share.illustration')
          }
          onPress={() => onChange(photo)}
          style={[styles.ring, photo === value && styles.selected]}>
          {photo ? (
            <MediaPicture item={photo} style={styles.thumbnail} />
          ) : (
            <View style={styles.thumbnail}>
              <SeaIllustration palette={palette} aspectRatio={1} />
            </View>
          )}
        </Tappable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    scroller: {flexGrow: 0, marginHorizontal: -spacing.lg},
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
    ring: {
      padding: 2,
      borderWidth: 2,
      borderColor: overlayColors.transparent,
      borderRadius: radius.thumbnail + 4,
    },
    selected: {borderColor: theme.accent},
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      overflow: 'hidden',
      borderRadius: radius.thumbnail,
    },
  }),
);
