import {z} from 'zod';

import {TIDE_TRENDS, TIDE_TYPES} from './conditions';
import {
  createStartTime,
  getLocalDateTime,
  MINUTE_MS,
  resolveLocalTime,
  type StartTime,
} from './localTime';
import {EMPTY_MEDIA_DRAFT, mediaDraftSchema} from './mediaDraft';
import type {SurfSession} from './session';

// Ranges are not checked: a draft keeps what was typed, valid or not.
const typedNumberSchema = z.number().nullable();

const sessionFormValuesSchema = z.object({
  spotId: z.string().nullable(),
  startAt: z.string(),
  /** Until it is set, the start follows the duration and keeps its instant in any zone. */
  isStartChosen: z.boolean(),
  durationMin: typedNumberSchema,
  stars: typedNumberSchema,
  waveHeightFt: typedNumberSchema,
  boardId: z.string().nullable(),
  notes: z.string(),
  media: mediaDraftSchema,
  manualTideFt: typedNumberSchema,
  manualTideTrend: z.enum(TIDE_TRENDS).nullable(),
  manualNextTideType: z.enum(TIDE_TYPES).nullable(),
  manualNextTideAt: z.string().nullable(),
  manualWindKn: typedNumberSchema,
  manualWindDirDeg: typedNumberSchema,
  manualGustKn: typedNumberSchema,
  manualSwellFt: typedNumberSchema,
  manualSwellPeriodS: typedNumberSchema,
  manualSwellDirDeg: typedNumberSchema,
});

export type SessionFormValues = z.infer<typeof sessionFormValuesSchema>;

/** The whole state of Log Session, as it is stored until the form is saved or discarded. */
export const sessionDraftSchema = z.object({
  sessionId: z.string(),
  openedAt: z.string(),
  /** The session as the form first read it, against which changes are found. Null for a new one. */
  openedSession: z.custom<SurfSession>().nullable(),
  values: sessionFormValuesSchema,
});

export type SessionDraft = z.infer<typeof sessionDraftSchema>;

/** `sessionId` edits that session; `date` (YYYY-MM-DD) logs one on that day; neither logs one now. */
export interface DraftTarget {
  sessionId?: string;
  date?: string;
}

const DRAFT_KEY_PREFIX = 'session:';

/** One draft is kept per edited session, per calendar day and for "now". */
export function getSessionDraftKey(target: DraftTarget): string {
  return `${DRAFT_KEY_PREFIX}${target.sessionId ?? target.date ?? 'new'}`;
}

export function parseSessionDraftKey(key: string): DraftTarget {
  const name = key.slice(DRAFT_KEY_PREFIX.length);
  if (name === 'new') {
    return {};
  }
  return z.iso.date().safeParse(name).success
    ? {date: name}
    : {sessionId: name};
}

export function getFormValues(session: SurfSession): SessionFormValues {
  return sessionFormValuesSchema.parse({
    ...session,
    isStartChosen: true,
    media: EMPTY_MEDIA_DRAFT,
  });
}

/** Surfers log after the surf, so a session of `durationMin` ended at `openedAt`. */
export function getStartForDuration(
  openedAt: string,
  durationMin: number | null,
): string {
  return new Date(
    Date.parse(openedAt) - (durationMin ?? 0) * MINUTE_MS,
  ).toISOString();
}

/** Returns the instant at which `timeZone` has the clock reading of `startTime`. */
export function moveClockReading(
  startTime: StartTime,
  timeZone: string,
): string {
  const {date, time} = getLocalDateTime(startTime);
  const current = getLocalDateTime(
    createStartTime(new Date(startTime.startAt), timeZone),
  );
  // Resolving again would drop the seconds, or pick the other occurrence of a repeated hour.
  return current.date === date && current.time === time
    ? startTime.startAt
    : resolveLocalTime(date, time, timeZone).startAt;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
