import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getYear, listTwelveMonths} from '../../models/calendar';
import {groupSessionsByMonth} from '../../services/database/sessionGroups';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {IconButton} from '../generic/IconButton';
import {Tappable} from '../generic/Tappable';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';

interface MonthPickerProps {
  selectedMonth: string;
  onSelect: (month: string) => void;
}

/** A year's months with their session counts. */
export function MonthPicker({
  selectedMonth,
  onSelect,
}: MonthPickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useFormatter();
  const [year, setYear] = useState(getYear(selectedMonth));
  const groups = useDatabaseQuery({
    key: ['sessionsByMonth', year],
    entities: ['session'],
    read: database => groupSessionsByMonth(database, {year}),
  });

  function renderMonth(month: string): ReactElement {
    const count =
      groups?.find(group => group.value === month)?.sessionCount ?? 0;
    const isSelected = month === selectedMonth;
    return (
      <Tappable
        key={month}
        aria-label={t('calendar.dateWithSessions', {
          date: formatDate(`${month}-01`, 'monthYear'),
          count,
        })}
        aria-selected={isSelected}
        onPress={() => onSelect(month)}
        style={[
          styles.month,
          count > 0 && styles.filled,
          isSelected && styles.selected,
        ]}>
        <AppText variant="bodyMedium" color={isSelected ? 'onAccent' : 'text'}>
          {formatDate(`${month}-01`, 'monthShort')}
        </AppText>
        {count > 0 && (
          <AppText
            variant="caption"
            color={isSelected ? 'onAccent' : 'textMuted'}
            isCentered>
            {t('common.sessions', {count})}
          </AppText>
        )}
      </Tappable>
    );
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('calendar.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="figure" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('calendar.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {listTwelveMonths(`${year}-01`).map(renderMonth)}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    yearRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
    },
    months: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    month: {
      flexBasis: '30%',
      flexGrow: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: theme.border,
    },
    filled: {backgroundColor: theme.surfaceMuted},
    selected: {backgroundColor: theme.accent, borderColor: theme.accent},
  }),
);
