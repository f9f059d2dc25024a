import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {PermissionName, Permissions, PermissionStatus} from './types';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns the system permissions of which any one is sufficient. */
function getSystemPermissions(name: PermissionName): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'android') {
    return {
      // Android 12 ignores a request for the fine location alone.
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      camera: [ANDROID.CAMERA],
      savePhotos:
        Platform.Version < SCOPED_STORAGE_API_LEVEL
          ? [ANDROID.WRITE_EXTERNAL_STORAGE]
          : [],
    }[name];
  }
  return {
    location: [IOS.LOCATION_WHEN_IN_USE],
    camera: [IOS.CAMERA],
    // The camera roll library reads the saved photo back, which add-only access forbids.
    savePhotos: [IOS.PHOTO_LIBRARY],
  }[name];
}

async function getStatus(
  name: PermissionName,
  query: typeof checkMultiple,
): Promise<PermissionStatus> {
  const systemPermissions = getSystemPermissions(name);
  if (systemPermissions.length === 0) {
    return 'granted';
  }
  const statuses: SystemStatus[] = Object.values(
    await query(systemPermissions),
  );
  if (
    statuses.includes(RESULTS.GRANTED) ||
    statuses.includes(RESULTS.LIMITED)
  ) {
    return 'granted';
  }
  // In the library's terms, DENIED can be requested and BLOCKED cannot.
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'denied';
}

export const permissions: Permissions = {
  check: name => getStatus(name, checkMultiple),
  async request(name) {
    // Android would otherwise prompt again to upgrade an approximate location.
    if ((await permissions.check(name)) === 'granted') {
      return 'granted';
    }
    return (await getStatus(name, requestMultiple)) === 'granted'
      ? 'granted'
      : 'denied';
  },
  openSettings: () => openSettings('application'),
};
