import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const SLIDE_DISTANCE = 320;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and sliding panel that BottomSheet and the confirmation share. */
export function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(
      withTiming(0, {duration: 240, easing: Easing.out(Easing.cubic)}),
    );
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <View style={[styles.container, {paddingTop: insets.top + spacing.lg}]}>
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onClose}
        style={styles.scrim}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, slideStyle]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + spacing.lg},
          ]}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    container: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
    scrim: {
      position: 'absolute',
      inset: 0,
      backgroundColor: overlayColors.scrim,
    },
    panel: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      flexShrink: 1,
      borderTopLeftRadius: 28,
      borderTopRightRadius: 28,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: theme.border,
      backgroundColor: theme.background,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    title: {flex: 1},
    content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  }),
);
