import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {StartTime} from '../../models/localTime';
import {useTheme} from '../../stylesheets/ThemeContext';
import {useDeviceServices} from './DeviceServicesContext';
import {ListRow} from './ListRow';
import {useFormatter} from './useFormatter';

interface DateTimeRowProps {
  label: string;
  value: StartTime;
  /** Shows `label` in place of `value`, at which the picker still opens. */
  isUnset?: boolean;
  /** Receives the chosen clock reading, at the offset of `value`. */
  onChange: (value: StartTime) => void;
}

export function DateTimeRow({
  label,
  value,
  isUnset = false,
  onChange,
}: DateTimeRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {DatePicker} = useDeviceServices();
  const {formatDay, formatTime} = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Clock}
        title={isUnset ? label : `${formatDay(value)}, ${formatTime(value)}`}
        subtitle={isUnset ? undefined : label}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          value={new Date(value.startAt)}
          utcOffsetMin={value.utcOffsetMin}
          isDark={theme.isDark}
          colors={theme}
          labels={{
            title: label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange({...value, startAt: date.toISOString()});
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
