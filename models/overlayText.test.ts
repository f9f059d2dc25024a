import * as fc from 'fast-check';

import {
  breakIntoLines,
  getInitialTextSize,
  normalizeOverlayText,
  TEXT_SIZES,
} from './overlayText';

it('drops surplus spaces and the characters that the server refuses', () => {
  expect(normalizeOverlayText('  Dawn\n\tpatrol\0 \ud83c')).toBe('Dawn patrol');
});

it.each([
  ['Dawn patrol', ['Dawn patrol']],
  ['Best wave of the winter', ['Best wave of', 'the winter']],
  ['Wellenreiterparadies ahoi', ['Wellenreiterparadies', 'ahoi']],
])('breaks %j at spaces only', (text, expected) => {
  expect(breakIntoLines(text)).toEqual(expected);
});

it('loses no character when it breaks lines', () => {
  fc.assert(
    fc.property(fc.lorem({maxCount: 15}), text => {
      expect(breakIntoLines(text).join(' ')).toBe(text);
    }),
    {seed: 20270110},
  );
});

it('halves the initial size for a word of twice the line length', () => {
  expect(getInitialTextSize('Dawn patrol')).toBe(TEXT_SIZES.large);
  expect(getInitialTextSize('w'.repeat(30))).toBe(TEXT_SIZES.large / 2);
});
