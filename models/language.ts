export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap(
    tag => LANGUAGES.find(language => language === tag.split('-')[0]) ?? [],
  );
  return supportedLanguages.at(0) ?? 'en';
}
