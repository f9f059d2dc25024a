import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {seaPalettes, type SeaPalette} from '../../stylesheets/seaPalettes';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {SeaIllustration} from './SeaIllustration';
import {useFontScale} from './useFontScale';

const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Shown in place of the sea illustration. */
  icon?: IconComponent;
  palette?: SeaPalette;
  /** Fills the circle in place of the sea illustration. */
  artwork?: ReactNode;
  /** The next step, usually a Button. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon: Icon,
  palette = seaPalettes.dawn,
  artwork,
  children,
}: EmptyStateProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  // On a short phone, or with large text, the picture shrinks so that the action stays visible.
  const scaledHeight = useWindowDimensions().height / useFontScale();
  const pictureSize = scaledHeight < SHORT_SCREEN_HEIGHT ? 104 : 190;
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled">
      {Icon ? (
        <View style={styles.iconCircle}>
          <Icon size={32} color={theme.textMuted} />
        </View>
      ) : (
        <View style={[styles.illustration, {width: pictureSize}]}>
          {artwork ?? <SeaIllustration palette={palette} aspectRatio={1} />}
        </View>
      )}
      <AppText role="heading" variant="figure" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
    illustration: {
      aspectRatio: 1,
      marginBottom: spacing.md,
      borderRadius: radius.pill,
      overflow: 'hidden',
    },
    iconCircle: {
      width: 80,
      height: 80,
      marginBottom: spacing.sm,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: theme.surfaceMuted,
    },
    message: {maxWidth: 300},
    actions: {gap: spacing.sm, marginTop: spacing.md, maxWidth: '100%'},
  }),
);
