import {createTestDatabase} from '../../test/support/database';
import {
  createCapture,
  logSession,
  PLEASURE_POINT,
  STEAMER_LANE,
  ULUWATU,
} from '../../test/support/journal';
import {createBoard} from './boards';
import type {Database} from './database';
import {getInsights, getSpotBestConditions} from './insights';
import type {Insights} from './insights';
import type {SessionFilter} from './sessionFilter';
import {getSessionTotals} from './sessionList';

const NOW = new Date('2026-08-01T00:00:00Z');

let database: Database;
let fishId: string;
let longboardId: string;

beforeEach(async () => {
  database = await createTestDatabase(() => NOW);
  fishId = await createBoard(database, {
    name: 'Fish',
    type: 'fish',
    lengthIn: null,
  });
  longboardId = await createBoard(database, {
    name: 'Log',
    type: 'longboard',
    lengthIn: null,
  });
});

describe('getInsights', () => {
  let insights: Insights;

  beforeEach(async () => {
    const rows = [
      ['2025-12-31T16:00-08:00', STEAMER_LANE, 2, 30, 12, fishId], // Wednesday
      ['2026-01-30T06:30-08:00', STEAMER_LANE, 5, 120, 6, fishId], // Friday
      ['2026-01-31T07:59-08:00', STEAMER_LANE, 4, 90, 4, fishId], // Saturday
      ['2026-01-31T17:00-08:00', PLEASURE_POINT, 1, null, 0, longboardId], // Saturday
      ['2026-02-01T08:00-08:00', PLEASURE_POINT, 3, 60, null, null], // Sunday
      ['2026-07-01T05:30+08:00', ULUWATU, 5, 150, 8, null], // Wednesday; 30 June in UTC
    ] as const;
    for (const [
      startAt,
      spotId,
      stars,
      durationMin,
      waveHeightFt,
      boardId,
    ] of rows) {
      await logSession(database, {
        startAt: new Date(startAt).toISOString(),
        spotId,
        stars,
        durationMin,
        waveHeightFt,
        boardId,
      });
    }
    insights = await getInsights(database, {year: 2026}, 'ft');
  });

  it('totals the sessions of the period', () => {
    expect(insights.totals).toEqual({
      sessionCount: 5,
      totalDurationMin: 120 + 90 + 60 + 150,
      spotCount: 3,
      averageStars: (5 + 4 + 1 + 3 + 5) / 5,
    });
  });

  it('counts by the month at the spot', () => {
    expect(insights.monthCounts).toEqual([3, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0]);
  });

  it('counts by the weekday at the spot', () => {
    expect(insights.weekdayCounts).toEqual([1, 0, 0, 1, 0, 1, 2]);
  });

  it('counts by two-hour interval, extended to the earliest start', () => {
    expect(
      insights.hourBuckets.map(bucket => [bucket.min, bucket.sessionCount]),
    ).toEqual([
      [4, 1],
      [6, 2],
      [8, 1],
      [10, 0],
      [12, 0],
      [14, 0],
      [16, 1],
      [18, 0],
    ]);
  });

  it('counts a flat day by wave height and omits a missing height', () => {
    expect(
      insights.waveHeightBuckets.map(bucket => [
        bucket.min,
        bucket.sessionCount,
      ]),
    ).toEqual([
      [0, 1],
      [2, 0],
      [3, 0],
      [4, 1],
      [6, 1],
      [8, 1],
      [10, 0],
    ]);
  });

  it('uses half-meter wave height intervals for meters', async () => {
    const {waveHeightBuckets} = await getInsights(database, {}, 'm');
    // 0, 4, 6, 8 and 12 ft are 0, 1.2, 1.8, 2.4 and 3.7 m.
    expect(waveHeightBuckets.map(bucket => bucket.sessionCount)).toEqual([
      1, 0, 1, 1, 1, 1,
    ]);
  });

  it('gives each bucket the count of the filter that opens it', async () => {
    const countSessions = async (filter: SessionFilter) =>
      (await getSessionTotals(database, {year: 2026, ...filter})).sessionCount;
    for (const {min, max, sessionCount} of insights.hourBuckets) {
      expect(await countSessions({minHour: min, maxHour: max})).toBe(
        sessionCount,
      );
    }
    for (const {min, max, sessionCount} of insights.waveHeightBuckets) {
      expect(
        await countSessions({
          minWaveHeightFt: min,
          maxWaveHeightFt: max ?? undefined,
        }),
      ).toBe(sessionCount);
    }
  });

  it('finds the records of the period', () => {
    expect(insights.records).toMatchObject({
      maxWaveHeight: {value: 8, item: {spotId: ULUWATU}},
      maxDuration: {value: 150, item: {localDate: '2026-07-01'}},
      busiestMonth: {month: '2026-01', sessionCount: 3},
      longestStreak: {
        fromDate: '2026-01-30',
        toDate: '2026-02-01',
        dayCount: 3,
      },
    });
  });

  it('ranks spots by count, then by name', () => {
    expect(insights.spots.map(spot => [spot.name, spot.sessionCount])).toEqual([
      ['Pleasure Point', 2],
      ['Steamer Lane', 2],
      ['Uluwatu', 1],
    ]);
  });

  it('ranks boards and omits sessions without one', () => {
    expect(
      insights.boards.map(board => [board.name, board.sessionCount]),
    ).toEqual([
      ['Fish', 2],
      ['Log', 1],
    ]);
  });

  it('has no records in a period without sessions', async () => {
    const {records} = await getInsights(database, {year: 2020}, 'ft');
    expect(Object.values(records)).toEqual([null, null, null, null]);
  });
});

describe('getSpotBestConditions', () => {
  async function logSwell(
    swellFt: number,
    overrides: Parameters<typeof logSession>[1] = {},
  ): Promise<void> {
    const session = {
      spotId: STEAMER_LANE,
      startAt: NOW.toISOString(),
      ...overrides,
    };
    await logSession(database, {
      ...session,
      capturedConditions: createCapture(session, {swellFt}),
    });
  }

  beforeEach(async () => {
    for (const swellFt of [3, 4, 5, 6]) {
      await logSwell(swellFt, {boardId: fishId});
    }
  });

  it('omits low ratings, other spots and sessions without conditions', async () => {
    await logSwell(20, {stars: 3});
    await logSwell(20, {spotId: PLEASURE_POINT});
    await logSession(database);

    expect(await getSpotBestConditions(database, STEAMER_LANE)).toMatchObject({
      sampleCount: 4,
      ranges: null,
    });
  });

  it('uses a typed value in place of the captured one', async () => {
    await logSwell(20, {manualSwellFt: 2});

    const {ranges} = await getSpotBestConditions(database, STEAMER_LANE);

    // The values are 2, 3, 4, 5 and 6.
    expect(ranges?.swellFt).toEqual({low: 3, high: 5});
  });

  it('rates each board over all of its sessions at the spot', async () => {
    await logSwell(5, {boardId: longboardId, stars: 5});
    await logSwell(5, {boardId: longboardId, stars: 5});
    await logSwell(5, {boardId: longboardId, stars: 1});

    const {bestBoard} = await getSpotBestConditions(database, STEAMER_LANE);

    // The longboard averages 11 / 3.
    expect(bestBoard).toMatchObject({name: 'Fish', averageStars: 4});
  });
});
