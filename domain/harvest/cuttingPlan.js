import { buildPlanChanges } from '../calendar/fieldPlans.js';
import { groupBy, indexBy } from '../collections.js';
import { getLaterDate } from '../dates.js';
import { createRuleError } from '../errors.js';
import { getFieldAgeDays, getFieldStage } from '../fields/cropCycle.js';
import { MAX_CUT_GAP_DAYS } from '../fields/cuts.js';
import { getNextCutDate, getPlannedCutDate } from '../fields/nextCut.js';
import { memoizeByRecord } from '../memoize.js';
import { roundTo, sumBy } from '../numbers.js';
import { compareNames, compareValues } from '../text.js';
import { toTonnes } from '../weights.js';
import { findCurrentEstimate } from '../yield/cycleEstimates.js';

function getExpectation(field) {
  const estimate = findCurrentEstimate(field);
  if (estimate) return { basis: 'estimate', expectedTonnes: estimate.tonnes };
  const lastCut = field.cuts.at(-1);
  if (!lastCut?.areaHa) return { basis: 'none', expectedTonnes: null };
  return { basis: 'lastCut', expectedTonnes: toTonnes((lastCut.netKg * field.areaHa) / lastCut.areaHa) };
}

const buildEntry = memoizeByRecord((field, plan, today) => {
  if (['fallow', 'harvested'].includes(getFieldStage(field, today))) return null;
  const cutDate = getNextCutDate(field, plan);
  return {
    id: field.id,
    field,
    plan,
    ageDays: getFieldAgeDays(field, today),
    cutDate,
    isPlanned: cutDate === plan?.plannedCutDate,
    month: getLaterDate(cutDate, today).slice(0, 7),
    ...getExpectation(field),
  };
});

/**
 * Lists the standing `fields`, oldest cane first, as `{id, field, plan, ageDays, cutDate, isPlanned, month, basis,
 * expectedTonnes}`. `month` is that of `cutDate`, or the present one when that date has passed.
 */
export function listCuttingPlan(fields, plans, today) {
  const plansByFieldId = indexBy(plans, (plan) => plan.fieldId);
  return fields
    .map((field) => buildEntry(field, plansByFieldId.get(field.id) ?? null, today))
    .filter(Boolean)
    .sort((first, second) => second.ageDays - first.ageDays || compareNames(first.field.name, second.field.name));
}

export const sumExpectedTonnes = (entries) => roundTo(sumBy(entries, (entry) => entry.expectedTonnes ?? 0));

/** Returns `{month, tonnes, fieldCount}` for each month of the plan's `entries`, in order. */
export const sumPlanByMonth = (entries) =>
  [...groupBy(entries, (entry) => entry.month)]
    .map(([month, monthEntries]) => ({
      month,
      tonnes: sumExpectedTonnes(monthEntries),
      fieldCount: monthEntries.length,
    }))
    .sort((first, second) => compareValues(first.month, second.month));

/** Returns the changes that give each of `entries` the `plannedCutDate`; null removes theirs. */
export function planCuts(entries, plannedCutDate) {
  const earlyEntry = plannedCutDate && entries.find(({ field }) => !getPlannedCutDate(field, { plannedCutDate }));
  if (earlyEntry) {
    const message = `plannedCutDate must be over ${MAX_CUT_GAP_DAYS} days into the cycle of field ${earlyEntry.field.id}`;
    const params = { name: earlyEntry.field.name, dayCount: MAX_CUT_GAP_DAYS };
    throw createRuleError('field_too_young', 'plannedCutDate', message, params);
  }
  return entries.flatMap(({ field, plan }) => buildPlanChanges(field.id, plan, { plannedCutDate }));
}
