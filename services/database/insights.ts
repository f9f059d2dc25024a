import {count, desc, eq, sql} from 'drizzle-orm';
import {
  calculateBestConditions,
  MIN_HIGH_RATING_STARS,
  selectBestBoard,
} from '../../models/bestConditions';
import type {BestConditions, BoardRating} from '../../models/bestConditions';
import {MANUAL_FIELD_BY_CONDITION} from '../../models/conditions';
import type {ManualConditions} from '../../models/conditions';
import {getConditionsSnapshot} from '../../models/conditionsSnapshot';
import {calculateDistributions, findRecords} from '../../models/insights';
import type {Distributions, Records} from '../../models/insights';
import type {HeightUnit} from '../../models/units';

import type {Queryable} from './database';
import {boards, sessions} from './schema';
import {buildSessionCondition} from './sessionFilter';
import type {SessionFilter} from './sessionFilter';
import {groupSessionsByBoard, groupSessionsBySpot} from './sessionGroups';
import type {NamedSessionGroup} from './sessionGroups';
import {getSessionTotals} from './sessionList';
import type {SessionTotals} from './sessionList';

/** Selects a `SessionConditions`. Omitting the other JSON columns saves parsing them. */
const conditionsColumns = {
  spotId: sessions.spotId,
  startAt: sessions.startAt,
  captureRequestedAt: sessions.captureRequestedAt,
  capturedConditions: sessions.capturedConditions,
  ...(Object.fromEntries(
    Object.values(MANUAL_FIELD_BY_CONDITION).map(field => [
      field,
      sessions[field],
    ]),
  ) as Pick<typeof sessions, keyof ManualConditions>),
};

export interface Insights extends Distributions {
  totals: SessionTotals;
  records: Records;
  spots: NamedSessionGroup[];
  boards: NamedSessionGroup[];
}

export interface SpotBestConditions extends BestConditions {
  bestBoard: BoardRating | null;
}

export async function getInsights(
  database: Queryable,
  filter: SessionFilter,
  heightUnit: HeightUnit,
): Promise<Insights> {
  const facts = await database.orm
    .select({
      id: sessions.id,
      spotId: sessions.spotId,
      localDate: sessions.localDate,
      localWeekday: sessions.localWeekday,
      localHour: sessions.localHour,
      durationMin: sessions.durationMin,
      waveHeightFt: sessions.waveHeightFt,
    })
    .from(sessions)

    .where(buildSessionCondition(filter))
    .orderBy(desc(sessions.localDate));
  return {
    ...calculateDistributions(facts, heightUnit),
    records: findRecords(facts),
    totals: await getSessionTotals(database, filter),
    spots: await groupSessionsBySpot(database, filter),
    boards: await groupSessionsByBoard(database, filter),
  };
}

function listBoardRatings(
  database: Queryable,
  spotId: string,
): Promise<BoardRating[]> {
  return database.orm
    .select({
      name: boards.name,
      sessionCount: count(),
      averageStars: sql<number>`avg(${sessions.stars})`,
    })
    .from(sessions)
    .innerJoin(boards, eq(boards.id, sessions.boardId))
    .where(eq(sessions.spotId, spotId))
    .groupBy(boards.id);
}

/** Reads the spot's whole history, whichever period is shown. */
export async function getSpotBestConditions(
  database: Queryable,
  spotId: string,
): Promise<SpotBestConditions> {
  const highlyRatedSessions = await database.orm
    .select(conditionsColumns)
    .from(sessions)
    .where(buildSessionCondition({spotId, minStars: MIN_HIGH_RATING_STARS}));
  const now = database.getNow();
  return {
    ...calculateBestConditions(
      highlyRatedSessions.map(session => getConditionsSnapshot(session, now)),
    ),
    bestBoard: selectBestBoard(await listBoardRatings(database, spotId)),
  };
}
