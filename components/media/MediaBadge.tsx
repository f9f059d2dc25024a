import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {overlayColors} from '../../stylesheets/themes';
import {fonts, radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

interface MediaBadgeProps {
  icon?: LucideIcon;
  isIconFilled?: boolean;
  text?: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A small pill on top of a picture. */
export function MediaBadge({
  icon: Icon,
  isIconFilled = false,
  text,
  isError = false,
  style,
}: MediaBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, isError && styles.error, style]}>
      {Icon && (
        <Icon
          size={isIconFilled ? 11 : 14}
          color={overlayColors.text}
          fill={isIconFilled ? overlayColors.text : 'none'}
        />
      )}
      {text !== undefined && (
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
    backgroundColor: overlayColors.badge,
    pointerEvents: 'none',
  },
  error: {backgroundColor: overlayColors.danger},
  text: {flexShrink: 1, fontFamily: fonts.bold, color: overlayColors.text},
});
