import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {contentColumn, spacing} from '../../stylesheets/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** The screen's main action. It stays above the home bar and the keyboard. */
  footer?: ReactNode;
  ref?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
}

/** A screen's scrolling column of cards or fields, which keeps the focused field visible. */
export function ScrollContent({
  children,
  footer,
  ref,
}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        style={[styles.scrollView, isScrolled && styles.scrolled]}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: spacing.xl + (footer ? 0 : bottomInset)},
        ]}>
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View style={[styles.footer, {paddingBottom: bottomInset}]}>
            <View
              onLayout={event =>
                setFooterHeight(event.nativeEvent.layout.height)
              }
              style={styles.footerContent}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    scrollView: {borderTopWidth: 1, borderTopColor: overlayColors.transparent},
    scrolled: {borderTopColor: theme.border},
    content: {...contentColumn, gap: spacing.md, paddingTop: spacing.xs},
    footer: {
      borderTopWidth: 1,
      borderTopColor: theme.border,
      backgroundColor: theme.background,
    },
    footerContent: {
      ...contentColumn,
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
  }),
);
