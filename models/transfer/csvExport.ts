import Papa from 'papaparse';

import type {Board} from '../board';
import {MANUAL_FIELD_BY_CONDITION} from '../conditions';
import type {ConditionsSnapshot} from '../conditionsSnapshot';
import {getLocalDateTime} from '../localTime';
import type {SurfSession} from '../session';
import type {Spot} from '../spot';
import {roundToDecimals} from '../units';
import {escapeFormula, type SessionData} from './sessionData';

export const EXPORTED_DECIMAL_COUNT = 3;

export interface ExportedSession {
  session: SurfSession;
  spot: Spot | null;
  board: Board | null;
  conditions: ConditionsSnapshot;
}

/** A locale with a decimal comma gets semicolons, as its spreadsheets expect. */
export type DecimalSeparator = '.' | ',';

type Cell = string | number | null;

function buildSessionData({
  session,
  spot,
  board,
  conditions: {manualFields, capture},
}: ExportedSession): SessionData {
  const manualEntries = manualFields
    .map(field => MANUAL_FIELD_BY_CONDITION[field])
    .map(field => [field, session[field]]);
  return {
    id: session.id,
    startAt: session.startAt,
    utcOffsetMin: session.utcOffsetMin,
    spot: spot && {
      id: spot.id,
      name: spot.name,
      lat: spot.lat,
      lon: spot.lon,
      timeZone: spot.timeZone,
    },
    board,
    manual: Object.fromEntries(manualEntries),
    captureRequestedAt: session.captureRequestedAt,
    capture,
  };
}

const COLUMNS: Record<string, (item: ExportedSession) => Cell> = {
  Date: ({session}) => getLocalDateTime(session).date,
  Time: ({session}) => getLocalDateTime(session).time,
  Spot: ({spot}) => spot?.name ?? null,
  'Stars (out of 5)': ({session}) => session.stars,
  'Wave height (ft)': ({session}) => session.waveHeightFt,
  'Duration (min)': ({session}) => session.durationMin,
  Board: ({board}) => board?.name ?? null,
  Notes: ({session}) => session.notes,
  'Swell height (ft)': ({conditions}) => conditions.swellFt,
  'Swell period (s)': ({conditions}) => conditions.swellPeriodS,
  'Swell direction (deg)': ({conditions}) => conditions.swellDirDeg,
  'Wind speed (kn)': ({conditions}) => conditions.windKn,
  'Gusts (kn)': ({conditions}) => conditions.gustKn,
  'Wind direction (deg)': ({conditions}) => conditions.windDirDeg,
  'Tide height (ft)': ({conditions}) => conditions.tideFt,
  'Tide trend': ({conditions}) => conditions.tideTrend,
  'Glassoff data': item => JSON.stringify(buildSessionData(item)),
};

function formatRows(rows: Cell[][], separator: DecimalSeparator): string {
  const formatCell = (cell: Cell): string =>
    typeof cell === 'number'
      ? String(roundToDecimals(cell, EXPORTED_DECIMAL_COUNT)).replace(
          '.',
          separator,
        )
      : escapeFormula(cell ?? '');
  const delimiter = separator === ',' ? ';' : ',';
  return rows
    .map(cells => `${Papa.unparse([cells.map(formatCell)], {delimiter})}\r\n`)
    .join('');
}

/** Starts with a byte order mark, without which Excel garbles accents. */
export function formatCsvHeader(separator: DecimalSeparator): string {
  return `\ufeff${formatRows([Object.keys(COLUMNS)], separator)}`;
}

export function formatCsvRows(
  items: readonly ExportedSession[],
  separator: DecimalSeparator,
): string {
  const cellGetters = Object.values(COLUMNS);
  return formatRows(
    items.map(item => cellGetters.map(getCell => getCell(item))),
    separator,
  );
}
