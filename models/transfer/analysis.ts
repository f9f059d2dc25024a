// What can be known about a file before the surfer has answered anything.
import type {Board} from '../board';
import type {Spot} from '../spot';
import {detectDateOrder, type DateOrder, type DateOrderEvidence} from './dates';
import {MEASURE_FIELDS, normalizeCell, type MeasureField} from './fields';
import {detectUnit, type UnitPreferences} from './measures';
import type {Unit} from './quantities';
import {getHeader, type ImportSource, type SourceRow} from './sourceRows';
import {matchSpots, type SpotGroup} from './spotMatching';

export interface JournalSession {
  id: string;
  spotId: string;
  startAt: string;
  stars: number;
  /** Of the row that it was imported from on this device. */
  fingerprint: string | null;
}

/** What an import is compared with. */
export interface JournalIndex {
  spots: Spot[];
  boards: Board[];
  sessions: JournalSession[];
}

export type ColumnUnits = Partial<Record<MeasureField, Unit>>;

export interface ImportAnswers {
  dateOrder: DateOrder | null;
  /** For the rows without a rating. */
  stars: number | null;
  /** By `SpotGroup.key`. */
  spots: ReadonlyMap<string, Spot>;
  /** Overrides the detected units. */
  units: ColumnUnits;
}

export const NO_ANSWERS: ImportAnswers = {
  dateOrder: null,
  stars: null,
  spots: new Map(),
  units: {},
};

export interface ImportAnalysis {
  source: ImportSource;
  /** The rows that were not recognized as sessions of the journal. */
  rows: SourceRow[];
  recognizedSessionIds: ReadonlySet<string>;
  dates: DateOrderEvidence;
  units: ColumnUnits;
  spotGroups: SpotGroup[];
  unratedRowCount: number;
}

/**
 * Identifies a row whatever was answered for it or edited since. Null for a row
 * without a spot: another file can have the same cells for another spot.
 */
export function getFingerprint({texts, data}: SourceRow): string | null {
  if (texts.spot === '') {
    return null;
  }
  return (
    data?.id ??
    normalizeCell([texts.date, texts.time, texts.spot, texts.stars].join('|'))
  );
}

/**
 * Returns a function that gives each session once, so that two equal rows need
 * two sessions to both count as imported.
 */
export function createSessionMatcher(
  sessions: readonly JournalSession[],
  getKeys: (session: JournalSession) => (string | null)[],
): (key: string | null) => string | undefined {
  const idsByKey = new Map<string | null, string[]>();
  for (const session of sessions) {
    for (const key of getKeys(session)) {
      const ids = idsByKey.get(key) ?? [];
      ids.push(session.id);
      idsByKey.set(key, ids);
    }
  }
  return key => (key === null ? undefined : idsByKey.get(key)?.pop());
}

export function analyzeImport(
  source: ImportSource,
  sourceRows: readonly SourceRow[],
  journal: JournalIndex,
  preferences: UnitPreferences,
): ImportAnalysis {
  const takeSessionId = createSessionMatcher(journal.sessions, session => [
    session.id,
    session.fingerprint,
  ]);
  const recognizedSessionIds = new Set<string>();
  const rows = sourceRows.filter(row => {
    const id = takeSessionId(getFingerprint(row));
    if (id === undefined || recognizedSessionIds.has(id)) {
      return true;
    }
    recognizedSessionIds.add(id);
    return false;
  });
  const unitEntries = MEASURE_FIELDS.map(field => [
    field,
    detectUnit(
      field,
      getHeader(source, field),
      sourceRows.map(row => row.texts[field]),
      preferences,
    ),
  ]);
  // A row without a date, such as a total, is rejected whatever the answers.
  const datedRows = rows.filter(row => row.texts.date !== '');
  return {
    source,
    rows,
    recognizedSessionIds,
    dates: detectDateOrder(sourceRows.map(row => row.texts.date)),
    units: Object.fromEntries(unitEntries),
    spotGroups: matchSpots(datedRows, journal.spots),
    unratedRowCount: datedRows.filter(row => row.texts.stars === '').length,
  };
}

export function getGroupSpot(
  {key, candidates}: SpotGroup,
  answers: ImportAnswers,
): Spot | undefined {
  return (
    answers.spots.get(key) ??
    (candidates.length === 1 ? candidates[0] : undefined)
  );
}

/** Returns the custom spots that the rows are at, stored or not. */
export function listImportSpots(
  analysis: ImportAnalysis,
  answers: ImportAnswers,
): Spot[] {
  return analysis.spotGroups
    .flatMap(group => getGroupSpot(group, answers) ?? [])
    .filter(spot => !spot.builtIn);
}

export function hasQuestions(analysis: ImportAnalysis): boolean {
  return (
    (analysis.dates.order === null && analysis.rows.length > 0) ||
    analysis.unratedRowCount > 0 ||
    analysis.spotGroups.some(group => group.candidates.length !== 1)
  );
}
