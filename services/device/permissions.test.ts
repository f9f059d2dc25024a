import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import type {PermissionStatus} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function setStatuses(
  query: typeof checkMultiple,
  ...statuses: PermissionStatus[]
): void {
  jest.mocked(query as jest.Mock).mockResolvedValue({...statuses});
}

function setAndroidApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(jest.clearAllMocks);

it.each([
  [
    'location',
    {
      ios: ['LOCATION_WHEN_IN_USE'],
      android: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
    },
  ],
  ['camera', {ios: ['CAMERA'], android: ['CAMERA']}],
  ['savePhotos', {ios: ['PHOTO_LIBRARY'], android: ['WRITE_EXTERNAL_STORAGE']}],
] as const)(
  'requests the system permissions for %s',
  async (name, namesByPlatform) => {
    setAndroidApiLevel(28);
    setStatuses(checkMultiple, 'denied');
    await permissions.request(name);
    const expected = Platform.select<readonly string[]>(namesByPlatform)?.map(
      suffix => `${Platform.OS}.permission.${suffix}`,
    );
    expect(requestMultiple).toHaveBeenCalledWith(expected);
  },
);

it('needs no permission to save photos from Android 10, unlike iOS', async () => {
  setAndroidApiLevel(29);
  setStatuses(checkMultiple, 'blocked');
  expect(await permissions.check('savePhotos')).toBe(
    Platform.select({ios: 'denied', android: 'granted'}),
  );
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)("maps the library's %s to %s", async (status, expected) => {
  setStatuses(checkMultiple, status);
  expect(await permissions.check('camera')).toBe(expected);
});

it('accepts an approximate location without prompting again', async () => {
  setStatuses(checkMultiple, 'denied', 'granted');
  expect(await permissions.request('location')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it.each(['denied', 'blocked'] as const)(
  'reports a prompt that ends in %s as denied',
  async status => {
    setStatuses(checkMultiple, 'denied');
    setStatuses(requestMultiple, status);
    expect(await permissions.request('camera')).toBe('denied');
  },
);

it("opens the app's own settings", async () => {
  await permissions.openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
