import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {useAccountState} from '../generic/AccountContext';
import {IconText} from '../generic/IconText';
import {Notice} from '../generic/Notice';
import {SignInFlow} from './SignInFlow';
import {WelcomeHero} from './WelcomeHero';

const PANEL_RADIUS = 28;
// Keeps the error and the main button above the keyboard too.
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxl;

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = useAccountState();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}>
      <WelcomeHero />
      <View style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
        <View style={styles.column}>
          {state.status === 'signedOut' && state.wasAccountDeleted && (
            <Notice
              icon={CircleCheck}
              title={t('welcome.deletedTitle')}
              message={t('welcome.deletedMessage')}
            />
          )}
          <SignInFlow />
          <IconText
            icon={ShieldCheck}
            text={t('welcome.privacy')}
            style={styles.privacy}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    screen: {backgroundColor: theme.background},
    content: {flexGrow: 1},
    panel: {
      // Tall enough for the form with an error, so that the fields do not jump.
      minHeight: 472,
      marginTop: -PANEL_RADIUS,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.lg + spacing.xs,
      borderTopLeftRadius: PANEL_RADIUS,
      borderTopRightRadius: PANEL_RADIUS,
      backgroundColor: theme.background,
    },
    column: {
      width: '100%',
      maxWidth: 440,
      alignSelf: 'center',
      gap: spacing.lg,
    },
    privacy: {alignSelf: 'center', marginTop: spacing.xs},
  }),
);
