import {MANUAL_FIELD_BY_CONDITION, NO_MANUAL_CONDITIONS} from './conditions';
import type {ManualConditions, SessionConditions} from './conditions';
import {createFieldRegisters, mergeRegisters} from './merge';
import type {Registers, SyncedRecord} from './merge';
import {mergeNotes} from './notes';
import type {NotesRegister} from './notes';

/** The fields that the surfer edits, in stored units. */
export interface SessionValues extends ManualConditions {
  spotId: string;
  startAt: string;
  durationMin: number | null;
  stars: number;
  waveHeightFt: number | null;
  boardId: string | null;
  notes: string;
}

export interface SurfSession
  extends SessionValues, SessionConditions, NotesRegister, SyncedRecord {
  utcOffsetMin: number;
}

export const OPTIONAL_SESSION_DEFAULTS: Omit<
  SessionValues,
  'spotId' | 'startAt' | 'stars'
> = {
  durationMin: null,
  waveHeightFt: null,
  boardId: null,
  notes: '',
  ...NO_MANUAL_CONDITIONS,
};

export const SESSION_REGISTERS: Registers<SurfSession> = {
  startAt: ['startAt', 'utcOffsetMin'],
  ...createFieldRegisters([
    'spotId',
    'durationMin',
    'stars',
    'waveHeightFt',
    'boardId',
    'captureRequestedAt',
    'capturedConditions',
    ...Object.values(MANUAL_FIELD_BY_CONDITION),
  ]),
};

export function mergeSessions(
  stored: SurfSession,
  incoming: SurfSession,
): SurfSession {
  return {
    ...mergeRegisters(SESSION_REGISTERS, stored, incoming),
    ...mergeNotes(stored, incoming),
  };
}
