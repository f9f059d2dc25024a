import type {TFunction} from 'i18next';

import type {ConditionRanges} from '../../models/bestConditions';
import type {ValueRange} from '../../models/statistics';
import type {Formatter, Quantity} from '../generic/formatter';

/** The known parts of each source, the most important first. */
export type ConditionDescriptions = Record<'swell' | 'wind' | 'tide', string[]>;

function omitNulls(parts: (string | null)[]): string[] {
  return parts.filter(part => part !== null);
}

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

  return {
    swell: omitNulls([
      formatQuantities(ranges.swellFt, formatter.formatHeight),
      formatQuantities(ranges.swellPeriodS, formatter.formatPeriod),
      formatDirections(ranges.swellDirDeg),
    ]),
    wind: omitNulls([
      formatQuantities(ranges.windKn, formatter.formatSpeed),
      formatDirections(ranges.windDirDeg),
    ]),
    tide: omitNulls([
      formatQuantities(ranges.tideFt, formatter.formatHeight),
      ranges.tideTrend && t(`bestConditions.${ranges.tideTrend}`),
    ]),
  };
}
