import AsyncStorage from '@react-native-async-storage/async-storage';
import {hide as hideSplashScreen} from 'expo-splash-screen';

import {applyAppearance} from './appearance';
import {appState} from './appState';
import {cameraRoll} from './cameraRoll';
import {cropper} from './cropper';
import {database} from './database';
import {DatePicker} from './DatePicker';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {GradientView} from './GradientView';
import {haptics} from './haptics';
import {images} from './images';
import {localization} from './localization';
import {location} from './location';
import {MapView, MissingKeyMapView} from './MapView';
import {mediaPicker} from './mediaPicker';
import {createNetworkMonitor} from './network';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {shareSheet} from './shareSheet';
import type {DeviceServices} from './types';
import {VideoPlayer} from './VideoPlayer';

export interface BuildSettings {
  apiUrl: string;
  isMapsKeyMissing: boolean;
}

export function createNativeDeviceServices(
  settings: BuildSettings,
): DeviceServices {
  const apiUrl = settings.apiUrl.replace(/\/+$/, '');
  return {
    apiUrl,
    secureStorage,
    preferenceStorage: AsyncStorage,
    database,
    network: createNetworkMonitor(apiUrl),
    appState,
    files,
    images,
    mediaPicker,
    documentPicker,
    cropper,
    location,
    permissions,
    shareSheet,
    cameraRoll,
    haptics,
    localization,
    applyAppearance,
    hideSplashScreen,
    MapView: settings.isMapsKeyMissing ? MissingKeyMapView : MapView,
    DatePicker,
    GradientView,
    VideoPlayer,
  };
}
