import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {mediaPicker} from './mediaPicker';
import {permissions} from './permissions';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('./permissions', () => ({permissions: {check: jest.fn()}}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(permissions.check).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});
});

it('opens the library for photos and videos, without the extras that need a permission', async () => {
  await mediaPicker.pickFromLibrary(7);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'mixed',
    selectionLimit: 7,
    assetRepresentationMode: 'compatible',
  });
});

it('rejects a selectionLimit of 0', async () => {
  await expect(mediaPicker.pickFromLibrary(0)).rejects.toThrow(RangeError);
});

it('tells a video from a photo, also at a duration of 0', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {uri: 'file:///a.heic', type: 'image/heic', width: 4000, height: 3000},
      {
        uri: 'file:///b.mov',
        type: 'video/quicktime',
        width: 1920,
        height: 1080,
        duration: 0,
      },
    ],
  });
  expect(await mediaPicker.pickFromLibrary(2)).toEqual({
    status: 'picked',
    items: [
      {kind: 'photo', uri: 'file:///a.heic'},
      {
        kind: 'video',
        uri: 'file:///b.mov',
        mimeType: 'video/quicktime',
        width: 1920,
        height: 1080,
        durationS: 0,
      },
    ],
  });
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await mediaPicker.capturePhoto()).toEqual({status});
});

it("rejects with the library's message for any other error", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(mediaPicker.pickFromLibrary(1)).rejects.toThrow(
    'Unsupported file type',
  );
});

it('limits the duration of a recording', async () => {
  await mediaPicker.captureVideo(60);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'video', durationLimit: 60}),
  );
});

it('does not open the camera without the permission', async () => {
  jest.mocked(permissions.check).mockResolvedValue('denied');
  expect(await mediaPicker.capturePhoto()).toEqual({
    status: 'permissionDenied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});
