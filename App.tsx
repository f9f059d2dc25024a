import {useEffect, useState, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppContent} from './components/AppContent';
import {AccountControllerContext} from './components/generic/AccountContext';
import {DeviceServicesContext} from './components/generic/DeviceServicesContext';
import {createAccountController} from './services/account';
import type {DeviceServices} from './services/device/types';
import {createTranslator} from './translation';

export default function App({
  deviceServices,
}: {
  deviceServices: DeviceServices;
}): ReactElement {
  const [translator] = useState(() =>
    createTranslator(deviceServices.localization.getLanguageTags()),
  );
  const [accountController] = useState(() =>
    createAccountController(deviceServices),
  );

  useEffect(() => {
    accountController.start();
    return () => {
      accountController.dispose();
    };
  }, [accountController]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <AccountControllerContext value={accountController}>
        <I18nextProvider i18n={translator}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppContent />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AccountControllerContext>
    </DeviceServicesContext>
  );
}
