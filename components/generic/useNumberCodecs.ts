import {
  convertFromFeet,
  convertFromKnots,
  parseDecimal,
  parseHeight,
  parseSpeed,
} from '../../models/units';
import {usePreferences} from './AccountContext';
import {useFormatter} from './useFormatter';
import type {NumberCodec} from './useNumberText';

/** Converts between typed text in the surfer's units and stored numbers. */
export function useNumberCodecs(): Record<
  'height' | 'speed' | 'plain',
  NumberCodec
> {
  const {heightUnit, windUnit} = usePreferences();
  const {formatInputNumber} = useFormatter();
  return {
    height: {
      parse: text => parseHeight(text, heightUnit),
      format: heightFt =>
        formatInputNumber(convertFromFeet(heightFt, heightUnit)),
    },
    speed: {
      parse: text => parseSpeed(text, windUnit),
      format: speedKn => formatInputNumber(convertFromKnots(speedKn, windUnit)),
    },
    plain: {parse: parseDecimal, format: formatInputNumber},
  };
}
