const NO_VALUE_COLOR = '#C3CBDC';

const numberColors = (prefix, colors) => Object.fromEntries(colors.map((color, index) => [prefix + index, color]));

export const FIELD_STATUS_COLORS = { active: '#3FA877', harvesting: '#F5B62E', idle: NO_VALUE_COLOR };

/** Fills by layer and class key. test/mapColors.test.js checks each palette under three colour vision deficiencies. */
export const LAYER_COLORS = {
  status: FIELD_STATUS_COLORS,
  stage: {
    establishment: '#F5FFA6',
    tillering: '#84C386',
    grand_growth: '#1A7751',
    maturation: '#E18E17',
    harvested: '#643314',
    fallow: NO_VALUE_COLOR,
  },
  variety: {
    ...numberColors('rank', ['#1F9066', '#F0E04A', '#1659CC', '#E8801D', '#BB7EB4']),
    other: '#5B2347',
    none: NO_VALUE_COLOR,
  },
  ratoon: { ...numberColors('range', ['#16764E', '#7AC188', '#FFF7A1', '#D88028', '#6C320A']), none: NO_VALUE_COLOR },
  inspectionAge: {
    ...numberColors('range', ['#1D5FAE', '#5BA7E1', '#F7C948', '#D9622B']),
    never: '#71143B',
    none: NO_VALUE_COLOR,
  },
  candelilla: {
    ...numberColors('range', ['#3C9BAC', '#FCF1A5', '#F09E3A', '#C7302B']),
    damaged: '#5A1450',
    none: NO_VALUE_COLOR,
  },
  irrigation: { high: '#D2402F', medium: '#F7C948', low: '#3B8FD1', none: NO_VALUE_COLOR },
  lastYield: {
    ...numberColors('range', ['#8C4A12', '#E2A23C', '#F4F3A6', '#4FAE8E', '#0A4F4F']),
    none: NO_VALUE_COLOR,
  },
  harvestProgress: {
    notStarted: '#FFF7A1',
    firstHalf: '#7AC188',
    secondHalf: '#16764E',
    overEstimate: '#D88028',
    noEstimate: '#8A6FD8',
    none: NO_VALUE_COLOR,
  },
};

/** Points differ by shape as well as by colour, and a white outline separates them from any fill. */
export const POINT_STYLES = {
  inspection: { color: '#14261C', shape: 'circle' },
  photo: { color: '#D6249F', shape: 'square' },
};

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
  swatchOutline: 'rgba(0, 0, 0, 0.25)',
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
  swatchOutline: 'rgba(255, 255, 255, 0.25)',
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
