import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { parseWithSchema } from '../errors.js';
import { dateSchema } from '../records/schemaParts.js';
import { getCycleStartDate } from './cropCycle.js';
import { listCurrentCuts, MAX_CUT_GAP_DAYS } from './cuts.js';

export const ratoonSchema = z.int().min(0).max(99);

export const cycleInputShape = { lastCutDate: dateSchema.nullish(), ratoon: ratoonSchema.optional() };
const cycleInputSchema = z.object(cycleInputShape);

/** Turns a `lastCutDate` or `ratoon` that differs from the derived one into a new baseline that holds both. */
export function convertCycleInput(values, current) {
  const derived = current ?? { lastCutDate: null, ratoon: 0 };
  const { lastCutDate = derived.lastCutDate, ratoon = derived.ratoon } = parseWithSchema(cycleInputSchema, values);
  if (lastCutDate === derived.lastCutDate && ratoon === derived.ratoon) return values;

  // An unchanged ratoon already counts the delivered cuts that follow an earlier typed date.
  const countedCuts = ratoon === current?.ratoon ? listCurrentCuts({ ...current, baselineCutDate: lastCutDate }) : [];
  const baselineRatoon = Math.max(0, ratoon - countedCuts.filter((cut) => cut.isAfterBaseline).length);
  return { ...values, baselineCutDate: lastCutDate, baselineRatoon };
}

/** The ratoon that a form proposes for a typed cut date: one more when that date is a new cut. */
export function proposeRatoon(field, cutDate) {
  const cycleStartDate = getCycleStartDate(field);
  const isNewCut = Boolean(cycleStartDate && cutDate) && countDaysBetween(cycleStartDate, cutDate) > MAX_CUT_GAP_DAYS;
  return field.ratoon + Number(isNewCut);
}

/** Returns the changed values that end the current planting and start a new one at ratoon 0. */
export function getReplantValues(field, { plantingDate, variety }) {
  const endedPlanting = {
    plantingDate: field.plantingDate,
    variety: field.variety,
    areaHa: field.areaHa,
    baselineCutDate: field.baselineCutDate,
    baselineRatoon: field.baselineRatoon,
  };
  const previousPlantings = [...field.previousPlantings, endedPlanting];
  return { plantingDate, variety, baselineCutDate: null, baselineRatoon: 0, isFallow: false, previousPlantings };
}
