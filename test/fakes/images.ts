import {limitSize} from '../../services/device/imageGeometry';
import type {
  ImageFile,
  ImageProcessor,
  PixelSize,
} from '../../services/device/types';
import type {FakeFileStorage} from './files';

const FAKE_PHOTO_SIZE: PixelSize = {width: 4000, height: 3000};

/** Computes sizes and copies bytes. The end-to-end tests cover real pixels. */
export function createFakeImageProcessor(
  files: FakeFileStorage,
): ImageProcessor {
  const createImage = (
    content: Uint8Array | string,
    {width, height}: PixelSize,
  ): ImageFile => ({
    uri: files.createTemporaryFile('image.jpg', content),
    width,
    height,
  });

  return {
    importPhoto: async (uri, maxEdgePx) =>
      createImage(
        await files.readBytes(uri),
        limitSize(FAKE_PHOTO_SIZE, maxEdgePx),
      ),
    async transformImage(uri, {crop, rotation = 0, size}) {
      const {width, height} = crop ?? FAKE_PHOTO_SIZE;
      const rotatedSize =
        rotation % 180 === 0 ? {width, height} : {width: height, height: width};
      return createImage(await files.readBytes(uri), size ?? rotatedSize);
    },
    captureView: async (_viewRef, size) => createImage('captured view', size),
  };
}
