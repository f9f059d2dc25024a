import type {ReactElement} from 'react';

import type {SessionFilter} from '../../services/database/sessionFilter';
import {getSessionTotals} from '../../services/database/sessionList';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {TotalsRow} from '../journal/TotalsRow';

/** The totals of the sessions that match `filter`, if there are any. */
export function FilterTotals({
  filter,
}: {
  filter: SessionFilter;
}): ReactElement | null {
  const totals = useDatabaseQuery({
    key: ['sessionTotals', filter],
    entities: ['session', 'spot', 'board'],
    read: database => getSessionTotals(database, filter),
  });
  return totals && totals.sessionCount > 0 ? (
    <TotalsRow totals={totals} hasSpotCount={filter.spotId === undefined} />
  ) : null;
}
