import {getMatchingCapture, isWithinCaptureWindow} from './capture';
import type {CapturedConditions} from './conditions';
import {getUtcOffsetMin} from './localTime';
import {createSyncedRecord, getChangedValues, writeRegisters} from './merge';
import {EMPTY_NOTES, writeNotes} from './notes';
import {OPTIONAL_SESSION_DEFAULTS, SESSION_REGISTERS} from './session';
import type {SessionValues, SurfSession} from './session';
import type {WriteContext} from './timestamps';
import {createSessionSchema} from './validation';

export interface SessionEdit extends Partial<SessionValues> {
  /** The form's preview. It is stored only if it is for the saved spot and start. */
  capturedConditions?: CapturedConditions | null;
}

export interface NewSession extends SessionEdit {
  spotId: string;
  startAt: string;
  stars: number;
  id?: string;
  /** Defaults to the offset of the spot's time zone at `startAt`. */
  utcOffsetMin?: number;
}

type CaptureFields = Pick<
  SurfSession,
  'captureRequestedAt' | 'capturedConditions'
>;

function planCapture(
  {spotId, startAt}: Pick<SessionValues, 'spotId' | 'startAt'>,
  preview: CapturedConditions | null,
  isEligible: boolean,
  now: Date,
): CaptureFields {
  const capture = getMatchingCapture({
    spotId,
    startAt,
    capturedConditions: preview,
  });
  return {
    capturedConditions: capture,
    captureRequestedAt:
      capture?.fetchedAt ?? (isEligible ? now.toISOString() : null),
  };
}

/** Returns a function that validates a new session and builds its record. */
export function createSessionBuilder(
  context: WriteContext,
): (id: string, input: NewSession, timeZone: string) => SurfSession {
  const schema = createSessionSchema(() => context.now);
  return (id, input, timeZone) => {
    const definedEntries = Object.entries(input).filter(
      ([, value]) => value !== undefined,
    );
    const values = schema.parse({
      ...OPTIONAL_SESSION_DEFAULTS,
      ...Object.fromEntries(definedEntries),
    });
    const startAt = new Date(values.startAt);
    const isEligible = isWithinCaptureWindow(startAt, context.now);
    return {
      ...createSyncedRecord(SESSION_REGISTERS, id, context),
      ...values,
      ...(values.notes === ''
        ? EMPTY_NOTES
        : writeNotes(EMPTY_NOTES, values.notes, [], context)),
      ...planCapture(
        values,
        input.capturedConditions ?? null,
        isEligible,
        context.now,
      ),
      utcOffsetMin: input.utcOffsetMin ?? getUtcOffsetMin(timeZone, startAt),
    };
  };
}

/** Returns the changes that follow from a new spot or start time. */
function getDependentChanges(
  stored: SurfSession,
  changes: Partial<SessionValues>,
  preview: CapturedConditions | null,
  timeZone: string | null,
  now: Date,
): Partial<SurfSession> {
  const edited = {...stored, ...changes};
  const startAt = new Date(edited.startAt);
  const isEligible =
    isWithinCaptureWindow(startAt, now) || getMatchingCapture(stored) !== null;
  return getChangedValues(stored, {
    ...planCapture(
      edited,
      preview ?? stored.capturedConditions,
      isEligible,
      now,
    ),
    utcOffsetMin:
      timeZone === null ? undefined : getUtcOffsetMin(timeZone, startAt),
  });
}

/**
 * Applies to `stored` the fields of `edit` that differ from `opened`, the
 * session as the form first read it, so that what was pulled meanwhile stays.
 * Returns `stored` itself if none differs. `timeZone` is that of the edited
 * session's spot, or null if that spot has not been pulled yet.
 */
export function editSession(
  {stored, opened}: {stored: SurfSession; opened: SurfSession},
  {capturedConditions: preview = null, ...values}: SessionEdit,
  timeZone: string | null,
  context: WriteContext,
): SurfSession {
  const validValues = createSessionSchema(() => context.now)
    .partial()
    .parse(getChangedValues<SessionValues>(opened, values));
  // Validation normalizes values, which can make them equal again.
  const changes = getChangedValues<SessionValues>(opened, validValues);
  if (Object.keys(changes).length === 0) {
    return stored;
  }
  const dependentChanges =
    'spotId' in changes || 'startAt' in changes
      ? getDependentChanges(stored, changes, preview, timeZone, context.now)
      : {};
  const notesChanges =
    changes.notes === undefined
      ? {}
      : writeNotes(
          stored,
          changes.notes,
          opened.noteVersions.slice(-1),
          context,
        );
  return writeRegisters(
    SESSION_REGISTERS,
    stored,
    {...changes, ...dependentChanges, ...notesChanges},
    context,
  );
}
