import type {SessionFilter} from '../../services/database/sessionFilter';

/** A bar or a row, and the sessions that it counts. */
export interface SessionLink {
  name: string;
  sessionCount: number;
  /** Applies on top of the period. */
  filter: SessionFilter;
}

export type OpenSessions = (link: Pick<SessionLink, 'name' | 'filter'>) => void;

export interface Bar extends SessionLink {
  axisLabel: string;
}
