import type {TFunction} from 'i18next';

import type {Coordinates} from '../../models/geo';
import type {Formatter} from '../generic/formatter';

const DECIMAL_COUNT = 4;

/** Returns text such as `36.9512° N · 122.0261° W`. */
export function formatCoordinates(
  t: TFunction,
  {formatNumber}: Formatter,
  {lat, lon}: Coordinates,
): string {
  const latText = formatNumber(Math.abs(lat), DECIMAL_COUNT);
  const lonText = formatNumber(Math.abs(lon), DECIMAL_COUNT);
  return `${latText}°\u00a0${t(lat < 0 ? 'compass.S' : 'compass.N')} · ${lonText}°\u00a0${t(lon < 0 ? 'compass.W' : 'compass.E')}`;
}
