import type {TFunction} from 'i18next';

import type {ConditionRanges} from '../../models/bestConditions';
import type {ValueRange} from '../../models/statistics';
import type {Formatter, Quantity} from '../generic/formatter';

/** A member is null when none of its ranges is known. */
export type ConditionDescriptions = Record<
  'swell' | 'wind' | 'tide',
  string | null
>;

export function describeConditionRanges(
  ranges: ConditionRanges,
  formatter: Formatter,
  t: TFunction,
): ConditionDescriptions {
  function formatQuantities(
    range: ValueRange | null,
    format: (value: number) => Quantity,
  ): string | null {
    if (range === null) {
      return null;
    }
    const [low, high] = [format(range.low), format(range.high)];
    if (low.value === high.value) {
      return high.text;
    }
    // A dash beside a minus sign is hard to read.
    return t(range.low < 0 ? 'insights.signedRange' : 'insights.range', {
      low: low.value,
      high: high.text,
    });
  }

  function formatDirections(range: ValueRange | null): string | null {
    if (range === null) {
      return null;
    }
    const [low, high] = [range.low, range.high].map(formatter.formatDirection);
    return low === high ? low : t('insights.range', {low, high});
  }

  function joinParts(
    source: keyof ConditionDescriptions,
    parts: (string | null)[],
  ): string | null {
    const details = parts.filter(part => part !== null).join(', ');
    return details === '' ? null : t(`bestConditions.${source}`, {details});
  }

  return {
    swell: joinParts('swell', [
      formatQuantities(ranges.swellFt, formatter.formatHeight),
      formatQuantities(ranges.swellPeriodS, formatter.formatPeriod),
      formatDirections(ranges.swellDirDeg),
    ]),
    wind: joinParts('wind', [
      formatQuantities(ranges.windKn, formatter.formatSpeed),
      formatDirections(ranges.windDirDeg),
    ]),
    tide: joinParts('tide', [
      formatQuantities(ranges.tideFt, formatter.formatHeight),
      ranges.tideTrend && t(`bestConditions.${ranges.tideTrend}`),
    ]),
  };
}
