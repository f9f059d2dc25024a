import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import type {SeaPalette} from '../../stylesheets/seaPalettes';
import {useTheme} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {isLongName} from '../generic/isLongName';
import {SeaIllustration} from '../generic/SeaIllustration';
import {StarRating} from '../generic/StarRating';
import {Tappable} from '../generic/Tappable';
import {MediaPicture} from '../media/MediaPicture';

interface PreviewCardProps {
  label?: string;
  title: string;
  details: string;
  stars: number | null;
  media: Media | null;
  /** Colors the illustration that is shown without `media`. */
  palette: SeaPalette;
  onPress: () => void;
  testID: string;
}

/** A compact link to one or more sessions, with a picture. */
export function PreviewCard({
  label,
  title,
  details,
  stars,
  media,
  palette,
  onPress,
  testID,
}: PreviewCardProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable testID={testID} onPress={onPress}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.frame}>
          {media ? (
            <MediaPicture
              item={media}
              hasDuration={false}
              style={styles.picture}
            />
          ) : (
            <SeaIllustration palette={palette} aspectRatio={1} />
          )}
        </View>
        <View style={styles.text}>
          {label !== undefined && (
            <AppText variant="label" color="chart">
              {label}
            </AppText>
          )}
          <AppText
            variant={isLongName(title) ? 'bodyBold' : 'heading'}
            maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <View style={styles.details}>
            <AppText
              variant="secondary"
              color="textMuted"
              style={styles.detailsText}>
              {details}
            </AppText>
            {stars !== null && <StarRating stars={stars} />}
          </View>
        </View>
        <ChevronRight size={18} color={theme.textMuted} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  frame: {
    width: 72,
    height: 72,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  picture: {width: '100%', height: '100%'},
  text: {flex: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detailsText: {flexShrink: 1},
});
