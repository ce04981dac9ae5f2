import { createContext, useContext } from 'react';

import palette from './palette.json';

type ThemeScheme = keyof typeof palette;
export type ThemePreference = ThemeScheme | 'system';
export type ColorToken = keyof typeof palette.light;
export type ThemeColors = Record<ColorToken, string>;

export const ThemeSchemeContext = createContext<ThemeScheme>('light');

export function useThemeScheme(): ThemeScheme {
  return useContext(ThemeSchemeContext);
}

/** Returns the active palette, for props that take a color value instead of a class name. */
export function useThemeColors(): ThemeColors {
  return palette[useThemeScheme()];
}
