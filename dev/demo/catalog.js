// Model-labelled sample values, not agronomic advice.

export const CREWS = {
  irrigation: { name: { en: 'Irrigation crew', es: 'Cuadrilla de riego' }, workerCount: 5 },
  spraying: { name: { en: 'Spraying crew', es: 'Cuadrilla de aplicación' }, workerCount: 6 },
  cultivation: { name: { en: 'Cultivation crew', es: 'Cuadrilla de cultivo' }, workerCount: 9 },
};

const TRACTOR = { en: 'Tractor', es: 'Tractor' };

export const MACHINES = {
  lightTractor: { name: { en: '90 hp tractor', es: 'Tractor de 90 hp' }, kind: TRACTOR, fuelLPerHour: 9 },
  heavyTractor: { name: { en: '180 hp tractor', es: 'Tractor de 180 hp' }, kind: TRACTOR, fuelLPerHour: 21 },
  pump: { name: { en: 'Canal pump', es: 'Motobomba del canal' }, kind: { en: 'Pump', es: 'Bomba' }, fuelLPerHour: 6 },
};

const TILLAGE = { en: 'Tillage', es: 'Labranza' };
const APPLICATION = { en: 'Application', es: 'Aplicación' };

export const IMPLEMENTS = {
  sprayer: { name: { en: '600 L boom sprayer', es: 'Asperjadora de 600 L' }, kind: APPLICATION },
  spreader: { name: { en: 'Fertiliser spreader', es: 'Abonadora' }, kind: APPLICATION },
  subsoiler: { name: { en: 'Three-shank subsoiler', es: 'Subsolador de tres cuerpos' }, kind: TILLAGE },
  hiller: { name: { en: 'Disc hiller', es: 'Aporcador de discos' }, kind: TILLAGE },
};

export const PRODUCTS = {
  urea: { name: { en: 'Urea 46%', es: 'Urea 46%' }, category: 'fertilizer', unit: 'kg' },
  compound: { name: { en: 'NPK 10-26-26', es: 'NPK 10-26-26' }, category: 'fertilizer', unit: 'kg' },
  potash: { name: { en: 'Potassium chloride', es: 'Cloruro de potasio' }, category: 'fertilizer', unit: 'kg' },
  pendimethalin: { name: { en: 'Pendimethalin 400', es: 'Pendimetalina 400' }, category: 'herbicide', unit: 'L' },
  ametryn: { name: { en: 'Ametryn 500', es: 'Ametrina 500' }, category: 'herbicide', unit: 'L' },
  amine: { name: { en: '2,4-D amine', es: '2,4-D amina' }, category: 'herbicide', unit: 'L' },
  gypsum: { name: { en: 'Gypsum', es: 'Yeso agrícola' }, category: 'amendment', unit: 't' },
  fungus: { name: { en: 'Metarhizium', es: 'Metarhizium' }, category: 'other', unit: 'kg' },
  ripener: { name: { en: 'Trinexapac-ethyl', es: 'Trinexapac-etil' }, category: 'other', unit: 'L' },
};

const IRRIGATING = { type: 'irrigation', crew: 'irrigation', machine: 'pump', haPerHour: 0.5 };
const SPRAYING = {
  type: 'application',
  crew: 'spraying',
  machine: 'lightTractor',
  implement: 'sprayer',
  haPerHour: 1.6,
};
const SPREADING = {
  type: 'fertilisation',
  crew: 'cultivation',
  machine: 'lightTractor',
  implement: 'spreader',
  haPerHour: 1.2,
};
const TILLING = { type: 'mechanical', crew: 'cultivation', machine: 'heavyTractor', haPerHour: 0.9 };

/** `offsets` holds the days from each anchor of the farm's plan; `rates` the amount of each product per hectare. */
export const ACTIVITIES = {
  subsoiling: {
    ...TILLING,
    title: { en: 'Subsoiling', es: 'Subsolado' },
    implement: 'subsoiler',
    offsets: { planting: -45, cut: 12 },
  },
  firstIrrigation: {
    ...IRRIGATING,
    title: { en: 'First irrigation', es: 'Primer riego' },
    offsets: { planting: 1, cut: 15 },
  },
  preEmergence: {
    ...SPRAYING,
    title: { en: 'Pre-emergence herbicide', es: 'Herbicida preemergente' },
    offsets: { planting: 9, cut: 18 },
    rates: { pendimethalin: 3 },
  },
  baseFertiliser: {
    ...SPREADING,
    title: { en: 'Base fertiliser', es: 'Abono de fondo' },
    offsets: { planting: 0, cut: 25 },
    rates: { compound: 300 },
  },
  gapFilling: {
    type: 'other',
    crew: 'cultivation',
    title: { en: 'Gap filling', es: 'Resiembra' },
    offsets: { planting: 40, cut: 30 },
  },
  postEmergence: {
    ...SPRAYING,
    title: { en: 'Post-emergence herbicide', es: 'Herbicida postemergente' },
    offsets: { planting: 60, cut: 55 },
    rates: { ametryn: 4, amine: 1.5 },
  },
  nitrogen: {
    ...SPREADING,
    title: { en: 'Nitrogen top dressing', es: 'Reabono con nitrógeno' },
    offsets: { planting: 45, cut: 60 },
    rates: { urea: 200, potash: 100 },
  },
  hilling: {
    ...TILLING,
    title: { en: 'Hilling up', es: 'Aporque' },
    implement: 'hiller',
    offsets: { planting: 90, cut: 65 },
  },
  irrigation: {
    ...IRRIGATING,
    title: { en: 'Furrow irrigation', es: 'Riego por surcos' },
    offsets: { planting: 120, cut: 120 },
  },
  ripening: {
    ...SPRAYING,
    title: { en: 'Ripener', es: 'Madurante' },
    offsets: { next_cut: -42 },
    rates: { ripener: 0.8 },
  },
  lastIrrigation: { ...IRRIGATING, title: { en: 'Last irrigation', es: 'Último riego' }, offsets: { next_cut: -40 } },
  pestControl: {
    ...SPRAYING,
    title: { en: 'Candelilla control', es: 'Control de candelilla' },
    rates: { fungus: 0.5 },
  },
  amendment: { ...SPREADING, title: { en: 'Spread gypsum', es: 'Aplicar yeso' }, rates: { gypsum: 1.2 } },
  drainCleaning: { type: 'other', crew: 'irrigation', title: { en: 'Clear the drains', es: 'Limpiar los drenajes' } },
};
