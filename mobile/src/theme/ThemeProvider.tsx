import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeSchemeContext, type ThemeColors, type ThemePreference } from './colors';
import palette from './palette.json';

function createVariables(colors: ThemeColors): ReturnType<typeof vars> {
  return vars(Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])));
}

const variables = { light: createVariables(palette.light), dark: createVariables(palette.dark) };

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The keyboard and the native pickers follow this setting, not the variables.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <ThemeSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={variables[scheme]} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeSchemeContext>
  );
}
