import {v4 as createUuid} from 'uuid';
import type {
  CapturedConditions,
  ConditionsReport,
} from '../../models/conditions';
import type {Media} from '../../models/media';
import type {SurfSession} from '../../models/session';
import type {NewSession} from '../../models/sessionEdit';
import type {Queryable} from '../../services/database/database';
import {media} from '../../services/database/schema';
import {getSession} from '../../services/database/sessionList';
import type {SessionDetail} from '../../services/database/sessionList';
import {createSession} from '../../services/database/sessions';

export const STEAMER_LANE = 'us-steamer-lane';
export const PLEASURE_POINT = 'us-pleasure-point';
export const ULUWATU = 'id-uluwatu';

export const COMPLETE_REPORT: ConditionsReport = {
  status: 'complete',
  source: 'backend',
  tideFt: 3.2,
  tideTrend: 'rising',
  nextTideType: 'H',
  nextTideAt: '2025-01-05T14:10:00Z',
  windKn: 11,
  windDirDeg: 270,
  gustKn: 16,
  swellFt: 4.5,
  swellPeriodS: 12,
  swellDirDeg: 285,
  tideExtremes: [
    {type: 'L', at: '2025-01-05T08:00:00Z', heightFt: 0.4},
    {type: 'H', at: '2025-01-05T14:10:00Z', heightFt: 5.1},
  ],
  stationId: 'st-114',
  stationName: 'Santa Cruz',
  stationDistanceKm: 0.9,
  tideDatum: 'MLLW',
  forecastModel: 'GFS-Wave',
  isSampleForecast: false,
  tideMissingReason: null,
  windMissingReason: null,
  swellMissingReason: null,
};

export function createCapture(
  {spotId, startAt}: Pick<SurfSession, 'spotId' | 'startAt'>,
  overrides: Partial<CapturedConditions> = {},
): CapturedConditions {
  return {
    ...COMPLETE_REPORT,
    spotId,
    startAt,
    fetchedAt: startAt,
    ...overrides,
  };
}

/** Like `getSession`, but throws if the session is missing. */
export async function readSession(
  database: Queryable,
  id: string,
): Promise<SessionDetail> {
  const detail = await getSession(database, id);
  if (!detail) {
    throw new Error(`session ${id} does not exist`);
  }
  return detail;
}

/** Saves a four-star session at Steamer Lane that starts now, unless overridden. */
export async function logSession(
  database: Queryable,
  overrides: Partial<NewSession> = {},
): Promise<SurfSession> {
  const id = await createSession(database, {
    spotId: STEAMER_LANE,
    startAt: database.getNow().toISOString(),
    stars: 4,
    ...overrides,
  });
  return (await readSession(database, id)).session;
}

/** Inserts the row of an uploaded photo, without a file. */
export async function insertPhotoRow(
  database: Queryable,
  sessionId: string,
  overrides: Partial<Media> = {},
): Promise<Media> {
  const id = createUuid();
  const photo: Media = {
    id,
    sessionId,
    kind: 'photo',
    width: 400,
    height: 300,
    durationS: null,
    editedFromId: null,
    photoEdit: null,
    createdAt: database.getNow().toISOString(),
    localPath: `media/${id}.jpg`,
    thumbnailPath: null,
    uploadState: 'done',
    ...overrides,
  };
  await database.orm.insert(media).values(photo);
  return photo;
}
