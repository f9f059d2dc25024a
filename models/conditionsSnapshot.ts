import {getMatchingCapture, isCaptureExpired} from './capture';
import {CONDITION_FIELDS, MANUAL_FIELD_BY_CONDITION} from './conditions';
import type {
  CapturedConditions,
  ConditionField,
  ConditionsStatus,
  ConditionValues,
  SessionConditions,
} from './conditions';

/** What a session shows: each typed value, or else the captured one. */
export interface ConditionsSnapshot extends ConditionValues {
  status: ConditionsStatus;
  /** The status that the snapshot would have without its typed values. */
  captureStatus: ConditionsStatus;
  manualFields: ConditionField[];
  /** Holds the tide extremes, the sources and the reasons for missing values. */
  capture: CapturedConditions | null;
}

function getStatusWithoutCapture(
  captureRequestedAt: string | null,
  now: Date,
): ConditionsStatus {
  if (captureRequestedAt === null) {
    return 'manual';
  }
  return isCaptureExpired(captureRequestedAt, now) ? 'failed' : 'pending';
}

export function getConditionsSnapshot(
  session: SessionConditions,
  now: Date,
): ConditionsSnapshot {
  const capture = getMatchingCapture(session);
  const captureStatus =
    capture?.status ?? getStatusWithoutCapture(session.captureRequestedAt, now);
  const manualFields = CONDITION_FIELDS.filter(
    field => session[MANUAL_FIELD_BY_CONDITION[field]] !== null,
  );
  return {
    status: manualFields.length > 0 ? 'manual' : captureStatus,
    captureStatus,
    manualFields,
    capture,
    tideFt: session.manualTideFt ?? capture?.tideFt ?? null,
    tideTrend: session.manualTideTrend ?? capture?.tideTrend ?? null,
    nextTideType: session.manualNextTideType ?? capture?.nextTideType ?? null,
    nextTideAt: session.manualNextTideAt ?? capture?.nextTideAt ?? null,
    windKn: session.manualWindKn ?? capture?.windKn ?? null,
    windDirDeg: session.manualWindDirDeg ?? capture?.windDirDeg ?? null,
    gustKn: session.manualGustKn ?? capture?.gustKn ?? null,
    swellFt: session.manualSwellFt ?? capture?.swellFt ?? null,
    swellPeriodS: session.manualSwellPeriodS ?? capture?.swellPeriodS ?? null,
    swellDirDeg: session.manualSwellDirDeg ?? capture?.swellDirDeg ?? null,
  };
}
