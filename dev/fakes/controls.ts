import type {SensorControls, SensorSettings} from './simulatedSensors';

/** A file in a form that can leave the page. */
export interface ExportedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export interface BrowserDeviceControls extends SensorControls {
  sharedFiles: ExportedFile[];
  savedImages: ExportedFile[];
  /** Returns the path of every file in the documents directory. */
  listStoredPaths(): string[];
  readStoredFile(path: string): Promise<ExportedFile>;
  getTemporaryFileCount(): number;
  /** Changes the scale that layouts read, and not the size of any text. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    /** Read once at startup, so a test sets it in an init script. */
    deviceSettings?: SensorSettings;
    deviceControls: BrowserDeviceControls;
  }
}
