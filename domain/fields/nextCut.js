import { addDaysToDate, countDaysBetween } from '../dates.js';
import { getCycleStartDate } from './cropCycle.js';
import { MAX_CUT_GAP_DAYS } from './cuts.js';

const DEFAULT_CYCLE_DAYS = 365;

/** The date of `plan`, which may be missing, while it is more than 120 days into the cycle; else null. */
export function getPlannedCutDate(field, plan) {
  const cycleStartDate = getCycleStartDate(field);
  if (!cycleStartDate || !plan?.plannedCutDate) return null;
  return countDaysBetween(cycleStartDate, plan.plannedCutDate) > MAX_CUT_GAP_DAYS ? plan.plannedCutDate : null;
}

/** The planned cut date, else 365 days into the cycle. Null for a field with neither a planting nor a cut date. */
export function getNextCutDate(field, plan) {
  const cycleStartDate = getCycleStartDate(field);
  return cycleStartDate && (getPlannedCutDate(field, plan) ?? addDaysToDate(cycleStartDate, DEFAULT_CYCLE_DAYS));
}
