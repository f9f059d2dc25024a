import {useRef} from 'react';
import type {CSSProperties, ReactElement} from 'react';

import {DatePickerSheet} from '../../services/device/DatePickerSheet';
import type {DatePickerProps} from '../../services/device/types';
import {addUtcOffset, subtractUtcOffset} from '../../services/device/utcOffset';

export function DatePicker({
  value,
  utcOffsetMin,
  maximumDate,
  isDark,
  onConfirm,
  ...sheetProps
}: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const formatInputValue = (date: Date) =>
    addUtcOffset(date, utcOffsetMin).toISOString().slice(0, 16);

  function confirmSelection(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(
        subtractUtcOffset(
          new Date(inputRef.current.valueAsNumber),
          utcOffsetMin,
        ),
      );
    }
  }

  const theme = {
    color: sheetProps.colors.text,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <DatePickerSheet {...sheetProps} onConfirm={confirmSelection}>
      <input
        ref={inputRef}
        required
        type="datetime-local"
        data-testid="date-picker-input"
        aria-label={sheetProps.labels.title}
        defaultValue={formatInputValue(value)}
        max={maximumDate && formatInputValue(maximumDate)}
        style={{...inputStyle, ...theme}}
      />
    </DatePickerSheet>
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  margin: '32px 0',
  padding: 12,
  border: 0,
  background: 'none',
  font: '22px DMSans-Medium',
};
