import {eq} from 'drizzle-orm';
import type {BoardRecord} from '../../models/board';
import {normalizeInstant} from '../../models/localTime';
import type {MediaRecord} from '../../models/media';
import type {SurfSession} from '../../models/session';
import type {CustomSpotRecord} from '../../models/spot';
import {
  boardRecordColumns,
  mediaColumns,
  sessionColumns,
  spotRecordColumns,
} from '../../services/database/columns';
import type {Database} from '../../services/database/database';
import {boards, media, sessions, spots} from '../../services/database/schema';

const DEVICE_SPECIFIC_FIELDS = ['updatedAt', 'localPath', 'thumbnailPath'];
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT/;

export interface JournalSnapshot {
  sessions: SurfSession[];
  boards: BoardRecord[];
  spots: CustomSpotRecord[];
  media: MediaRecord[];
}

function normalizeValue(field: string, value: unknown): unknown {
  if (DEVICE_SPECIFIC_FIELDS.includes(field)) {
    return undefined;
  }
  return typeof value === 'string' && INSTANT_PATTERN.test(value)
    ? normalizeInstant(value)
    : value;
}

/** Returns everything that must be equal on all devices, sorted by id. */
export async function readJournalSnapshot({
  orm,
}: Database): Promise<JournalSnapshot> {
  const snapshot: JournalSnapshot = {
    sessions: await orm
      .select(sessionColumns)
      .from(sessions)
      .orderBy(sessions.id),
    boards: await orm
      .select(boardRecordColumns)
      .from(boards)
      .orderBy(boards.id),
    spots: await orm
      .select(spotRecordColumns)
      .from(spots)
      .where(eq(spots.builtIn, false))
      .orderBy(spots.id),
    media: await orm.select(mediaColumns).from(media).orderBy(media.id),
  };
  return JSON.parse(JSON.stringify(snapshot, normalizeValue));
}
