import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../stylesheets/ThemeContext';
import {BoardsScreen} from './boards';
import {BoardEditorScreen} from './boards/BoardEditorScreen';
import {PhotoEditorScreen} from './editor';
import {InsightsScreen} from './insights';
import {MediaViewerScreen} from './gallery/viewer';
import {WelcomeScreen} from './onboarding';
import {ConfirmEmailScreen} from './onboarding/ConfirmEmailScreen';
import {SetPasswordScreen} from './onboarding/SetPasswordScreen';
import {SignInAgainScreen} from './onboarding/SignInAgainScreen';
import type {RootStackParamList} from './routes';
import {SearchScreen} from './search';
import {SessionListScreen} from './search/SessionListScreen';
import {SessionDetailScreen} from './session';
import {LogSessionScreen} from './session/LogSessionScreen';
import {AboutScreen} from './settings/AboutScreen';
import {AccountScreen} from './settings/AccountScreen';
import {DeleteAccountScreen} from './settings/DeleteAccountScreen';
import {LicensesScreen} from './settings/LicensesScreen';
import {ShareCardScreen} from './share';
import {CustomSpotsScreen} from './spots/CustomSpotsScreen';
import {SpotEditorScreen} from './spots/SpotEditorScreen';
import {SpotPickerScreen} from './spots/SpotPickerScreen';
import {TabNavigator} from './TabNavigator';
import {TransferScreen} from './transfer';
import {ImportScreen} from './transfer/ImportScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26, a drag to the right anywhere goes back, also on a chart, a map or a zoomed photo.
const EDGE_SWIPE_ONLY = {fullScreenGestureEnabled: false};

function useStackOptions(): NativeStackNavigationOptions {
  // iOS reads the style from the top screen of a native stack, and ignores <StatusBar>.
  const statusBarStyle = useTheme().isDark ? 'light' : 'dark';
  return {headerShown: false, statusBarStyle};
}

export function SignedOutNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  // These are cards, not native modals, which would cover toasts and confirmations on iOS.
  const slideUp: NativeStackNavigationOptions = {
    ...EDGE_SWIPE_ONLY,
    animation: useReducedMotion() ? 'fade' : 'slide_from_bottom',
    animationDuration: 280,
  };
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="SessionDetail"
        component={SessionDetailScreen}
        options={EDGE_SWIPE_ONLY}
      />
      <Stack.Screen name="SessionList" component={SessionListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="SpotPicker" component={SpotPickerScreen} />
      <Stack.Screen name="Boards" component={BoardsScreen} />
      <Stack.Screen name="CustomSpots" component={CustomSpotsScreen} />
      <Stack.Screen name="Transfer" component={TransferScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Group screenOptions={slideUp}>
        <Stack.Screen name="LogSession" component={LogSessionScreen} />
        <Stack.Screen name="BoardEditor" component={BoardEditorScreen} />
        <Stack.Screen name="SpotEditor" component={SpotEditorScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
        <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={{statusBarStyle: 'light'}}
        />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen
          name="PhotoEditor"
          component={PhotoEditorScreen}
          // The swipe back would compete with dragging an overlay.
          options={{gestureEnabled: false, statusBarStyle: 'light'}}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
