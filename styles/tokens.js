export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 12, button: 14, card: 16, feature: 24, sheet: 32, pill: 999 };

export const sizes = {
  touchTarget: 48,
  control: 52,
  tabBar: 64,
  sideRail: 232,
  readableWidth: 720,
  wideWidth: 1400,
  desktopBreakpoint: 1024,
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.8 },
  pageTitle: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.5, ...tabularFigures },
  figureLarge: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -1, ...tabularFigures },
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' },
};

/** The system face, for browser elements that react-native-web does not style: SVG text and date inputs. */
export const BROWSER_FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
