import {useTranslation} from 'react-i18next';

import type {Crop, Rotation} from '../../models/media';
import {convertToCrop, trimToAspectRatio} from '../../models/photoEdit';
import type {ImageFile} from '../../services/device/types';
import {useTheme} from '../../stylesheets/ThemeContext';
import {useDeviceServices} from '../generic/DeviceServicesContext';

/** Resolves to null when cancelled. A null `aspectRatio` is a free crop. */
type SelectCrop = (
  original: ImageFile,
  rotation: Rotation,
  aspectRatio: number | null,
) => Promise<Crop | null>;

/** The cropper shows the whole original, turned as in the editor, so a crop can also grow. */
export function useCropSelection(): SelectCrop {
  const {t} = useTranslation();
  const {background, text, accent} = useTheme();
  const {cropper, files, images} = useDeviceServices();

  return async (original, rotation, aspectRatio) => {
    const image =
      rotation === 0
        ? original
        : await images.transformImage(original.uri, {rotation});
    try {
      const rect = await cropper.selectCropRect({
        image,
        aspectRatio,
        labels: {
          title: t('editor.cropTitle'),
          confirm: t('common.done'),
          cancel: t('common.cancel'),
        },
        colors: {background, text, accent},
      });
      if (rect === null) {
        return null;
      }
      const exactRect =
        aspectRatio === null ? rect : trimToAspectRatio(rect, aspectRatio);
      return convertToCrop(exactRect, original, rotation);
    } finally {
      if (image !== original) {
        await files.deleteTemporaryFile(image.uri);
      }
    }
  };
}
