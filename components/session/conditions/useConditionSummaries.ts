import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';

import type {ConditionValues, TideTrend} from '../../../models/conditions';
import type {Quantity} from '../../generic/formatter';
import type {IconComponent} from '../../generic/icons';
import {useFormatter} from '../../generic/useFormatter';

export const CONDITION_SOURCES = ['swell', 'wind', 'tide'] as const;
export type ConditionSource = (typeof CONDITION_SOURCES)[number];

export const TREND_ICONS: Record<TideTrend, IconComponent> = {
  rising: TrendingUp,
  falling: TrendingDown,
  slack: MoveRight,
};

export interface ConditionSummary {
  figure: Quantity | null;
  /** The values below the figure, such as "14 s WNW"; empty without any. */
  detail: string;
  /** The short form for cards, such as "5.2 ft 14 s WNW"; empty without values. */
  line: string;
}

function formatOptional<Value, Result>(
  value: Value | null,
  format: (value: Value) => Result,
): Result | null {
  return value === null ? null : format(value);
}

function joinParts(
  parts: (string | null | undefined)[],
  separator = ' ',
): string {
  return parts.filter(Boolean).join(separator);
}

export function useConditionSummaries(
  values: ConditionValues,
): Record<ConditionSource, ConditionSummary> {
  const {t} = useTranslation();
  const {formatHeight, formatSpeed, formatPeriod, formatDirection} =
    useFormatter();

  const swellHeight = formatOptional(values.swellFt, formatHeight);
  const swellDetail = joinParts([
    formatOptional(values.swellPeriodS, formatPeriod)?.text,
    formatOptional(values.swellDirDeg, formatDirection),
  ]);
  const windSpeed = formatOptional(values.windKn, formatSpeed);
  const windDirection = formatOptional(values.windDirDeg, formatDirection);
  const gusts = formatOptional(values.gustKn, gustKn =>
    t('conditions.gusts', {speed: formatSpeed(gustKn).value}),
  );
  const tideHeight = formatOptional(values.tideFt, formatHeight);
  const tideTrend = formatOptional(values.tideTrend, trend =>
    t(`conditions.trends.${trend}`),
  );

  return {
    swell: {
      figure: swellHeight,
      detail: swellDetail,
      line: joinParts([swellHeight?.text, swellDetail]),
    },
    wind: {
      figure: windSpeed,
      detail: joinParts([windDirection, gusts], ', '),
      line: joinParts([windSpeed?.text, windDirection]),
    },
    tide: {
      figure: tideHeight,
      detail: tideTrend ?? '',
      line: joinParts([tideHeight?.text, tideTrend], ' · '),
    },
  };
}
