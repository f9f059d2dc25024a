import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {addMonths, getDateOnWeekday, listWeekdays} from '../../models/calendar';
import {overlayColors} from '../../stylesheets/themes';
import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {useFormatter} from '../generic/useFormatter';
import {CalendarDay, DayGridContext, type DayGridState} from './CalendarDay';

const SWIPE_ACTIVATION_PT = 16;
const MIN_SWIPE_DISTANCE_PT = 40;
const GRID_THEME = {
  calendarBackground: overlayColors.transparent,
  weekVerticalMargin: 0,
};

interface MonthGridProps {
  month: string;
  days: DayGridState;
  onChangeMonth: (month: string) => void;
}

function WeekdayNames(): ReactElement {
  const {localization} = useDeviceServices();
  const {formatDate} = useFormatter();
  return (
    <View aria-hidden testID="weekday-names" style={styles.weekdays}>
      {listWeekdays(localization.getFirstWeekday()).map(weekday => (
        <AppText
          key={weekday}
          variant="label"
          color="textMuted"
          isCentered
          style={styles.weekday}>
          {formatDate(getDateOnWeekday(weekday), 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
}

export function MonthGrid({
  month,
  days,
  onChangeMonth,
}: MonthGridProps): ReactElement {
  const {localization} = useDeviceServices();
  // The library's own swipe also claims vertical drags, which would stop the list from scrolling.
  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_ACTIVATION_PT, SWIPE_ACTIVATION_PT],
    failOffsetY: [-SWIPE_ACTIVATION_PT, SWIPE_ACTIVATION_PT],
    runOnJS: true,
    onDeactivate({translationX, canceled}) {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_PT) {
        onChangeMonth(addMonths(month, -Math.sign(translationX)));
      }
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <DayGridContext value={days}>
          {/* Without the key, the library announces each new month in English. */}
          <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={localization.getFirstWeekday()}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            theme={GRID_THEME}
          />
        </DayGridContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  weekdays: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  weekday: {flex: 1},
});
