import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {I18nextProvider} from 'react-i18next';

import {
  AccountControllerContext,
  SignedInContext,
} from '../../components/generic/AccountContext';
import {DeviceServicesContext} from '../../components/generic/DeviceServicesContext';
import {QueryProvider} from '../../components/generic/QueryProvider';
import {
  createAccountController,
  type SignedInState,
} from '../../services/account';
import type {Database} from '../../services/database/database';
import type {DeviceServices} from '../../services/device/types';
import {createTranslator} from '../../translation';

const Stack = createNativeStackNavigator();

/** Renders a screen that needs only the account's database, and no server. */
export async function renderWithDatabase(
  screen: ComponentType,
  database: Database,
  deviceServices: DeviceServices,
): Promise<void> {
  await render(
    <DeviceServicesContext value={deviceServices}>
      <I18nextProvider i18n={createTranslator(['en-US'])}>
        <AccountControllerContext
          value={createAccountController(deviceServices)}>
          <SignedInContext value={{database} as SignedInState}>
            <QueryProvider>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen name="Screen" component={screen} />
                </Stack.Navigator>
              </NavigationContainer>
            </QueryProvider>
          </SignedInContext>
        </AccountControllerContext>
      </I18nextProvider>
    </DeviceServicesContext>,
  );
}
