// These return entries of `field.summary.estimates`: `{id, date, tonnes, tPerHa}`, in order of date, then of creation.
import { countDaysBetween } from '../dates.js';

/** An estimate dated later than this after a delivery is of the next crop. */
const MAX_ESTIMATE_DELAY_DAYS = 60;

const isInCycle = ({ date }, plantingDate, previousCutDate) =>
  date >= (plantingDate ?? '') && date > (previousCutDate ?? '');

/** The estimates of the cane that now stands. */
export const listCurrentEstimates = (field) =>
  field.summary.estimates.filter((estimate) => isInCycle(estimate, field.plantingDate, field.lastCutDate));

export const findCurrentEstimate = (field) => listCurrentEstimates(field).at(-1) ?? null;

/** The latest estimate of the cycle that `cut` ends, dated at most 60 days after `deliveryDate`; or null. */
export function findCutEstimate(field, cut, deliveryDate) {
  const isOfCut = (estimate) =>
    isInCycle(estimate, cut.plantingDate, cut.previousCutDate) &&
    countDaysBetween(deliveryDate, estimate.date) <= MAX_ESTIMATE_DELAY_DAYS;
  return field.summary.estimates.findLast(isOfCut) ?? null;
}
