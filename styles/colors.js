export const brandColors = { green: '#0B5D3F', darkGreen: '#012A20', brightGreen: '#34C759', white: '#FFFFFF' };

export const HOVER_TINT = 'rgba(142, 142, 147, 0.14)';

const sharedColors = {
  accent: brandColors.brightGreen,
  heroStart: brandColors.green,
  heroEnd: brandColors.darkGreen,
  onHero: brandColors.white,
  onHeroMuted: '#C4E3D3',
  heroInset: 'rgba(255, 255, 255, 0.14)',
  counter: '#D70015',
  onCounter: brandColors.white,
  viewerGround: '#000000',
};

// In a tone, `fill` is for marks, `soft` for backgrounds, and `text` has 4.5:1 contrast on `soft` and on every surface.
export const lightColors = {
  ...sharedColors,
  ground: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F4F4F6',
  track: '#E3E3E8',
  raised: '#FFFFFF',
  separator: '#E5E5EA',
  border: '#8E8E93',
  text: '#111111',
  textMuted: '#5F5F66',
  primary: brandColors.green,
  onPrimary: brandColors.white,
  danger: '#C4221A',
  onDanger: brandColors.white,
  backdrop: 'rgba(0, 0, 0, 0.45)',
  glass: 'rgba(255, 255, 255, 0.72)',
  tones: {
    neutral: { fill: '#8E8E93', soft: '#E9E9EE', text: '#48484F' },
    success: { fill: '#34C759', soft: '#DFF5E5', text: brandColors.green },
    warning: { fill: '#FF9500', soft: '#FFF0D9', text: '#8A4B00' },
    danger: { fill: '#FF453A', soft: '#FFE6E4', text: '#B3201A' },
    info: { fill: '#0A84FF', soft: '#E1EFFF', text: '#0757B0' },
  },
  series: ['#0B5D3F', '#0A84FF', '#D97A00', '#AF52DE', '#6C6C70'],
};

export const darkColors = {
  ...sharedColors,
  ground: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  track: '#2C2C2E',
  raised: '#48484A',
  separator: '#38383A',
  border: '#6C6C70',
  text: '#FFFFFF',
  textMuted: '#A8A8AF',
  primary: brandColors.brightGreen,
  onPrimary: brandColors.darkGreen,
  danger: '#FF6961',
  onDanger: '#2B0503',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  glass: 'rgba(36, 36, 38, 0.78)',
  tones: {
    neutral: { fill: '#8E8E93', soft: '#333336', text: '#D1D1D6' },
    success: { fill: '#34C759', soft: '#14331F', text: '#5FDD80' },
    warning: { fill: '#FF9500', soft: '#3A2708', text: '#FFB547' },
    danger: { fill: '#FF453A', soft: '#3F1715', text: '#FF8A82' },
    info: { fill: '#0A84FF', soft: '#0F2944', text: '#6DB5FF' },
  },
  series: ['#34C759', '#6DB5FF', '#FFB547', '#DA8FFF', '#A8A8AF'],
};
