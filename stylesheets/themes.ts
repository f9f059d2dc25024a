import type {ThemeId} from '../models/preferences';

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  star: string;
  chart: string;
  danger: string;
  headerGradient: [string, string, string];
}

export type ThemeColor = Exclude<keyof Theme, 'isDark' | 'headerGradient'>;

export const themes: Record<ThemeId, Theme> = {
  dawn: {
    isDark: false,
    background: '#FFF8F2',
    surface: '#FFFFFF',
    surfaceMuted: '#FBEDE3',
    border: '#F0DED2',
    text: '#2B1B2A',
    textMuted: '#654F5C',
    accent: '#BC4313',
    onAccent: '#FFFFFF',
    star: '#C47400',
    chart: '#24708A',
    danger: '#B0103C',
    headerGradient: ['#F6C1D0', '#FFCFB0', '#FFF8F2'],
  },
  day: {
    isDark: false,
    background: '#F4FAFD',
    surface: '#FFFFFF',
    surfaceMuted: '#E5F2F9',
    border: '#D5E6EF',
    text: '#0D2433',
    textMuted: '#425C6C',
    accent: '#0A6CB0',
    onAccent: '#FFFFFF',
    star: '#C47400',
    chart: '#087487',
    danger: '#B0103C',
    headerGradient: ['#9FD9F8', '#CDEDFB', '#F4FAFD'],
  },
  dusk: {
    isDark: true,
    background: '#1B1428',
    surface: '#281E3A',
    surfaceMuted: '#34284A',
    border: '#41335A',
    text: '#FBF1F3',
    textMuted: '#D3C8DF',
    accent: '#FF9D6B',
    onAccent: '#2A1208',
    star: '#FFC65C',
    chart: '#A9B4FF',
    danger: '#FF8F87',
    headerGradient: ['#8A3B52', '#47254F', '#1B1428'],
  },
  ocean: {
    isDark: true,
    background: '#061E28',
    surface: '#0D2D3A',
    surfaceMuted: '#143B4A',
    border: '#1D4A5B',
    text: '#EAF8FA',
    textMuted: '#A8C8D1',
    accent: '#4FDCC8',
    onAccent: '#03231F',
    star: '#FFCF66',
    chart: '#74C8F5',
    danger: '#FF8F87',
    headerGradient: ['#0B5666', '#083745', '#061E28'],
  },
  oled: {
    isDark: true,
    background: '#000000',
    surface: '#000000',
    surfaceMuted: '#161616',
    border: '#2B2B2B',
    text: '#FFFFFF',
    textMuted: '#A3A3A3',
    accent: '#FFFFFF',
    onAccent: '#000000',
    star: '#FFD166',
    chart: '#6EC6F0',
    danger: '#FF8F87',
    headerGradient: ['#000000', '#000000', '#000000'],
  },
};

/** Colors for content drawn over photos and illustrations, the same in every theme. */
export const overlayColors = {
  text: '#FFFFFF',
  textMuted: 'rgba(255, 255, 255, 0.82)',
  ink: '#2B1B2A',
  star: '#FFD166',
  danger: '#B0103C',
  badge: 'rgba(16, 12, 20, 0.62)',
  scrim: 'rgba(10, 6, 14, 0.55)',
  shadow: 'rgba(20, 8, 16, 0.28)',
  transparent: 'transparent',
} as const;

/** Darkens the top of a photo for the status bar, and eases out so that no edge shows. */
export const statusBarScrim = [0.45, 0.26, 0.12, 0.03, 0].map(
  alpha => `rgba(10, 6, 14, ${alpha})`,
);
