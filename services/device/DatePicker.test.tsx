import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {DatePicker} from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View} = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
  };
});

const props = {
  value: new Date('2026-03-08T14:30:00Z'),
  maximumDate: new Date('2026-03-08T20:00:00Z'),
  utcOffsetMin: -420,
  isDark: true,
  colors: {
    surface: '#000000',
    border: '#2B2B2B',
    text: '#FFFFFF',
    accent: '#FF9D6B',
  },
  labels: {title: 'Start', confirm: 'Done', cancel: 'Cancel'},
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const getAndroidOptions = () =>
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
const selectOnAndroid = (date: Date) =>
  act(() =>
    getAndroidOptions().onValueChange?.(
      {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
      date,
    ),
  );

const picker = Platform.select({
  ios: {
    modes: ['datetime'],
    getOptions: () => screen.getByTestId('system-picker').props,
    async confirm(date: Date) {
      await fireEvent(
        screen.getByTestId('system-picker'),
        'valueChange',
        {},
        date,
      );
      await fireEvent.press(screen.getByText('Done'));
    },
    cancel: () => fireEvent.press(screen.getByText('Cancel')),
  },
  default: {
    modes: ['date', 'time'],
    getOptions: getAndroidOptions,
    async confirm(date: Date) {
      await selectOnAndroid(date);
      await selectOnAndroid(date);
    },
    cancel: () => act(() => getAndroidOptions().onDismiss?.()),
  },
});

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<DatePicker {...props} />);
});

it("shows the spot's local time, whatever the phone's time zone", () => {
  expect(picker.getOptions()).toMatchObject({
    timeZoneName: 'GMT',
    value: new Date('2026-03-08T07:30:00Z'),
    maximumDate: new Date('2026-03-08T13:00:00Z'),
  });
});

it('asks for both the date and the time', async () => {
  const firstMode = picker.getOptions().mode;
  await picker.confirm(props.value);
  expect([...new Set([firstMode, picker.getOptions().mode])]).toEqual(
    picker.modes,
  );
});

it('confirms the selection once, as an instant', async () => {
  await picker.confirm(new Date('2026-03-07T23:15:00Z'));
  expect(props.onConfirm.mock.calls).toEqual([
    [new Date('2026-03-08T06:15:00Z')],
  ]);
});

it('cancels without a value', async () => {
  await picker.cancel();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
