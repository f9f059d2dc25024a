export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, asynchronously, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface LocationProvider {
  /** Needs the `location` permission. Returns null when there is no fix within 15 s. */
  getCurrentPosition(): Promise<Coordinates | null>;
}

export type PermissionName = 'location' | 'camera' | 'savePhotos';

/**
 * `requestable`: a request may show the prompt. `denied`: it was refused, so
 * offer system settings. Android reports `denied` only from a request.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt only if the status is `requestable`. */
  request(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  playSelection(): Promise<void>;
  playSuccess(): Promise<void>;
}

export interface Localization {
  /** Returns BCP 47 tags, the most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
  /** Returns 0 for Sunday, 1 for Monday and 6 for Saturday. */
  getFirstWeekday(): 0 | 1 | 6;
}

export interface AppearanceOptions {
  isDark: boolean;
  backgroundColor: string;
}
