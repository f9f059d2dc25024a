import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usePreferences} from './AccountContext';
import {useDeviceServices} from './DeviceServicesContext';
import {createFormatter, type Formatter} from './formatter';

export function useFormatter(): Formatter {
  const {t, i18n} = useTranslation();
  const {heightUnit, windUnit} = usePreferences();
  const {localization} = useDeviceServices();
  return useMemo(
    () =>
      createFormatter({
        t,
        locale: i18n.language,
        heightUnit,
        windUnit,
        uses24HourClock: localization.uses24HourClock(),
        usesMetricSystem: localization.usesMetricSystem(),
      }),
    [t, i18n.language, heightUnit, windUnit, localization],
  );
}
