import type {PixelSize} from '../../services/device/types';

/** A card's measurements are in units of 1/360 of its width. */
export const CARD_WIDTH_UNITS = 360;

export const CARD_LAYOUT_NAMES = ['square', 'story'] as const;
export type CardLayoutName = (typeof CARD_LAYOUT_NAMES)[number];

export interface CardLayout {
  sizePx: PixelSize;
  margin: number;
  marginTop: number;
  marginBottom: number;
  fadeHeight: number;
  curveHeight: number;
  /** Multiplies the size of the text. */
  textScale: number;
  /** The illustration's horizon, as a fraction of the height. */
  horizon: number;
}

export const CARD_LAYOUTS: Record<CardLayoutName, CardLayout> = {
  square: {
    sizePx: {width: 1080, height: 1080},
    margin: 20,
    marginTop: 18,
    marginBottom: 18,
    fadeHeight: 58,
    curveHeight: 28,
    textScale: 0.78,
    horizon: 0.42,
  },
  // Social apps draw their controls over the top and the bottom of a story.
  story: {
    sizePx: {width: 1080, height: 1920},
    margin: 26,
    marginTop: 48,
    marginBottom: 56,
    fadeHeight: 110,
    curveHeight: 48,
    textScale: 1,
    horizon: 0.43,
  },
};
