import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ImageManipulatorContext, ImageRef} from 'expo-image-manipulator';
import {PixelRatio, Platform} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import type {ImageFile, ImageProcessor} from './types';

const JPEG_QUALITY = 0.9;

/** Encodes the decoded, upright pixels, which drops the source's metadata. */
async function saveJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const {uri, width, height} = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return {uri, width, height};
  } finally {
    // A decoded photo holds tens of megabytes, too many to wait for garbage collection.
    image?.release();
    context.release();
  }
}

export const images: ImageProcessor = {
  async importPhoto(uri, maxEdgePx) {
    return saveJpeg(
      ImageManipulator.manipulate(uri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      }),
    );
  },

  async transformImage(uri, {crop, rotation = 0, size}) {
    const context = ImageManipulator.manipulate(uri);
    if (crop) {
      context.crop({
        originX: crop.x,
        originY: crop.y,
        width: crop.width,
        height: crop.height,
      });
    }
    if (rotation !== 0) {
      context.rotate(rotation);
    }
    if (size) {
      context.resize({width: size.width, height: size.height});
    }
    return saveJpeg(context);
  },

  async captureView(viewRef, size) {
    // iOS takes the size in points and returns a path; Android takes pixels and returns a URI.
    const isIos = Platform.OS === 'ios';
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const capture = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    try {
      // A fractional size in points can round to an extra pixel.
      return await images.transformImage(
        isIos ? `file://${capture}` : capture,
        {size},
      );
    } finally {
      releaseCapture(capture);
    }
  },
};
