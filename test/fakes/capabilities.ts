import {EventEmitter} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createSimulatedSensors} from '../../dev/fakes/simulatedSensors';
import type {
  SensorControls,
  SensorSettings,
} from '../../dev/fakes/simulatedSensors';
import type {
  DeviceCapabilities,
  MediaPickerResult,
  PickedDocument,
  PixelRect,
  PreferenceStorage,
  SharedFile,
} from '../../services/device/types';
import {createFakeDatabaseFiles} from './database';
import {createFakeFileStorage} from './files';
import type {FakeFileStorage} from './files';
import {createFakeImageProcessor} from './images';

export interface FakeDeviceOptions extends SensorSettings {
  apiUrl?: string;
  /** Holds the databases and files. Defaults to a new temporary directory. */
  directory?: string;
  isOnline?: boolean;
}

export interface FakeDeviceControls extends SensorControls {
  directory: string;
  /** Notifies subscribers only; it does not block requests. */
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Each picker takes the first result of its queue, and is cancelled when that is empty. */
  mediaResults: MediaPickerResult[];
  documentResults: PickedDocument[];
  cropResults: PixelRect[];
  sharedFiles: (SharedFile & {bytes: Uint8Array})[];
  savedImages: Uint8Array[];
  isSplashScreenVisible(): boolean;
  /** Deletes `directory`. */
  dispose(): void;
}

export interface FakeCapabilities extends DeviceCapabilities {
  files: FakeFileStorage;
  controls: FakeDeviceControls;
}

function createMemoryStorage(): PreferenceStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

/** Creates a device that runs in plain Node, with real SQLite, files and HTTP transfers. */
export function createFakeCapabilities(
  options: FakeDeviceOptions = {},
): FakeCapabilities {
  const {
    apiUrl = 'http://api.glassoff.invalid',
    directory = mkdtempSync(join(tmpdir(), 'glassoff-device-')),
  } = options;
  let {isOnline = true} = options;
  let isSplashScreenVisible = true;
  const events = new EventEmitter<{online: [boolean]; foreground: [boolean]}>();
  const files = createFakeFileStorage(directory);
  const {controls: sensorControls, ...sensors} =
    createSimulatedSensors(options);

  const controls: FakeDeviceControls = {
    ...sensorControls,
    directory,
    setOnline(value) {
      isOnline = value;
      events.emit('online', value);
    },
    setForeground: value => events.emit('foreground', value),
    mediaResults: [],
    documentResults: [],
    cropResults: [],
    sharedFiles: [],
    savedImages: [],
    isSplashScreenVisible: () => isSplashScreenVisible,
    dispose: () => rmSync(directory, {recursive: true, force: true}),
  };
  const takeMediaResult = async (): Promise<MediaPickerResult> =>
    controls.mediaResults.shift() ?? {status: 'cancelled'};

  return {
    ...sensors,
    controls,
    apiUrl,
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    database: createFakeDatabaseFiles(join(directory, 'databases')),
    network: {
      subscribe(listener) {
        events.on('online', listener);
        Promise.resolve().then(() => {
          if (events.listeners('online').includes(listener)) {
            listener(isOnline);
          }
        });
        return () => events.off('online', listener);
      },
    },
    appState: {
      subscribe(listener) {
        events.on('foreground', listener);
        return () => events.off('foreground', listener);
      },
    },
    files,
    images: createFakeImageProcessor(files),
    mediaPicker: {
      pickFromLibrary: takeMediaResult,
      capturePhoto: takeMediaResult,
      captureVideo: takeMediaResult,
    },
    documentPicker: {
      pickCsv: async () => controls.documentResults.shift() ?? null,
    },
    cropper: {selectCropRect: async () => controls.cropResults.shift() ?? null},
    shareSheet: {
      async shareFile(file) {
        controls.sharedFiles.push({
          ...file,
          bytes: await files.readBytes(file.uri),
        });
      },
    },
    cameraRoll: {
      async saveImage(uri) {
        controls.savedImages.push(await files.readBytes(uri));
      },
    },
    localization: {
      getLanguageTags: () => ['en-US'],
      uses24HourClock: () => false,
      usesMetricSystem: () => false,
      getFirstWeekday: () => 0,
    },
    applyAppearance: () => Promise.resolve(),
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
  };
}
