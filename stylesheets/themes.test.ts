import {hex as getContrastRatio} from 'wcag-contrast';

import {themes} from './themes';

const MIN_TEXT_CONTRAST = 4.5;

describe.each(Object.entries(themes))('%s', (_themeId, theme) => {
  it.each(['text', 'textMuted', 'accent', 'chart', 'danger'] as const)(
    'keeps %s legible on every surface',
    color => {
      const ratios = [theme.background, theme.surface, theme.surfaceMuted].map(
        surface => getContrastRatio(theme[color], surface),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it('keeps the label of a filled button legible', () => {
    const ratios = [theme.accent, theme.danger].map(fill =>
      getContrastRatio(theme.onAccent, fill),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['text', 'textMuted'] as const)(
    'keeps %s legible on the header gradient',
    color => {
      const ratios = theme.headerGradient.map(stop =>
        getContrastRatio(theme[color], stop),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
