import * as fc from 'fast-check';
import {BOARD_TYPES} from '../../models/board';
import {TIDE_TRENDS, TIDE_TYPES} from '../../models/conditions';
import {getSpotNameKey} from '../../models/spot';
import {LIMITS, type Range} from '../../models/validation';
import {createBoard, setBoardRetired} from '../../services/database/boards';
import {createSpot} from '../../services/database/customSpots';
import type {Queryable} from '../../services/database/database';
import {createSession, requestCapture} from '../../services/database/sessions';
import {createCapture, STEAMER_LANE, ULUWATU} from './journal';

const BUILT_IN_SPOT_IDS = [STEAMER_LANE, ULUWATU, 'us-long-beach'];
const SPECIAL_TEXTS = [...'=+-@\'",;\t\n ?ñ🌊', 'NA', '--', 'Uluwatu', '5'];

const text = fc.string({
  unit: fc.oneof(
    {weight: 3, arbitrary: fc.constantFrom(...SPECIAL_TEXTS)},
    fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
  ),
  maxLength: 4,
});
const name = text.filter(value => value.trim() !== '');
const instant = fc
  .date({
    min: new Date('1950-01-02'),
    max: new Date('2026-07-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

function createMeasure({min, max}: Range): fc.Arbitrary<number | null> {
  return fc.option(
    fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000),
    {freq: 2},
  );
}

const session = fc.record({
  spotIndex: fc.nat(),
  boardIndex: fc.nat(),
  lookup: fc.constantFrom('none', 'pending', 'captured'),
  values: fc.record({
    startAt: instant,
    stars: fc.integer(LIMITS.stars),
    durationMin: fc.option(fc.integer(LIMITS.durationMin)),
    waveHeightFt: createMeasure(LIMITS.waveHeightFt),
    notes: text,
    manualTideFt: createMeasure(LIMITS.tideFt),
    manualTideTrend: fc.option(fc.constantFrom(...TIDE_TRENDS), {freq: 2}),
    manualNextTideType: fc.option(fc.constantFrom(...TIDE_TYPES)),
    manualNextTideAt: fc.option(instant),
    manualWindKn: createMeasure(LIMITS.windKn),
    manualWindDirDeg: createMeasure(LIMITS.directionDeg),
    manualGustKn: createMeasure(LIMITS.windKn),
    manualSwellFt: createMeasure(LIMITS.swellFt),
    manualSwellPeriodS: createMeasure(LIMITS.swellPeriodS),
    manualSwellDirDeg: createMeasure(LIMITS.directionDeg),
  }),
});

export const journalArbitrary = fc.record({
  spots: fc.uniqueArray(
    fc.record({name, lat: fc.integer(LIMITS.lat), lon: fc.integer(LIMITS.lon)}),
    {maxLength: 3, selector: spot => getSpotNameKey(spot.name)},
  ),
  boards: fc.array(
    fc.record({
      name,
      type: fc.constantFrom(...BOARD_TYPES),
      lengthIn: createMeasure(LIMITS.boardLengthIn),
      retired: fc.boolean(),
    }),
    {maxLength: 3},
  ),
  sessions: fc.uniqueArray(session, {
    minLength: 1,
    maxLength: 6,
    selector: ({values}) => values.startAt,
  }),
});

export type GeneratedJournal =
  typeof journalArbitrary extends fc.Arbitrary<infer Journal> ? Journal : never;

export async function writeJournal(
  database: Queryable,
  journal: GeneratedJournal,
): Promise<void> {
  const spotIds = [...BUILT_IN_SPOT_IDS];
  const boardIds: (string | null)[] = [null];
  for (const spot of journal.spots) {
    spotIds.push(await createSpot(database, spot));
  }
  for (const board of journal.boards) {
    const boardId = await createBoard(database, board);
    await setBoardRetired(database, boardId, board.retired);
    boardIds.push(boardId);
  }
  for (const {spotIndex, boardIndex, lookup, values} of journal.sessions) {
    const spotId = spotIds[spotIndex % spotIds.length];
    const id = await createSession(database, {
      ...values,
      spotId,
      boardId: boardIds[boardIndex % boardIds.length],
      capturedConditions:
        lookup === 'captured'
          ? createCapture({spotId, startAt: values.startAt})
          : null,
    });
    if (lookup === 'pending') {
      await requestCapture(database, id);
    }
  }
}
