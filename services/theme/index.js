export { useIsDesktop, useStyles, useTheme } from './hooks.js';
export { ThemeProvider } from './ThemeProvider.js';
