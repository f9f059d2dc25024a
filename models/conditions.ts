export const TIDE_TRENDS = ['rising', 'falling', 'slack'] as const;
export const TIDE_TYPES = ['H', 'L'] as const;

export type TideTrend = (typeof TIDE_TRENDS)[number];
export type TideType = (typeof TIDE_TYPES)[number];
export type CaptureStatus = 'complete' | 'partial' | 'failed';
export type ConditionsStatus = CaptureStatus | 'pending' | 'manual';
export type MissingReason =
  'no_station' | 'no_sea_cell' | 'no_forecast' | 'source_error';

export interface TideExtreme {
  type: TideType;
  at: string;
  heightFt: number;
}

/** The values that can be captured or typed. Zero is a value; null is missing. */
export interface ConditionValues {
  tideFt: number | null;
  tideTrend: TideTrend | null;
  nextTideType: TideType | null;
  nextTideAt: string | null;
  windKn: number | null;
  windDirDeg: number | null;
  gustKn: number | null;
  swellFt: number | null;
  swellPeriodS: number | null;
  swellDirDeg: number | null;
}

export type ConditionField = keyof ConditionValues;

/** The typed values as a session stores them: `manualTideFt`, `manualWindKn`... */
export type ManualConditions = {
  [
    Field in ConditionField as `manual${Capitalize<Field>}`
  ]: ConditionValues[Field];
};

/** The response of GET /conditions. */
export interface ConditionsReport extends ConditionValues {
  status: CaptureStatus;
  source: string;
  tideExtremes: TideExtreme[];
  stationId: string | null;
  stationName: string | null;
  stationDistanceKm: number | null;
  tideDatum: string | null;
  forecastModel: string | null;
  isSampleForecast: boolean;
  tideMissingReason: MissingReason | null;
  windMissingReason: MissingReason | null;
  swellMissingReason: MissingReason | null;
}

/** A report, with the spot and the start time that it is for. */
export interface CapturedConditions extends ConditionsReport {
  spotId: string;
  startAt: string;
  fetchedAt: string;
}

/** The fields of a session from which its snapshot is derived. */
export interface SessionConditions extends ManualConditions {
  spotId: string;
  startAt: string;
  captureRequestedAt: string | null;
  capturedConditions: CapturedConditions | null;
}

export const MANUAL_FIELD_BY_CONDITION = {
  tideFt: 'manualTideFt',
  tideTrend: 'manualTideTrend',
  nextTideType: 'manualNextTideType',
  nextTideAt: 'manualNextTideAt',
  windKn: 'manualWindKn',
  windDirDeg: 'manualWindDirDeg',
  gustKn: 'manualGustKn',
  swellFt: 'manualSwellFt',
  swellPeriodS: 'manualSwellPeriodS',
  swellDirDeg: 'manualSwellDirDeg',
} as const satisfies Record<ConditionField, keyof ManualConditions>;

export const CONDITION_FIELDS = Object.keys(
  MANUAL_FIELD_BY_CONDITION,
) as ConditionField[];

export const NO_MANUAL_CONDITIONS: ManualConditions = {
  manualTideFt: null,
  manualTideTrend: null,
  manualNextTideType: null,
  manualNextTideAt: null,
  manualWindKn: null,
  manualWindDirDeg: null,
  manualGustKn: null,
  manualSwellFt: null,
  manualSwellPeriodS: null,
  manualSwellDirDeg: null,
};
