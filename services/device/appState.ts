import {AppState} from 'react-native';

import type {AppStateMonitor} from './types';

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under a system prompt, while the app is still visible.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
