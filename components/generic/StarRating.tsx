import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarIconProps {
  isFilled: boolean;
  size: number;
  color?: string;
}

export function StarIcon({isFilled, size, color}: StarIconProps): ReactElement {
  const theme = useTheme();
  const fillColor = color ?? theme.star;
  return isFilled ? (
    <Star size={size} color={fillColor} fill={fillColor} />
  ) : (
    <Star
      size={size}
      color={color ?? theme.textMuted}
      fill={overlayColors.transparent}
      strokeWidth={1.4}
      opacity={0.7}
    />
  );
}

interface StarRatingProps {
  stars: number;
  size?: number;
  color?: string;
}

export function StarRating({
  stars,
  size = 15,
  color,
}: StarRatingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', {count: stars})}
      style={styles.row}>
      {STAR_VALUES.map(value => (
        <StarIcon
          key={value}
          isFilled={value <= stars}
          size={size}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 1}});
