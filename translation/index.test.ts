import {createTranslator} from '.';

it('uses the first supported language of the phone', () => {
  const {t} = createTranslator(['nl-NL', 'pt-PT', 'en-US']);
  expect(t('tabs.journal')).toBe('Diário');
});

it.each([
  [['nl-NL'], 'en-NL'],
  [['zh-Hant-TW'], 'en-TW'],
  [['ja'], 'en'],
  [[], 'en'],
])('falls back from %j to English as %s', (languageTags, expectedLocale) => {
  const {t, language} = createTranslator(languageTags);
  expect([language, t('tabs.map')]).toEqual([expectedLocale, 'Map']);
});

it.each([
  ['de-DE', 1, '1 Session'],
  ['de-DE', 1200, '1.200 Sessions'],
  ['es-ES', 0, '0 sesiones'],
  ['es-MX', 12_000, '12,000 sesiones'],
  ['fr-FR', 0, '0 session'],
  ['it-IT', 1_000_000, '1.000.000 di sessioni'],
])('counts in %s: %i as %s', (languageTag, count, expected) => {
  const {t} = createTranslator([languageTag]);
  expect(t('common.sessions', {count})).toBe(expected);
});
