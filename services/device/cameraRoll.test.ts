import {CameraRoll} from '@react-native-camera-roll/camera-roll';

import {cameraRoll} from './cameraRoll';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));

it('saves the file as a photo, outside any album', async () => {
  await cameraRoll.saveImage('file:///card.jpg');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///card.jpg', {
    type: 'photo',
  });
});

it('rejects when the photo cannot be saved', async () => {
  jest
    .mocked(CameraRoll.saveAsset)
    .mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));
  await expect(cameraRoll.saveImage('file:///card.jpg')).rejects.toThrow(
    'E_UNABLE_TO_SAVE',
  );
});
