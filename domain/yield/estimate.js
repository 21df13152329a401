import { roundTo, sumBy } from '../numbers.js';
import { KILOGRAMS_PER_TONNE } from '../weights.js';

const SQUARE_METRES_PER_HECTARE = 10_000;

export function computeYield({ stalksPerM, stalkWeightKg, rowSpacingM, areaHa }) {
  const tPerHa = (stalksPerM * (SQUARE_METRES_PER_HECTARE / rowSpacingM) * stalkWeightKg) / KILOGRAMS_PER_TONNE;
  return { tonnes: roundTo(tPerHa * areaHa), tPerHa: roundTo(tPerHa) };
}

export function averageSamples(samples) {
  const getMean = (property) => Number((sumBy(samples, (sample) => sample[property]) / samples.length).toPrecision(10));
  return { stalksPerM: getMean('stalksPerM'), stalkWeightKg: getMean('stalkWeightKg') };
}
