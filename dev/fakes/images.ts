import html2canvas from 'html2canvas-pro';

import {limitSize} from '../../services/device/imageGeometry';
import type {
  ImageFile,
  ImageProcessor,
  ImageTransform,
  PixelSize,
} from '../../services/device/types';
import {getFile, registerFile} from './fileRegistry';

/** Draws onto a new canvas, which carries none of the source's metadata. */
async function renderJpeg(
  source: CanvasImageSource & PixelSize,
  {
    crop = {x: 0, y: 0, width: source.width, height: source.height},
    rotation = 0,
    size,
  }: ImageTransform,
): Promise<ImageFile> {
  if (
    crop.x < 0 ||
    crop.y < 0 ||
    crop.x + crop.width > source.width ||
    crop.y + crop.height > source.height
  ) {
    throw new RangeError(
      `crop ${JSON.stringify(crop)} exceeds the ${source.width}x${source.height} image`,
    );
  }
  const rotateSize = ({width, height}: PixelSize) =>
    rotation % 180 === 0 ? {width, height} : {width: height, height: width};
  const {width, height} = size ?? rotateSize(crop);
  const target = rotateSize({width, height});
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a ${width}x${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.translate(-target.width / 2, -target.height / 2);
  context.drawImage(
    source,
    crop.x,
    crop.y,
    crop.width,
    crop.height,
    0,
    0,
    target.width,
    target.height,
  );

  const type = 'image/jpeg';
  const blob = await canvas.convertToBlob({type, quality: 0.92});
  return {
    uri: registerFile(new File([blob], `${crypto.randomUUID()}.jpg`, {type})),
    width,
    height,
  };
}

// `createImageBitmap` applies the EXIF orientation.
export const images: ImageProcessor = {
  async importPhoto(uri, maxEdgePx) {
    const bitmap = await createImageBitmap(getFile(uri));
    return renderJpeg(bitmap, {size: limitSize(bitmap, maxEdgePx)});
  },
  async transformImage(uri, transform) {
    return renderJpeg(await createImageBitmap(getFile(uri)), transform);
  },
  async captureView(viewRef, size) {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error('viewRef does not refer to a mounted view');
    }
    const scale = size.width / element.getBoundingClientRect().width;
    return renderJpeg(await html2canvas(element, {scale, logging: false}), {
      size,
    });
  },
};
