import { useColorScheme } from 'react-native';

/** Colours that are identical in light and dark mode. */
export const palette = {
  cyan: '#00BCD4',
  cyanEdge: '#008FA3',
  accent: '#FF9800',
  accentEdge: '#C96F00',
  right: '#10B981',
  rightEdge: '#0A8A60',
  wrong: '#EF4444',
  danger: '#B91C1C',
  dangerEdge: '#7F1D1D',
  gold: '#FFD54A',
  goldEdge: '#D9A400',
  cream: '#FFF6DD',
  ink: '#1F2937',
  slate: '#94A3B8',
  mist: '#CBD5E1',
  white: '#FFFFFF',
} as const;

export const lightTheme = {
  isDark: false,
  primary: '#00BCD4',
  /** The primary hue at 4.5:1 contrast on `page` and `card`. */
  primaryText: '#00707F',
  primaryTint: '#D9F5F9',
  page: '#F0F4F8',
  card: '#FFFFFF',
  border: '#D5DEE8',
  text: '#1F2937',
  mutedText: '#556274',
  rightText: '#047857',
  wrongText: '#B91C1C',
  accentText: '#9A4A00',
  accentTint: '#FFF1D6',
};

export type Theme = typeof lightTheme;

const darkTheme: Theme = {
  isDark: true,
  primary: '#22D3EE',
  primaryText: '#22D3EE',
  primaryTint: '#16404F',
  page: '#0F172A',
  card: '#1E293B',
  border: '#3A4A61',
  text: '#F3F4F6',
  mutedText: '#A9B5C6',
  rightText: '#34D399',
  wrongText: '#FCA5A5',
  accentText: '#FFB74D',
  accentTint: '#43351F',
};

export const spacing = { small: 8, medium: 16, large: 24 } as const;
export const radii = { small: 8, medium: 16, large: 24, pill: 999 } as const;
export const shadows = {
  soft: '0 2px 6px rgba(15, 23, 42, 0.12)',
  raised: '0 4px 12px rgba(15, 23, 42, 0.18)',
} as const;
export const fonts = { heading: 'Fredoka-SemiBold', body: 'Numpaw-Regular', math: 'Numpaw-Bold' } as const;
export const touchSizes = { minimum: 48, main: 64 } as const;
export const MAX_CONTENT_WIDTH = 640;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
