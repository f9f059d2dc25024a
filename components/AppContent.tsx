import {NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import type {AccountState} from '../services/account';
import {createNavigationTheme} from '../stylesheets/navigationTheme';
import {ThemeContext, useTheme} from '../stylesheets/ThemeContext';
import {themes} from '../stylesheets/themes';
import {SignedInNavigator, SignedOutNavigator} from '.';
import {
  SignedInContext,
  useAccountController,
  useAccountState,
} from './generic/AccountContext';
import {ConfirmationProvider} from './generic/ConfirmationProvider';
import {useDeviceServices} from './generic/DeviceServicesContext';
import {QueryProvider} from './generic/QueryProvider';
import {RecoveryScreen} from './generic/RecoveryScreen';
import {ToastHost} from './generic/ToastHost';

function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return <RecoveryScreen cause="crash" onRetry={() => resetErrorBoundary()} />;
}

function AccountScreens({state}: {state: AccountState}): ReactElement {
  const theme = useTheme();
  const deviceServices = useDeviceServices();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <ConfirmationProvider>
      <NavigationContainer
        theme={navigationTheme}
        onReady={() => deviceServices.hideSplashScreen()}>
        {state.status === 'signedIn' ? (
          <SignedInContext value={state}>
            <QueryProvider>
              <SignedInNavigator />
            </QueryProvider>
          </SignedInContext>
        ) : (
          <SignedOutNavigator />
        )}
      </NavigationContainer>
    </ConfirmationProvider>
  );
}

/** Applies the theme and shows the screens for the account's state. */
export function AppContent(): ReactElement | null {
  const controller = useAccountController();
  const state = useAccountState();
  const deviceServices = useDeviceServices();
  const theme = themes[state.preferences.themeId];
  const isStarting = state.status === 'starting';

  useEffect(() => {
    if (!isStarting) {
      deviceServices.applyAppearance({
        isDark: theme.isDark,
        backgroundColor: theme.background,
      });
    }
  }, [deviceServices, isStarting, theme]);

  // The launch screen stays until the stored theme is known.
  if (isStarting) {
    return null;
  }
  return (
    <ThemeContext value={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {state.status === 'failed' ? (
          <RecoveryScreen
            cause="migration"
            onRetry={() => controller.start()}
          />
        ) : (
          // The key drops one account's navigation state and query cache before the next signs in.
          <AccountScreens
            key={state.status === 'signedIn' ? state.user.id : null}
            state={state}
          />
        )}
      </ErrorBoundary>
      <ToastHost />
    </ThemeContext>
  );
}
