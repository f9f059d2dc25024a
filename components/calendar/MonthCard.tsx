import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {addMonths} from '../../models/calendar';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {Card} from '../generic/Card';
import {IconButton} from '../generic/IconButton';
import {Tappable} from '../generic/Tappable';
import {useFormatter} from '../generic/useFormatter';
import type {DayGridState} from './CalendarDay';
import {MonthGrid} from './MonthGrid';
import {MonthPicker} from './MonthPicker';

interface MonthCardProps {
  month: string;
  days: DayGridState;
  onChangeMonth: (month: string) => void;
}

export function MonthCard({
  month,
  days,
  onChangeMonth,
}: MonthCardProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatDate} = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatDate(`${month}-01`, 'monthYear');

  function jumpToMonth(pickedMonth: string): void {
    setIsPickerOpen(false);
    onChangeMonth(pickedMonth);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Tappable
          aria-label={t('calendar.monthButton', {month: monthName})}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}>
          <AppText
            variant="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={styles.monthName}>
            {monthName}
          </AppText>
          <ChevronDown size={sizes.smallIcon} color={theme.textMuted} />
        </Tappable>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <MonthGrid month={month} days={days} onChangeMonth={onChangeMonth} />
      <BottomSheet
        title={t('calendar.jumpToMonth')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}>
        <MonthPicker selectedMonth={month} onSelect={jumpToMonth} />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  monthButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  monthName: {flexShrink: 1},
});
