import {useTranslation} from 'react-i18next';

import {getLocalDateTime} from '../../models/localTime';
import type {SessionDetail} from '../../services/database/sessionList';
import {getSeaPalette, type SeaPalette} from '../../stylesheets/seaPalettes';
import {joinDetails} from '../generic/formatter';
import type {IconComponent} from '../generic/icons';
import type {TideCurveSource} from '../generic/tideCurveLayout';
import {useFormatter} from '../generic/useFormatter';
import {
  TREND_ICONS,
  useConditionSummaries,
} from '../session/conditions/useConditionSummaries';

const MAX_FIGURE_COUNT = 3;

export interface CardFigure {
  label: string;
  value: string;
  icon?: IconComponent;
}

/** Everything that a card can show. It has no field for coordinates or a station. */
export interface CardContent {
  title: string;
  date: string;
  stars: number;
  figures: CardFigure[];
  footnote: string | null;
  tide: TideCurveSource;
  palette: SeaPalette;
}

export function useCardContent(
  {session, spot, conditions}: SessionDetail,
  isSpotSecret: boolean,
): CardContent {
  const {t} = useTranslation();
  const {formatDate, formatTime, formatHeight, formatDuration} = useFormatter();
  const {swell, wind, tide} = useConditionSummaries(conditions);
  const {startAt, durationMin, waveHeightFt} = session;
  const {date, hour} = getLocalDateTime(session);

  const figures: CardFigure[] = [
    waveHeightFt === null
      ? {label: t('conditions.swell'), value: swell.figure?.text ?? ''}
      : {label: t('share.waves'), value: formatHeight(waveHeightFt).text},
    {label: t('conditions.wind'), value: wind.line},
    {
      label: t('conditions.tide'),
      value: tide.figure?.text ?? tide.detail,
      icon: conditions.tideTrend
        ? TREND_ICONS[conditions.tideTrend]
        : undefined,
    },
    {
      label: t('share.duration'),
      value: durationMin === null ? '' : formatDuration(durationMin),
    },
  ];

  return {
    title: isSpotSecret || spot === null ? t('share.secretSpot') : spot.name,
    date: joinDetails([formatDate(date, 'full'), formatTime(session)]),
    stars: session.stars,
    figures: figures
      .filter(figure => figure.value !== '')
      .slice(0, MAX_FIGURE_COUNT),
    footnote: conditions.capture?.isSampleForecast
      ? t('conditions.sample')
      : null,
    tide: {
      extremes: conditions.capture?.tideExtremes ?? [],
      startAt,
      durationMin,
    },
    palette: getSeaPalette(hour),
  };
}
