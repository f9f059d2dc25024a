import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PhotoEdit} from '../../models/media';
import {
  getCropRect,
  getEditedSize,
  getOverlayTransform,
} from '../../models/photoEdit';
import {limitSize} from '../../services/device/imageGeometry';
import type {ImageFile} from '../../services/device/types';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {convertToPoints, useViewCapture} from '../generic/useViewCapture';
import {CroppedPhoto} from './CroppedPhoto';
import {getAnchorStyle, OverlayContent} from './OverlayContent';

/** iOS captures a much larger view as a blank image. */
const MAX_CAPTURE_EDGE_PX = 2048;

interface EditedImage {
  hiddenView: ReactElement;
  /** Writes a temporary file. Without overlays it keeps the crop's full resolution. */
  renderImage: (original: ImageFile, edit: PhotoEdit) => Promise<ImageFile>;
}

export function useEditedImage(): EditedImage {
  const {images} = useDeviceServices();
  const {hiddenView, captureContent} = useViewCapture();

  function renderImage(
    original: ImageFile,
    edit: PhotoEdit,
  ): Promise<ImageFile> {
    if (edit.overlays.length === 0) {
      return images.transformImage(original.uri, {
        crop: getCropRect(edit.crop, original),
        rotation: edit.rotation,
      });
    }
    const size = limitSize(getEditedSize(edit, original), MAX_CAPTURE_EDGE_PX);
    const view = {edit, frame: convertToPoints(size)};
    return captureContent(size, events => (
      <CroppedPhoto uri={original.uri} view={view} {...events}>
        {edit.overlays.map((overlay, index) => {
          const transform = getOverlayTransform(overlay, view);
          return (
            <View
              key={index}
              style={[
                getAnchorStyle(overlay, transform.size),
                {
                  transform: [
                    {translateX: transform.x},
                    {translateY: transform.y},
                    {rotate: `${transform.rotation}deg`},
                  ],
                },
              ]}>
              <OverlayContent overlay={overlay} size={transform.size} />
            </View>
          );
        })}
      </CroppedPhoto>
    ));
  }

  return {hiddenView, renderImage};
}
