import ImageCropPicker from 'react-native-image-crop-picker';

import {cropper} from './cropper';
import type {CropOptions} from './types';

jest.mock('react-native-image-crop-picker', () => ({
  openCropper: jest.fn(),
  cleanSingle: jest.fn(),
}));

const openCropper = jest.mocked(ImageCropPicker.openCropper);
const output = {
  path: '/tmp/cropped.jpg',
  size: 1,
  width: 720,
  height: 720,
  mime: 'image/jpeg',
};
const options: CropOptions = {
  image: {uri: 'file:///photo.jpg', width: 4000, height: 3000},
  aspectRatio: 1,
  labels: {title: 'Crop', confirm: 'Done', cancel: 'Cancel'},
  colors: {background: '#000000', text: '#FFFFFF', accent: '#FF9D6B'},
};

beforeEach(() =>
  openCropper.mockResolvedValue({
    ...output,
    cropRect: {x: 1000.6, y: -0.7, width: 3000.2, height: 3000.9},
  }),
);

it.each([
  [1, {width: 720, height: 720, freeStyleCropEnabled: false}],
  [4 / 5, {width: 576, height: 720, freeStyleCropEnabled: false}],
  [9 / 16, {width: 405, height: 720, freeStyleCropEnabled: false}],
  [null, {width: 1440, height: 1080, freeStyleCropEnabled: true}],
])('opens with aspectRatio %s as %j', async (aspectRatio, expected) => {
  await cropper.selectCropRect({...options, aspectRatio});
  expect(openCropper).toHaveBeenLastCalledWith(
    expect.objectContaining(expected),
  );
});

it('hides every rotation control', async () => {
  await cropper.selectCropRect(options);
  expect(openCropper).toHaveBeenLastCalledWith(
    expect.objectContaining({
      hideBottomControls: true,
      enableRotationGesture: false,
      cropperRotateButtonsHidden: true,
    }),
  );
});

it('returns whole pixels within the image', async () => {
  expect(await cropper.selectCropRect(options)).toEqual({
    x: 1000,
    y: 0,
    width: 3000,
    height: 3000,
  });
});

it("deletes the library's output file", async () => {
  await cropper.selectCropRect(options);
  expect(ImageCropPicker.cleanSingle).toHaveBeenLastCalledWith(output.path);
});

it('returns null when cancelled', async () => {
  openCropper.mockRejectedValue(
    Object.assign(new Error('cancelled'), {code: 'E_PICKER_CANCELLED'}),
  );
  expect(await cropper.selectCropRect(options)).toBeNull();
});

it('rejects with any other error', async () => {
  openCropper.mockRejectedValue(
    Object.assign(new Error('not found'), {code: 'E_CROPPER_IMAGE_NOT_FOUND'}),
  );
  await expect(cropper.selectCropRect(options)).rejects.toThrow('not found');
});
