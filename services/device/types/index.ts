import type {ComponentType} from 'react';

import type {FileStorage} from './files';
import type {
  CameraRoll,
  Cropper,
  DocumentPicker,
  ImageProcessor,
  MediaPicker,
  ShareSheet,
} from './media';
import type {DatabaseFiles, PreferenceStorage, SecureStorage} from './storage';
import type {
  AppearanceOptions,
  AppStateMonitor,
  Haptics,
  Localization,
  LocationProvider,
  NetworkMonitor,
  Permissions,
} from './system';
import type {
  DatePickerProps,
  GradientViewProps,
  MapViewProps,
  VideoPlayerProps,
} from './views';

export type * from './files';
export type * from './media';
export type * from './storage';
export type * from './system';
export type * from './views';

export interface DeviceCapabilities {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorage;
  preferenceStorage: PreferenceStorage;
  database: DatabaseFiles;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  files: FileStorage;
  images: ImageProcessor;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  cropper: Cropper;
  location: LocationProvider;
  permissions: Permissions;
  shareSheet: ShareSheet;
  cameraRoll: CameraRoll;
  haptics: Haptics;
  localization: Localization;
  /** Makes system dialogs, the keyboard and the window background follow the theme. */
  applyAppearance(options: AppearanceOptions): Promise<void>;
  /** The launch screen stays until this is called. */
  hideSplashScreen(): void;
}

export interface DeviceViews {
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  GradientView: ComponentType<GradientViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

/** Everything that needs a phone. `App` receives it as its only prop. */
export type DeviceServices = DeviceCapabilities & DeviceViews;
