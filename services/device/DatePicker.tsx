import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {DatePickerSheet} from './DatePickerSheet';
import {localization} from './localization';
import type {DatePickerProps} from './types';
import {addUtcOffset, subtractUtcOffset} from './utcOffset';

type UtcPickerProps = Omit<DatePickerProps, 'utcOffsetMin'>;

function IosPicker({
  value,
  maximumDate,
  isDark,
  onConfirm,
  ...sheetProps
}: UtcPickerProps): ReactElement {
  const [selection, setSelection] = useState(value);
  return (
    <DatePickerSheet {...sheetProps} onConfirm={() => onConfirm(selection)}>
      <DateTimePicker
        mode="datetime"
        display="inline"
        timeZoneName="GMT"
        value={selection}
        maximumDate={maximumDate}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={sheetProps.colors.accent}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </DatePickerSheet>
  );
}

/** Android has no combined picker, so a date dialog leads to a time dialog. */
function AndroidPicker({
  value,
  maximumDate,
  colors,
  labels,
  onConfirm,
  onCancel,
}: UtcPickerProps): null {
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const mode = selectedDay ? 'time' : 'date';

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: 'GMT',
      value: selectedDay ?? value,
      maximumDate,
      is24Hour: localization.uses24HourClock(),
      positiveButton: {label: labels.confirm, textColor: colors.accent},
      negativeButton: {label: labels.cancel, textColor: colors.accent},
      onValueChange: (_event, date) =>
        selectedDay ? onConfirm(date) : setSelectedDay(date),
      onDismiss: onCancel,
      onError(error) {
        onCancel();
        throw error;
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** Shifts the dates and picks in GMT, because the library's offset option is deprecated. */
export function DatePicker({
  value,
  utcOffsetMin,
  maximumDate,
  onConfirm,
  ...props
}: DatePickerProps): ReactElement {
  const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
  return (
    <Picker
      {...props}
      value={addUtcOffset(value, utcOffsetMin)}
      maximumDate={maximumDate && addUtcOffset(maximumDate, utcOffsetMin)}
      onConfirm={date => onConfirm(subtractUtcOffset(date, utcOffsetMin))}
    />
  );
}
