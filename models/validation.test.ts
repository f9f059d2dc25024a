import {convertToFeet} from './units';
import {
  boardValuesSchema,
  emailSchema,
  getWaveHeightRange,
  passwordSchema,
  sessionValuesSchema,
  spotValuesSchema,
} from './validation';

const {durationMin, notes, stars, waveHeightFt} = sessionValuesSchema.shape;
const {lengthIn, name: boardName} = boardValuesSchema.shape;
const {name: spotName} = spotValuesSchema.shape;

it('offers a range in meters whose maximum is valid', () => {
  const range = getWaveHeightRange('m');

  expect(range).toEqual({min: 0, max: 18.2, step: 0.1});
  expect(waveHeightFt.safeParse(convertToFeet(range.max, 'm')).success).toBe(
    true,
  );
});

it.each([
  ['missing stars', stars, null, 'required'],
  ['half a star', stars, 2.5, 'out_of_range'],
  ['5,001 characters of notes', notes, 'a'.repeat(5001), 'too_long'],
  ['6 stars', stars, 6, 'out_of_range'],
  ['0 minutes', durationMin, 0, 'out_of_range'],
  ['601 minutes', durationMin, 601, 'out_of_range'],
  ['a wave of 60.5 ft', waveHeightFt, 60.5, 'out_of_range'],
  ['a board of 47 in', lengthIn, 47, 'out_of_range'],
  ['a board of 145 in', lengthIn, 145, 'out_of_range'],
  ['a 41-character board name', boardName, 'a'.repeat(41), 'too_long'],
  ['a 61-character spot name', spotName, 'a'.repeat(61), 'too_long'],
  ['a blank name', spotName, ' \0 ', 'required'],
  ['an address without a domain', emailSchema, 'kai@example', 'invalid_email'],
  ['a 7-character password', passwordSchema, '1234567', 'password_length'],
  [
    'a 129-character password',
    passwordSchema,
    'a'.repeat(129),
    'password_length',
  ],
])('refuses %s', (_case, schema, value, expectedCode) => {
  expect(schema.safeParse(value).error?.issues[0].message).toBe(expectedCode);
});

it('counts an emoji as one character', () => {
  expect(notes.safeParse('🌊'.repeat(5000)).success).toBe(true);
});

it('normalizes the case and the surrounding spaces of an address', () => {
  expect(emailSchema.parse(' Kai@Example.com ')).toBe('kai@example.com');
});
