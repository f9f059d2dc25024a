import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';

import type {Theme} from './themes';

export function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      primary: theme.accent,
      background: theme.background,
      card: theme.surface,
      text: theme.text,
      border: theme.border,
      notification: theme.danger,
    },
  };
}
