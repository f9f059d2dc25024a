import AsyncStorage from '@react-native-async-storage/async-storage';

import {appState} from '../../services/device/appState';
import {database} from '../../services/device/database';
import {localization} from '../../services/device/localization';
import type {
  DeviceServices,
  NetworkMonitor,
  SecureStorage,
} from '../../services/device/types';
import type {ExportedFile} from './controls';
import {cropper} from './cropper';
import {DatePicker} from './DatePicker';
import {exportFile, getFile, getRegisteredFileCount} from './fileRegistry';
import {createFileStorage} from './files';
import {loadFonts} from './fonts';
import {createFontScaleSetter} from './fontScale';
import {GradientView} from './GradientView';
import {images} from './images';
import {MapView} from './map/MapView';
import {createMediaPicker, documentPicker} from './pickers';
import {createSimulatedSensors} from './simulatedSensors';
import {VideoPlayer} from './VideoPlayer';

const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(`keychain:${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain:${key}`, value),
  removeItem: async key => localStorage.removeItem(`keychain:${key}`),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    const timer = setTimeout(notify);
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};

/** Hands the file to the browser's downloads, and returns a copy for tests. */
function sendToDownloads(uri: string): Promise<ExportedFile> {
  const file = getFile(uri);
  Object.assign(document.createElement('a'), {
    href: uri,
    download: file.name,
  }).click();
  return exportFile(file);
}

/** Creates the preview's device, and publishes its controls as `window.deviceControls`. */
export async function createBrowserDeviceServices({
  apiUrl,
}: {
  apiUrl: string;
}): Promise<DeviceServices> {
  const [{listStoredPaths, ...files}] = await Promise.all([
    createFileStorage(),
    loadFonts(),
  ]);
  const {controls, ...sensors} = createSimulatedSensors(window.deviceSettings);
  const sharedFiles: ExportedFile[] = [];
  const savedImages: ExportedFile[] = [];

  window.deviceControls = {
    ...controls,
    sharedFiles,
    savedImages,
    listStoredPaths,
    setFontScale: createFontScaleSetter(),
    readStoredFile: path => exportFile(getFile(files.resolveUri(path))),
    getTemporaryFileCount: () =>
      getRegisteredFileCount() - listStoredPaths().length,
  };

  return {
    ...sensors,
    apiUrl,
    secureStorage,
    preferenceStorage: AsyncStorage,
    database,
    network,
    appState,
    files,
    images,
    mediaPicker: createMediaPicker(sensors.permissions),
    documentPicker,
    cropper,
    shareSheet: {
      async shareFile({uri, mimeType}) {
        sharedFiles.push({...(await sendToDownloads(uri)), mimeType});
      },
    },
    cameraRoll: {
      async saveImage(uri) {
        if ((await sensors.permissions.check('savePhotos')) !== 'granted') {
          throw new Error('saveImage needs the savePhotos permission');
        }
        savedImages.push(await sendToDownloads(uri));
      },
    },
    localization,
    async applyAppearance({isDark, backgroundColor}) {
      Object.assign(document.documentElement.style, {
        colorScheme: isDark ? 'dark' : 'light',
        backgroundColor,
      });
    },
    hideSplashScreen: () =>
      document.body.setAttribute('data-app-ready', 'true'),
    MapView,
    DatePicker,
    GradientView,
    VideoPlayer,
  };
}
