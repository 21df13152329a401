import { darkColors, lightColors } from './colors.js';
import { radius, shadows, sizes, spacing, typography } from './tokens.js';

const tokens = { spacing, radius, sizes, typography, shadows };

export const lightTheme = { ...tokens, isDark: false, colors: lightColors };
export const darkTheme = { ...tokens, isDark: true, colors: darkColors };
