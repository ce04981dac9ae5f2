import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useThemeColors, useThemeScheme } from './colors';

export function useNavigationTheme(): Theme {
  const scheme = useThemeScheme();
  const colors = useThemeColors();

  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors['error-fill'],
      },
    }),
    [scheme, colors],
  );
}
