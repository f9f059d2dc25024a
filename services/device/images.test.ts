import {ImageManipulator} from 'expo-image-manipulator';
import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import {images} from './images';

const OUTPUT = {uri: 'file:///cache/output.jpg', width: 3000, height: 4000};
const mockImage = {saveAsync: jest.fn(async () => OUTPUT), release: jest.fn()};
const mockContext = {
  crop: jest.fn(),
  rotate: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {manipulate: jest.fn(() => mockContext)},
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

describe('importPhoto', () => {
  it('decodes within maxEdgePx and encodes a JPEG', async () => {
    expect(await images.importPhoto('file:///photo.heic', 4096)).toEqual(
      OUTPUT,
    );
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      'file:///photo.heic',
      {maxWidth: 4096, maxHeight: 4096},
    );
    expect(mockImage.saveAsync).toHaveBeenCalledWith({
      format: 'jpeg',
      compress: 0.9,
    });
  });

  it('releases the pixels when saving fails', async () => {
    mockImage.saveAsync.mockRejectedValueOnce(new Error('disk is full'));
    await expect(images.importPhoto('file:///photo.jpg', 4096)).rejects.toThrow(
      'disk is full',
    );
    expect(mockImage.release).toHaveBeenCalledTimes(1);
    expect(mockContext.release).toHaveBeenCalledTimes(1);
  });
});

describe('transformImage', () => {
  const transform = {
    crop: {x: 0, y: 10, width: 20, height: 30},
    rotation: 90,
    size: {width: 15, height: 10},
  } as const;

  it("passes each step in the library's terms", async () => {
    await images.transformImage('file:///photo.jpg', transform);
    expect(mockContext.crop).toHaveBeenCalledWith({
      originX: 0,
      originY: 10,
      width: 20,
      height: 30,
    });
    expect(mockContext.rotate).toHaveBeenCalledWith(90);
    expect(mockContext.resize).toHaveBeenCalledWith({width: 15, height: 10});
  });

  it('crops, then rotates, then resizes', async () => {
    await images.transformImage('file:///photo.jpg', transform);
    const {crop, rotate, resize} = mockContext;
    const order = [crop, rotate, resize].map(
      step => step.mock.invocationCallOrder[0],
    );
    expect(order).toEqual([...order].sort((a, b) => a - b));
  });
});

describe('captureView', () => {
  const storySize = {width: 1080, height: 1920};
  const capture =
    Platform.OS === 'ios' ? '/tmp/capture.png' : 'file:///tmp/capture.png';

  beforeEach(() => jest.mocked(captureRef).mockResolvedValue(capture));

  it.each([2, 2.75, 3])(
    'produces 1080x1920 pixels at pixel ratio %s',
    async pixelRatio => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
      await images.captureView({current: null}, storySize);
      const nativeScale = Platform.OS === 'ios' ? pixelRatio : 1;
      expect(jest.mocked(captureRef).mock.lastCall![1]).toMatchObject({
        width: 1080 / nativeScale,
        height: 1920 / nativeScale,
      });
      expect(mockContext.resize).toHaveBeenCalledWith(storySize);
    },
  );

  it('reads the capture by a file URI and then releases it', async () => {
    await images.captureView({current: null}, storySize);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
      'file:///tmp/capture.png',
    );
    expect(releaseCapture).toHaveBeenCalledWith(capture);
  });
});
