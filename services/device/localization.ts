import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type {Localization} from './types';

// Unicode CLDR week data: neither react-native-localize nor Hermes provides it.
const SUNDAY_COUNTRY_CODES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_COUNTRY_CODES =
  'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
  usesMetricSystem,
  getFirstWeekday() {
    const countryCode = getCountry();
    if (SUNDAY_COUNTRY_CODES.includes(countryCode)) {
      return 0;
    }
    return SATURDAY_COUNTRY_CODES.includes(countryCode) ? 6 : 1;
  },
};
