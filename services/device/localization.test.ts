import {getCountry} from 'react-native-localize';

import {localization} from './localization';

it('lists the language tags in order of preference', () => {
  expect(localization.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

it.each([
  ['US', 0],
  ['BR', 0],
  ['AU', 1],
  ['FR', 1],
  ['EG', 6],
])('starts the week in %s on weekday %d', (countryCode, expected) => {
  jest.mocked(getCountry).mockReturnValue(countryCode);
  expect(localization.getFirstWeekday()).toBe(expected);
});
