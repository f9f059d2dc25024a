import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getMonth, getMonthRange} from '../../models/calendar';
import {getSessionTotals} from '../../services/database/sessionList';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useToday} from '../generic/useToday';
import {TotalsRow} from './TotalsRow';

/** This month's totals, or the whole journal's until the month has a session. */
export function JournalSummary(): ReactElement | null {
  const {t} = useTranslation();
  const month = getMonth(useToday());
  const summary = useDatabaseQuery({
    key: ['journalSummary', month],
    entities: ['session'],
    async read(database) {
      const monthTotals = await getSessionTotals(
        database,
        getMonthRange(month),
      );
      return monthTotals.sessionCount > 0
        ? {totals: monthTotals, isThisMonth: true}
        : {totals: await getSessionTotals(database), isThisMonth: false};
    },
  });
  return summary ? (
    <TotalsRow
      totals={summary.totals}
      countCaption={summary.isThisMonth ? t('totals.thisMonth') : undefined}
      hasAverageStars={false}
    />
  ) : null;
}
