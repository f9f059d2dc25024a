import {AppState} from 'react-native';

import {appState} from './appState';

it('reports the foreground and background, but not the inactive state', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;
  (['inactive', 'background', 'active'] as const).forEach(state =>
    handleChange(state),
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes its subscription', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({remove});
  appState.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
