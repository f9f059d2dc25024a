import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';

import {applyAppearance} from './appearance';

jest.mock('expo-system-ui', () => ({setBackgroundColorAsync: jest.fn()}));

it.each([
  [true, 'dark'],
  [false, 'light'],
])('applies isDark %s as the %s color scheme', async (isDark, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await applyAppearance({isDark, backgroundColor: '#061E28'});
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#061E28');
});
