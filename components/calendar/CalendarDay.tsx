import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateData} from 'react-native-calendars';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Tappable} from '../generic/Tappable';
import {useFormatter} from '../generic/useFormatter';

const MAX_DOT_COUNT = 3;

export interface DayGridState {
  today: string;
  selectedDate: string | null;
  sessionCountByDate: ReadonlyMap<string, number>;
  onSelectDate: (date: string) => void;
}

/** Reaches the days through the library's grid, which passes on only its own props. */
export const DayGridContext = createContext<DayGridState | null>(null);

function getTextColor(
  date: string,
  {today, selectedDate}: DayGridState,
): ThemeColor {
  if (date === selectedDate) {
    return 'onAccent';
  }
  return date > today ? 'textMuted' : 'text';
}

export function CalendarDay({
  date: day,
}: {
  date?: DateData;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatNumber} = useFormatter();
  const grid = useContext(DayGridContext);
  if (!grid || !day) {
    return null;
  }
  const date = day.dateString;
  const sessionCount = grid.sessionCountByDate.get(date) ?? 0;
  const isSelected = date === grid.selectedDate;
  const dateLabel = formatDate(date, 'full');
  return (
    <Tappable
      aria-label={
        sessionCount > 0
          ? t('calendar.dateWithSessions', {
              date: dateLabel,
              count: sessionCount,
            })
          : dateLabel
      }
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(date)}
      style={styles.day}>
      <View
        style={[
          styles.circle,
          date === grid.today && styles.today,
          isSelected && styles.selected,
        ]}>
        <AppText
          variant={date > grid.today ? 'body' : 'bodyMedium'}
          color={getTextColor(date, grid)}
          maxFontSizeMultiplier={1.3}>
          {formatNumber(day.day)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {Array.from(
          {length: Math.min(sessionCount, MAX_DOT_COUNT)},
          (_, index) => (
            <View key={index} testID="session-dot" style={styles.dot} />
          ),
        )}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    day: {alignSelf: 'stretch', height: 48, alignItems: 'center', gap: 1},
    circle: {
      width: 33,
      height: 33,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    today: {borderWidth: 1.5, borderColor: theme.accent},
    selected: {backgroundColor: theme.accent},
    dots: {flexDirection: 'row', gap: 2},
    dot: {
      width: 6,
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: theme.chart,
    },
  }),
);
