import { getLaterDate } from '../dates.js';
import { createRuleError } from '../errors.js';
import { getReplantValues } from '../fields/baseline.js';
import { getCycleStartDate } from '../fields/cropCycle.js';
import { updateRecord } from '../mutations/changes.js';
import { dateSchema } from '../records/schemaParts.js';
import { field as fieldType } from '../records/types/land.js';
import { computeDifferencePct } from './seasonResults.js';

/** By how many percent a ratoon's yield must fall short of each reference for its field to be a replant candidate. */
export const REPLANT_SHORTFALL_PCT = { belowAverage: 20, belowBestCut: 25 };

export const replantFormSchema = fieldType.schema
  .pick({ variety: true, rowSpacingM: true })
  .extend({ plantingDate: dateSchema });

/**
 * Lists `{reason, shortfallPct}` for each reason to replant `field` that `result` (see listCutResults) gives. Only the
 * field's latest cut gives any, once it is finished, and plant cane never does. `averageTPerHa` may be null.
 */
export function listReplantReasons(field, result, averageTPerHa) {
  if (result.endDate !== getCycleStartDate(field) || result.isInProgress || !result.ratoon) return [];
  const getYield = ({ netKg, areaHa }) => netKg / areaHa;
  const plantingCuts = field.cuts.filter(({ startDate }) => startDate >= (field.plantingDate ?? ''));
  const differencesPct = {
    belowAverage: computeDifferencePct(result.tPerHa, averageTPerHa),
    belowBestCut: computeDifferencePct(getYield(result), Math.max(...plantingCuts.map(getYield))),
  };
  return Object.keys(REPLANT_SHORTFALL_PCT)
    .map((reason) => ({ reason, shortfallPct: -differencesPct[reason] }))
    .filter(({ reason, shortfallPct }) => shortfallPct >= REPLANT_SHORTFALL_PCT[reason]);
}

/** The last day of the present planting's records. A new planting on or before it would take over its deliveries. */
export const getLastCropDate = (field) =>
  getLaterDate(getCycleStartDate(field), field.summary.deliveryDays.at(-1)?.date ?? null);

/** Returns the change that replants `field` with the values of `replantFormSchema`. */
export function replantField(field, { rowSpacingM, ...planting }) {
  const lastCropDate = getLastCropDate(field);
  if (lastCropDate && planting.plantingDate <= lastCropDate) {
    throw createRuleError('replant_too_early', 'plantingDate', `plantingDate must be after ${lastCropDate}`);
  }
  return updateRecord('field', field, { ...getReplantValues(field, planting), rowSpacingM });
}

/** A planting without a date cannot be restored: only an import may leave `plantingDate` empty. */
export const canUndoReplanting = (field) =>
  Boolean(field.previousPlantings.at(-1)?.plantingDate) && field.lastCutDate === null;

/** Returns the change that restores the planting that the last replanting ended. */
export function undoReplanting(field) {
  const { areaHa, ...planting } = field.previousPlantings.at(-1);
  return updateRecord('field', field, { ...planting, previousPlantings: field.previousPlantings.slice(0, -1) });
}
