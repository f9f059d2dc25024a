import {notificationAsync, selectionAsync} from 'expo-haptics';

import {haptics} from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it('plays the selection feedback', async () => {
  await haptics.playSelection();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('plays the success feedback', async () => {
  await haptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
