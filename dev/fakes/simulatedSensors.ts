import type {
  Coordinates,
  DeviceCapabilities,
  PermissionName,
  PermissionStatus,
} from '../../services/device/types';

export interface SensorSettings {
  /** Null simulates a phone without a GPS fix. */
  position?: Coordinates | null;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** What the user answers to a permission prompt. */
  promptAnswer?: 'granted' | 'denied';
}

export interface SensorControls {
  setPosition(position: Coordinates | null): void;
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  getSettingsOpenCount(): number;
  playedHaptics: ('selection' | 'success')[];
}

interface SimulatedSensors extends Pick<
  DeviceCapabilities,
  'location' | 'permissions' | 'haptics'
> {
  controls: SensorControls;
}

// More than 1 km from every built-in spot, so that none is preselected.
const DOWNTOWN_SANTA_CRUZ: Coordinates = {lat: 36.978, lon: -122.03};

/** Location, permissions and haptics, for both the browser and Node. */
export function createSimulatedSensors(
  settings: SensorSettings = {},
): SimulatedSensors {
  let {position = DOWNTOWN_SANTA_CRUZ, promptAnswer = 'granted'} = settings;
  let settingsOpenCount = 0;
  const playedHaptics: SensorControls['playedHaptics'] = [];
  const statuses: Record<PermissionName, PermissionStatus> = {
    location: 'requestable',
    camera: 'requestable',
    savePhotos: 'requestable',
    ...settings.permissions,
  };

  return {
    location: {
      getCurrentPosition: async () =>
        statuses.location === 'granted' ? position : null,
    },
    permissions: {
      check: async name => statuses[name],
      async request(name) {
        const status = statuses[name];
        const answer = status === 'requestable' ? promptAnswer : status;
        statuses[name] = answer;
        return answer;
      },
      async openSettings() {
        settingsOpenCount += 1;
      },
    },
    haptics: {
      async playSelection() {
        playedHaptics.push('selection');
      },
      async playSuccess() {
        playedHaptics.push('success');
      },
    },
    controls: {
      setPosition(value) {
        position = value;
      },
      setPermission(name, status) {
        statuses[name] = status;
      },
      setPromptAnswer(answer) {
        promptAnswer = answer;
      },
      getSettingsOpenCount: () => settingsOpenCount,
      playedHaptics,
    },
  };
}
