import NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';

import {createNetworkMonitor} from './network';

function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor('https://api.example.com').subscribe(
    listener,
  );
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  const emitState = async (
    isConnected: boolean,
    isInternetReachable: boolean | null,
  ) => handleState({isConnected, isInternetReachable} as NetInfoState);
  return {listener, unsubscribe, emitState};
}

it('tests reachability against our own server only', () => {
  subscribeListener();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      useNativeReachability: false,
      reachabilityUrl: 'https://api.example.com/health',
      reachabilityMethod: 'GET',
    }),
  );
});

it.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %s and isInternetReachable %s to %s',
  async (isConnected, isReachable, expected) => {
    const {listener, emitState} = subscribeListener();
    await emitState(isConnected, isReachable);
    expect(listener.mock.calls).toEqual([[expected]]);
  },
);

it('reports only changes', async () => {
  const {listener, emitState} = subscribeListener();
  await emitState(true, null);
  await emitState(true, true);
  await emitState(false, false);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('drops a pending state after unsubscribing', async () => {
  const {listener, emitState, unsubscribe} = subscribeListener();
  const delivery = emitState(true, true);
  unsubscribe();
  await delivery;
  expect(listener).not.toHaveBeenCalled();
});
