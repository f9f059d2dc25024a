import type {Page} from '@playwright/test';

const START_OF_SCAN = 0xda;
/** APP1 (EXIF and XMP), APP13 (IPTC) and comments. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

type Color = [red: number, green: number, blue: number];

const COLORS = {
  red: [220, 30, 30],
  blue: [30, 60, 220],
  yellow: [255, 198, 92],
  mint: [79, 220, 200],
  white: [255, 255, 255],
} satisfies Record<string, Color>;

export interface DecodedImage {
  width: number;
  height: number;
  /** RGBA, scaled to `GRID_LENGTH` × `GRID_LENGTH`. */
  pixels: number[];
}

const GRID_LENGTH = 200;
const COLOR_TOLERANCE = 40;

export function decodeImage(page: Page, file: Buffer): Promise<DecodedImage> {
  return page.evaluate(
    async ({base64, length}) => {
      const response = await fetch(`data:image/*;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(length, length).getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, length, length);
      const {data} = context.getImageData(0, 0, length, length);
      return {width: bitmap.width, height: bitmap.height, pixels: [...data]};
    },
    {base64: file.toString('base64'), length: GRID_LENGTH},
  );
}

function getPixel({pixels}: DecodedImage, index: number): number[] {
  return pixels.slice(index * 4, index * 4 + 3);
}

function getDistance(first: number[], second: number[]): number {
  return Math.hypot(...first.map((value, channel) => value - second[channel]));
}

function listPixelIndexes(): number[] {
  return [...Array(GRID_LENGTH ** 2).keys()];
}

/** Names the pixel at `x` and `y`, which are fractions, or returns its channels. */
export function getColorName(
  image: DecodedImage,
  x: number,
  y: number,
): string {
  const pixel = getPixel(
    image,
    Math.floor(y * GRID_LENGTH) * GRID_LENGTH + Math.floor(x * GRID_LENGTH),
  );
  const match = Object.entries(COLORS).find(
    ([, color]) => getDistance(pixel, color) < COLOR_TOLERANCE,
  );
  return match?.[0] ?? pixel.join();
}

/** Returns the center and size, in fractions, of the box around all pixels of a color. */
export function findColorBounds(
  image: DecodedImage,
  name: keyof typeof COLORS,
): {x: number; y: number; width: number; height: number} {
  const indexes = listPixelIndexes().filter(
    index =>
      getDistance(getPixel(image, index), COLORS[name]) < COLOR_TOLERANCE,
  );
  const [horizontal, vertical] = [
    indexes.map(index => index % GRID_LENGTH),
    indexes.map(index => Math.floor(index / GRID_LENGTH)),
  ].map(positions => {
    const start = Math.min(...positions) / GRID_LENGTH;
    const end = (Math.max(...positions) + 1) / GRID_LENGTH;
    return {center: (start + end) / 2, length: end - start};
  });
  return {
    x: horizontal.center,
    y: vertical.center,
    width: horizontal.length,
    height: vertical.length,
  };
}

/** Returns the fraction of the pixels that clearly differ. */
export function getDifferenceFraction(
  first: DecodedImage,
  second: DecodedImage,
): number {
  const differingIndexes = listPixelIndexes().filter(
    index =>
      getDistance(getPixel(first, index), getPixel(second, index)) >
      3 * COLOR_TOLERANCE,
  );
  return differingIndexes.length / GRID_LENGTH ** 2;
}

export function hasMetadata(jpeg: Buffer): boolean {
  let offset = 2;
  while (jpeg[offset + 1] !== START_OF_SCAN) {
    if (METADATA_MARKERS.includes(jpeg[offset + 1])) {
      return true;
    }
    offset += 2 + jpeg.readUInt16BE(offset + 2);
  }
  return false;
}
