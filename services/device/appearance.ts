import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';

import type {AppearanceOptions} from './types';

export async function applyAppearance({
  isDark,
  backgroundColor,
}: AppearanceOptions): Promise<void> {
  Appearance.setColorScheme(isDark ? 'dark' : 'light');
  await setBackgroundColorAsync(backgroundColor);
}
