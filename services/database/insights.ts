import {desc, eq} from 'drizzle-orm';
import {
  calculateBestConditions,
  MIN_HIGH_RATING_STARS,
  selectBestBoard,
} from '../../models/bestConditions';
import type {BestConditions} from '../../models/bestConditions';
import {getConditionsSnapshot} from '../../models/conditionsSnapshot';
import {calculateDistributions, findRecords} from '../../models/insights';
import type {Distributions, Records} from '../../models/insights';
import type {HeightUnit} from '../../models/units';
import {sessionColumns} from './columns';
import type {Queryable} from './database';
import {sessions, spots} from './schema';
import {buildSessionCondition} from './sessionFilter';
import type {SessionFilter} from './sessionFilter';
import {groupSessionsByBoard, groupSessionsBySpot} from './sessionGroups';
import type {NamedSessionGroup} from './sessionGroups';
import {getSessionTotals} from './sessionList';
import type {SessionTotals} from './sessionList';

export interface Insights extends Distributions {
  totals: SessionTotals;
  records: Records;
  spots: NamedSessionGroup[];
  boards: NamedSessionGroup[];
}

export interface SpotBestConditions extends BestConditions {
  bestBoard: NamedSessionGroup | null;
}

export async function getInsights(
  database: Queryable,
  filter: SessionFilter,
  heightUnit: HeightUnit,
): Promise<Insights> {
  const facts = await database.orm
    .select({
      id: sessions.id,
      spotName: spots.name,
      localDate: sessions.localDate,
      localWeekday: sessions.localWeekday,
      localHour: sessions.localHour,
      durationMin: sessions.durationMin,
      waveHeightFt: sessions.waveHeightFt,
    })
    .from(sessions)
    .leftJoin(spots, eq(spots.id, sessions.spotId))
    .where(buildSessionCondition(filter))
    .orderBy(desc(sessions.localDate), desc(sessions.startAt));
  return {
    ...calculateDistributions(facts, heightUnit),
    records: findRecords(facts),
    totals: await getSessionTotals(database, filter),
    spots: await groupSessionsBySpot(database, filter),
    boards: await groupSessionsByBoard(database, filter),
  };
}

/** Reads the spot's whole history, whichever period is shown. */
export async function getSpotBestConditions(
  database: Queryable,
  spotId: string,
): Promise<SpotBestConditions> {
  const highlyRatedSessions = await database.orm
    .select(sessionColumns)
    .from(sessions)
    .where(buildSessionCondition({spotId, minStars: MIN_HIGH_RATING_STARS}));
  const now = database.getNow();
  return {
    ...calculateBestConditions(
      highlyRatedSessions.map(session => getConditionsSnapshot(session, now)),
    ),
    bestBoard: selectBestBoard(await groupSessionsByBoard(database, {spotId})),
  };
}
