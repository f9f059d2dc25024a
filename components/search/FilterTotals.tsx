import type {ReactElement, ReactNode} from 'react';

import type {SessionFilter} from '../../services/database/sessionFilter';
import {getSessionTotals} from '../../services/database/sessionList';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {TotalsRow} from '../journal/TotalsRow';

interface FilterTotalsProps {
  filter: SessionFilter;
  children?: ReactNode;
}

/** The totals of the sessions that match `filter`, then `children`. Nothing if none matches. */
export function FilterTotals({
  filter,
  children,
}: FilterTotalsProps): ReactElement | null {
  const totals = useDatabaseQuery({
    key: ['sessionTotals', filter],
    entities: ['session', 'spot', 'board'],
    read: database => getSessionTotals(database, filter),
  });
  return totals && totals.sessionCount > 0 ? (
    <>
      <TotalsRow totals={totals} hasSpotCount={filter.spotId === undefined} />
      {children}
    </>
  ) : null;
}
