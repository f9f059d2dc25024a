import type {TFunction} from 'i18next';

import type {Queryable} from '../../services/database/database';
import type {SessionFilter} from '../../services/database/sessionFilter';
import {
  groupSessionsByBoard,
  groupSessionsBySpot,
  groupSessionsByStars,
  groupSessionsByYear,
} from '../../services/database/sessionGroups';

export const FACETS = ['spot', 'board', 'stars', 'year'] as const;

export type Facet = (typeof FACETS)[number];

export interface FacetOption {
  key: string;
  label: string;
  sessionCount: number;
  filter: SessionFilter;
}

export type FacetSelection = Partial<Record<Facet, FacetOption>>;

export function buildSearchFilter(
  searchText: string,
  selection: FacetSelection,
): SessionFilter {
  return FACETS.reduce<SessionFilter>(
    (filter, facet) => ({...filter, ...selection[facet]?.filter}),
    {searchText},
  );
}

/** Lists the values of `facet` among the sessions that match `filter`. */
export async function listFacetOptions(
  database: Queryable,
  facet: Facet,
  filter: SessionFilter,
  t: TFunction,
): Promise<FacetOption[]> {
  switch (facet) {
    case 'spot':
      return (await groupSessionsBySpot(database, filter)).map(
        ({id, name, sessionCount}) => ({
          key: id,
          label: name,
          sessionCount,
          filter: {spotId: id},
        }),
      );
    case 'board':
      return (await groupSessionsByBoard(database, filter)).map(
        ({id, name, sessionCount}) => ({
          key: id,
          label: name,
          sessionCount,
          filter: {boardId: id},
        }),
      );
    case 'stars':
      return (await groupSessionsByStars(database, filter)).map(
        ({value, sessionCount}) => ({
          key: String(value),
          label: t('common.stars', {count: value}),
          sessionCount,
          filter: {stars: value},
        }),
      );
    case 'year':
      return (await groupSessionsByYear(database, filter)).map(
        ({value, sessionCount}) => ({
          key: String(value),
          label: String(value),
          sessionCount,
          filter: {year: value},
        }),
      );
  }
}
