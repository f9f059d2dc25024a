import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CapturedConditions} from '../../../models/conditions';
import type {ConditionsSnapshot} from '../../../models/conditionsSnapshot';
import {AppText} from '../../generic/AppText';
import {IconText} from '../../generic/IconText';
import {useFormatter} from '../../generic/useFormatter';

const STATUS_ICONS = {
  needsSpot: Info,
  fetching: RefreshCw,
  offline: CloudOff,
  retrying: CloudOff,
  needsSignIn: CloudOff,
  failed: CircleAlert,
  old: Info,
};

export type LookupStatus = keyof typeof STATUS_ICONS;

export function LookupStatusText({
  status,
}: {
  status: LookupStatus;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <IconText
      aria-live="polite"
      icon={STATUS_ICONS[status]}
      text={t(`conditions.status.${status}`)}
    />
  );
}

/** Says why each value that is neither captured nor typed is missing. */
export function MissingReasons({
  conditions,
}: {
  conditions: ConditionsSnapshot;
}): ReactElement {
  const {t} = useTranslation();
  const {capture} = conditions;
  const swellReason =
    conditions.swellFt === null ? capture?.swellMissingReason : null;
  const windReason =
    conditions.windKn === null ? capture?.windMissingReason : null;
  const tideReason =
    conditions.tideFt === null ? capture?.tideMissingReason : null;
  const reasons =
    swellReason === windReason
      ? ([
          ['windAndSwell', windReason],
          ['tide', tideReason],
        ] as const)
      : ([
          ['swell', swellReason],
          ['wind', windReason],
          ['tide', tideReason],
        ] as const);
  return (
    <>
      {reasons.map(
        ([sources, reason]) =>
          reason && (
            <IconText
              key={sources}
              icon={Info}
              text={t('conditions.missingLine', {
                sources: t(`conditions.${sources}`),
                reason: t(`conditions.missingReasons.${reason}`),
              })}
            />
          ),
      )}
      {capture?.isSampleForecast && (
        <IconText icon={FlaskConical} text={t('conditions.sampleForecast')} />
      )}
    </>
  );
}

export function SourceCredits({
  capture,
}: {
  capture: CapturedConditions;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {
    stationName,
    stationDistanceKm,
    tideDatum,
    forecastModel,
    isSampleForecast,
  } = capture;
  const sentences = [
    stationName !== null &&
      stationDistanceKm !== null &&
      t('conditions.tideSource', {
        station: stationName,
        distance: formatDistance(stationDistanceKm).text,
        datum: tideDatum,
      }),
    forecastModel !== null &&
      !isSampleForecast &&
      t('conditions.forecastSource', {model: forecastModel}),
  ].filter(Boolean);
  return sentences.length === 0 ? null : (
    <AppText variant="caption" color="textMuted">
      {sentences.join(' ')}
    </AppText>
  );
}
