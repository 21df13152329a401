import { PRIORITIES } from '../records/enums.js';

export const PEST_HIGH_INCIDENCE_PCT = 20;
export const PEST_HIGH_DAMAGE_GRADE = 4;
const STRESSED_LEAF_ROLLING = 2;

export const getIncidencePct = ({ stemsWithSpittle, stemsSampled }) => (stemsWithSpittle * 100) / stemsSampled;

export const getNymphsPerStem = ({ nymphs, stemsSampled }) => nymphs / stemsSampled;

export const isPestHigh = (candelilla) =>
  getIncidencePct(candelilla) >= PEST_HIGH_INCIDENCE_PCT || candelilla.damageGrade >= PEST_HIGH_DAMAGE_GRADE;

/** High with both rolled leaves and dry soil, medium with either, otherwise low. */
export const getWaterPriority = ({ leafRolling, soilMoisture }) =>
  PRIORITIES[Number(leafRolling >= STRESSED_LEAF_ROLLING) + Number(soilMoisture === 'dry')];
