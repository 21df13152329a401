import { roundTo, sumBy } from './numbers.js';

export const KILOGRAMS_PER_TONNE = 1000;

export const toTonnes = (weightKg) => roundTo(weightKg / KILOGRAMS_PER_TONNE);

export const sumNetKg = (entries) => sumBy(entries, (entry) => entry.netKg);
