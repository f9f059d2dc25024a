// uuid needs this polyfill before any module that imports it is loaded.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {useState} from 'react';

import App from './App';
import {createNativeDeviceServices} from './services/device';

// A release build fails without an HTTPS address (scripts/checkReleaseApiUrl.js).
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

/** Receives its props from Android's MainActivity. */
function Root({isMapsKeyMissing = false}) {
  const [deviceServices] = useState(() =>
    createNativeDeviceServices({apiUrl, isMapsKeyMissing}),
  );
  return <App deviceServices={deviceServices} />;
}

preventAutoHideAsync();
registerRootComponent(Root);
