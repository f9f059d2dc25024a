import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getMonth, getMonthRange} from '../../models/calendar';
import {groupSessionsByDate} from '../../services/database/sessionGroups';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {contentColumn, radius, spacing} from '../../stylesheets/tokens';
import {joinDetails} from '../generic/formatter';
import {Screen} from '../generic/Screen';
import {SectionLabel} from '../generic/SectionLabel';
import {TabHeader} from '../generic/TabHeader';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {useToday} from '../generic/useToday';
import {SessionList} from '../journal/SessionList';
import {CalendarEmptyState} from './CalendarEmptyState';
import {MonthCard} from './MonthCard';

/** The month grid above the selected day's sessions, or the month's without a selection. */
export function CalendarScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const monthRange = getMonthRange(month);
  const groups = useDatabaseQuery({
    key: ['sessionsByDate', month],
    entities: ['session'],
    read: database => groupSessionsByDate(database, monthRange),
  });
  const sessionCountByDate = new Map(
    groups?.map(group => [group.value, group.sessionCount]),
  );

  function showMonth(newMonth: string): void {
    setMonth(newMonth);
    setSelectedDate(null);
  }

  function showToday(): void {
    setMonth(getMonth(today));
    setSelectedDate(today);
  }

  function toggleDate(date: string): void {
    setSelectedDate(date === selectedDate ? null : date);
  }

  function formatDayHeading(date: string): string {
    const count = sessionCountByDate.get(date) ?? 0;
    return joinDetails([
      formatDate(date, 'weekdayDayMonthLong'),
      count > 0 && t('common.sessions', {count}),
    ]);
  }

  return (
    <Screen hasGradient>
      <SessionList
        filter={selectedDate === null ? monthRange : {date: selectedDate}}
        header={
          <>
            <TabHeader title={t('tabs.calendar')}>
              <TextButton
                label={t('common.today')}
                color="text"
                onPress={showToday}
                style={styles.todayButton}
              />
            </TabHeader>
            <View style={styles.monthSection}>
              <MonthCard
                month={month}
                days={{
                  today,
                  selectedDate,
                  sessionCountByDate,
                  onSelectDate: toggleDate,
                }}
                onChangeMonth={showMonth}
              />
              {selectedDate !== null && (
                <SectionLabel text={formatDayHeading(selectedDate)} />
              )}
            </View>
          </>
        }
        empty={
          <View style={contentColumn}>
            <CalendarEmptyState
              month={month}
              selectedDate={selectedDate}
              today={today}
              onShowToday={showToday}
            />
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    todayButton: {
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surface,
    },
    monthSection: {
      ...contentColumn,
      gap: 20,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  }),
);
