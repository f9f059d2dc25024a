import {
  NavigationContainer,
  NavigationIndependentTree,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type {ComponentType, ReactElement} from 'react';
import {Text} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {SignedInContext} from '../../components/generic/AccountContext';
import {ConfirmationProvider} from '../../components/generic/ConfirmationProvider';
import {ToastHost} from '../../components/generic/ToastHost';
import type {RootStackParamList, ScreenProps} from '../../components/routes';
import type {SignedInState} from '../../services/account';
import * as views from '../fakes/views';
import type {MediaFixture} from './mediaFixture';
import {renderWithDatabase} from './renderWithDatabase';

export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

const Stack = createNativeStackNavigator<RootStackParamList>();

function PreviousScreen(): ReactElement {
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

/** Renders a route on top of another one, with the fixture's phone and media service. */
export async function renderMediaScreen<Name extends keyof RootStackParamList>(
  {database, device, service}: MediaFixture,
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  params: RootStackParamList[Name],
): Promise<void> {
  const account = {database, media: service} as SignedInState;
  const routes = [{name: 'Tabs'}, {name, params}];
  const Navigator = (): ReactElement => (
    <SignedInContext value={account}>
      <GestureHandlerRootView>
        <ConfirmationProvider>
          <NavigationIndependentTree>
            <NavigationContainer initialState={{routes}}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="Tabs" component={PreviousScreen} />
                <Stack.Screen name={name} component={component} />
              </Stack.Navigator>
            </NavigationContainer>
          </NavigationIndependentTree>
        </ConfirmationProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </SignedInContext>
  );
  await renderWithDatabase(Navigator, database, {...device, ...views});
}

export async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** Sends an event of expo-image to the photo on the screen, or to the one being captured. */
export async function firePhotoEvent(
  target: 'preview' | 'capture',
  event: 'display' | 'error',
): Promise<void> {
  const photo = await waitFor(() => {
    const photos = screen.getAllByTestId('capturable-photo', {
      includeHiddenElements: true,
    });
    // The captured view is mounted before the preview.
    expect(photos).toHaveLength(target === 'capture' ? 2 : 1);
    return photos[0];
  });
  await fireEvent(photo, event, {nativeEvent: {error: 'unreadable'}});
}
