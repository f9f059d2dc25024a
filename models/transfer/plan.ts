import type {Board} from '../board';
import type {StartTime} from '../localTime';
import type {NewSession} from '../sessionEdit';
import type {Spot} from '../spot';
import {EARLIEST_START_AT, isStartInFuture} from '../validation';
import {createSessionMatcher, getFingerprint, getGroupSpot} from './analysis';
import type {ImportAnalysis, ImportAnswers, JournalIndex} from './analysis';
import {createBoardMatcher} from './boardMatching';
import {buildRowSession} from './rowSession';
import {parseRow, type Interpretation, type Rejection} from './rowValues';
import type {SourceRow} from './sourceRows';

export interface PlannedSession {
  /** Its `spotId` and `boardId` can name a new spot or board of the plan. */
  values: NewSession & StartTime;
  fingerprint: string | null;
  /** Set for an exported session whose lookup had not succeeded yet. */
  captureRequestedAt: string | null;
}

export interface RejectedRow extends Rejection {
  row: SourceRow;
}

/** One example of a kind of interpretation, with the count of its rows. */
export interface InterpretationGroup extends Interpretation {
  rowCount: number;
}

/** Each row of the file is a session, a duplicate or rejected. */
export interface ImportPlan {
  sessions: PlannedSession[];
  duplicateCount: number;
  rejectedRows: RejectedRow[];
  /** Both by provisional id. */
  newSpots: Map<string, Spot>;
  newBoards: Map<string, Board>;
  interpretations: Map<string, InterpretationGroup>;
}

export interface ImportPlanner {
  plan: ImportPlan;
  /** Call it once for each of the analysis's rows. */
  addRow(row: SourceRow): void;
}

function getSessionKey({spotId, startAt, stars}: NewSession): string {
  return `${spotId}|${startAt}|${stars}`;
}

function countInterpretation(plan: ImportPlan, example: Interpretation): void {
  const {field, kind, value} = example;
  const key = [field, kind, kind === 'bodyHeight' ? value : ''].join();
  const group = plan.interpretations.get(key) ?? {...example, rowCount: 0};
  group.rowCount += 1;
  plan.interpretations.set(key, group);
}

export function createImportPlanner(
  analysis: ImportAnalysis,
  answers: ImportAnswers,
  journal: JournalIndex,
  now: Date,
): ImportPlanner {
  const dateOrder = analysis.dates.order ?? answers.dateOrder;
  const units = {...analysis.units, ...answers.units};
  const spotsByKey = new Map(
    analysis.spotGroups.map(group => [group.key, getGroupSpot(group, answers)]),
  );
  const storedIds = new Set(
    [...journal.spots, ...journal.boards].map(record => record.id),
  );
  const matchBoard = createBoardMatcher(journal.boards);
  const takeSessionId = createSessionMatcher(
    journal.sessions.filter(({id}) => !analysis.recognizedSessionIds.has(id)),
    session => [getSessionKey(session)],
  );
  const plan: ImportPlan = {
    sessions: [],
    duplicateCount: analysis.recognizedSessionIds.size,
    rejectedRows: [],
    newSpots: new Map(),
    newBoards: new Map(),
    interpretations: new Map(),
  };

  function addSession(
    row: SourceRow,
    values: PlannedSession['values'],
    spot: Spot,
  ): void {
    const board = matchBoard(row);
    if (board && !storedIds.has(board.id)) {
      plan.newBoards.set(board.id, board);
    }
    if (!storedIds.has(spot.id)) {
      plan.newSpots.set(spot.id, spot);
    }
    plan.sessions.push({
      values: {...values, boardId: board?.id},
      fingerprint: getFingerprint(row),
      captureRequestedAt:
        row.data?.capture === null ? row.data.captureRequestedAt : null,
    });
  }

  function planRow(row: SourceRow): Rejection | null {
    if (dateOrder === null) {
      throw new RangeError('answers.dateOrder is required for this file');
    }
    const values = parseRow(row, analysis.source, dateOrder, units);
    if ('reason' in values) {
      return values;
    }
    const spot = spotsByKey.get(row.spotKey);
    const stars = values.measures.stars ?? answers.stars;
    if (!spot) {
      const reason = row.spotKey === '' ? 'missing' : 'unmatched_spot';
      return {reason, field: 'spot'};
    }
    if (stars === null) {
      return {reason: 'missing', field: 'stars'};
    }
    const session = buildRowSession(values, row.data, {spot, stars}, now);
    if (isStartInFuture(session.startAt, now)) {
      return {reason: 'in_future', field: 'date'};
    }
    if (session.startAt < EARLIEST_START_AT) {
      return {reason: 'out_of_range', field: 'date'};
    }
    if (takeSessionId(getSessionKey(session)) !== undefined) {
      plan.duplicateCount += 1;
      return null;
    }
    addSession(row, session, spot);
    // Our own export states every unit, so nothing in it is interpreted.
    if (row.data === null) {
      values.interpretations.forEach(item => countInterpretation(plan, item));
    }
    return null;
  }

  return {
    plan,
    addRow(row) {
      const rejection = planRow(row);
      if (rejection) {
        plan.rejectedRows.push({...rejection, row});
      }
    },
  };
}
