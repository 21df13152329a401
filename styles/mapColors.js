// The three fills differ in lightness and along the blue-yellow axis, which red-green colour blindness preserves.
export const FIELD_STATUS_COLORS = { active: '#3FA877', harvesting: '#F5B62E', idle: '#C3CBDC' };

const LABEL_ON_LIGHT_FILL = '#04190F';
const LABEL_ON_DARK_FILL = '#FFFFFF';
// The relative luminance at which both label colours have the same contrast.
const LABEL_LUMINANCE_THRESHOLD = 0.195;

const LIGHT_MAP_COLORS = {
  land: '#EDF0E4',
  water: '#BFDDEA',
  border: '#A9B39B',
  gridMinor: '#E0E5D3',
  gridMajor: '#CBD3BA',
  fieldOutline: '#1B4A35',
  caneRow: 'rgba(1, 42, 32, 0.13)',
  neighborFill: '#D5E0C6',
  neighborOutline: '#8FA283',
  draftFill: 'rgba(52, 199, 89, 0.3)',
  draftOutline: '#0B5D3F',
  defectFill: 'rgba(255, 69, 58, 0.2)',
  defect: '#D70015',
  selection: '#FF9500',
  handle: '#FFFFFF',
  position: '#0A84FF',
  positionAccuracy: 'rgba(10, 132, 255, 0.16)',
  panel: 'rgba(255, 255, 255, 0.95)',
  panelBorder: 'rgba(1, 42, 32, 0.14)',
  text: '#14261C',
};

const DARK_MAP_COLORS = {
  ...LIGHT_MAP_COLORS,
  land: '#131C17',
  water: '#0E2C3F',
  border: '#46584C',
  gridMinor: '#1B2620',
  gridMajor: '#2A3930',
  fieldOutline: '#07100B',
  neighborFill: '#27382D',
  neighborOutline: '#55705D',
  draftOutline: '#34C759',
  defect: '#FF6961',
  panel: 'rgba(28, 28, 30, 0.95)',
  panelBorder: 'rgba(255, 255, 255, 0.16)',
  text: '#F2F5EE',
};

export const getMapColors = (theme) => (theme.isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS);

/** Returns the text colour with the higher contrast on `fillColor`, which is written `#RRGGBB`. */
export function pickLabelColor(fillColor) {
  const [red, green, blue] = [1, 3, 5].map(
    (offset) => (parseInt(fillColor.slice(offset, offset + 2), 16) / 255) ** 2.2,
  );
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > LABEL_LUMINANCE_THRESHOLD ? LABEL_ON_LIGHT_FILL : LABEL_ON_DARK_FILL;
}
