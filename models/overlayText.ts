import {cleanText, countCharacters} from './text';

export const MAX_OVERLAY_TEXT_LENGTH = 80;
const MAX_LINE_LENGTH = 15;

/** Font sizes in fractions of the frame's short edge. */
export const TEXT_SIZES = {small: 0.055, medium: 0.08, large: 0.11} as const;
export type TextSizeName = keyof typeof TEXT_SIZES;

export function normalizeOverlayText(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ').trim();
}

/**
 * Breaks `text` at spaces by character count. Wrapping by measured width could
 * break the preview and the saved image at different words.
 */
export function breakIntoLines(text: string): string[] {
  const [firstWord, ...otherWords] = text.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (countCharacters(extendedLine) <= MAX_LINE_LENGTH) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Returns the large size, reduced in proportion for a word that is longer than a line. */
export function getInitialTextSize(text: string): number {
  const maxLineLength = Math.max(...breakIntoLines(text).map(countCharacters));
  return TEXT_SIZES.large * Math.min(1, MAX_LINE_LENGTH / maxLineLength);
}
