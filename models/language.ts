export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

const REGION_PATTERN = /-([A-Z]{2}|\d{3})\b/;

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(
    tag => LANGUAGES.find(language => language === tag.split('-')[0]) ?? [],
  );
  return supportedLanguages.at(0) ?? FALLBACK_LANGUAGE;
}

/**
 * Returns the tag of `selectLanguage`'s choice. Without a supported language
 * it keeps the first tag's region, so nl-NL becomes en-NL.
 */
export function selectLocale(languageTags: readonly string[]): string {
  const language = selectLanguage(languageTags);
  const region = languageTags.at(0)?.match(REGION_PATTERN)?.[1];
  return (
    languageTags.find(tag => tag.split('-')[0] === language) ??
    (region === undefined ? language : `${language}-${region}`)
  );
}
