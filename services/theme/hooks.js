import { useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes } from '../../styles/tokens.js';
import { ThemeContext } from './ThemeProvider.js';

const styleSheetCaches = { light: new WeakMap(), dark: new WeakMap() };

function getStyleSheet(createStyles, theme) {
  const cache = styleSheetCaches[theme.isDark ? 'dark' : 'light'];
  if (!cache.has(createStyles)) cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  return cache.get(createStyles);
}

export const useTheme = () => useContext(ThemeContext);

/** `createStyles(theme)` must be a module-level function: it runs once per theme, for all component instances. */
export const useStyles = (createStyles) => getStyleSheet(createStyles, useTheme());

export const useIsDesktop = () => useWindowDimensions().width >= sizes.desktopBreakpoint;
