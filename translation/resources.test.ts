import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {LANGUAGES, type Language} from '../models/language';
import {resources} from './resources';

const PROJECT_ROOT = path.join(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
/** Matches 'section.key' and `section.${expression}`. */
const KEY_LITERAL_PATTERN =
  /(?<=['"`])\w+\.(?:[\w.]|\$\{.*?\}(?=[\w.`]))+(?=['"`])/g;

function flattenTexts(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getTexts(language: Language): Map<string, string> {
  return new Map(flattenTexts(resources[language].translation));
}

const ENGLISH_TEXTS = getTexts('en');

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listExpectedKeys(language: Language): string[] {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...ENGLISH_TEXTS.keys()].flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map(
          category => `${removePluralSuffix(key)}_${category}`,
        )
      : key,
  );
  return [...new Set(keys)];
}

/** A plural form that English lacks corresponds to its `_other`. */
function getEnglishText(key: string): string | undefined {
  return (
    ENGLISH_TEXTS.get(key) ??
    ENGLISH_TEXTS.get(`${removePluralSuffix(key)}_other`)
  );
}

function listPlaceholders(text = ''): string {
  return [...(text.match(PLACEHOLDER_PATTERN) ?? [])].sort().join(' ');
}

/** An expression in a template literal matches any one key segment. */
function listSourceKeyPatterns(): RegExp[] {
  return globSync('components/**/*.{ts,tsx}', {cwd: PROJECT_ROOT})
    .filter(file => !file.includes('.test.'))
    .map(file => readFileSync(path.join(PROJECT_ROOT, file), 'utf8'))
    .flatMap(source => source.match(KEY_LITERAL_PATTERN) ?? [])
    .map(literal =>
      literal.replace(/\$\{.*?\}(?=[\w.]|$)/g, '\\w+').replaceAll('.', '\\.'),
    )
    .map(pattern => new RegExp(`^${pattern}$`));
}

describe.each(LANGUAGES)('language %s', language => {
  const texts = getTexts(language);

  it('has the English keys, with the plural forms of its CLDR rules', () => {
    expect([...texts.keys()].sort()).toEqual(listExpectedKeys(language).sort());
  });

  it('has the English placeholders and their formats in every text', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(text) !== listPlaceholders(getEnglishText(key)),
    );
    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it('has no English key that the components do not use', () => {
  const patterns = listSourceKeyPatterns();
  const unusedKeys = [...ENGLISH_TEXTS.keys()]
    .map(removePluralSuffix)
    .filter(key => !patterns.some(pattern => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
