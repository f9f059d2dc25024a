const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʻʼ]/g;
// Unicode defines no decomposition for these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

function isStorableCharacter(character: string): boolean {
  const isUnpairedSurrogate =
    character.length === 1 && character >= '\ud800' && character <= '\udfff';
  return character !== '\0' && !isUnpairedSurrogate;
}

/** Drops NUL characters and unpaired surrogates, which PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return Array.from(text).filter(isStorableCharacter).join('');
}

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes case and accents, for searching and matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter]);
}

/** Splits a search query into folded terms, all of which must match. */
export function getSearchTerms(query: string): string[] {
  return foldText(cleanText(query))
    .split(/\s+/)
    .filter(term => term !== '');
}
