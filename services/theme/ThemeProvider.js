import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { createContext, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../styles/themes.js';

export const ThemeContext = createContext(lightTheme);

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, ground: background, card, text, separator: border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text, border } };
}

/** `preference` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // Keyboards, pickers and scroll bars are drawn by the platform, which needs the scheme too.
  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = theme.isDark ? 'dark' : 'light';
      document.documentElement.style.backgroundColor = theme.colors.ground;
      document.documentElement.style.setProperty('--focus-color', theme.colors.tones.info.fill);
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }
  }, [preference, theme]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}
