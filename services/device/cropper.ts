import {Appearance} from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';

import {constrainRect, limitSize} from './imageGeometry';
import type {CropOptions, Cropper, PixelSize} from './types';

// Divisible by every ratio that the editor offers.
const OUTPUT_HEIGHT_PX = 720;

/** The library takes the frame's ratio as the size of its output file, which is discarded. */
function getOutputSize({image, aspectRatio}: CropOptions): PixelSize {
  return aspectRatio === null
    ? limitSize(image, 2 * OUTPUT_HEIGHT_PX)
    : {
        width: Math.round(aspectRatio * OUTPUT_HEIGHT_PX),
        height: OUTPUT_HEIGHT_PX,
      };
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'E_PICKER_CANCELLED'
  );
}

export const cropper: Cropper = {
  async selectCropRect(options) {
    const {image, aspectRatio, labels, colors} = options;
    const isLight = Appearance.getColorScheme() !== 'dark';
    try {
      const {path, cropRect} = await ImageCropPicker.openCropper({
        ...getOutputSize(options),
        mediaType: 'photo',
        path: image.uri,
        freeStyleCropEnabled: aspectRatio === null,
        // The result has no angle, so the rotation controls stay hidden.
        hideBottomControls: true,
        enableRotationGesture: false,
        cropperRotateButtonsHidden: true,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
        cropperToolbarColor: colors.background,
        cropperToolbarWidgetColor: colors.text,
        cropperActiveWidgetColor: colors.accent,
        cropperStatusBarLight: isLight,
        cropperNavigationBarLight: isLight,
      });
      await ImageCropPicker.cleanSingle(path);
      if (!cropRect) {
        throw new Error('The cropper returned no cropRect');
      }
      return constrainRect(cropRect, image);
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
