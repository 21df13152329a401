import { countDaysBetween, getLaterDate, getLocalDate } from '../dates.js';
import { listCurrentCuts, listEarlierCuts } from './cuts.js';

export const HARVESTED_STAGE_DAYS = 14;

/** Each growth stage with the age in days at which it starts. */
export const GROWTH_STAGES = [
  { stage: 'establishment', startDay: 0 },
  { stage: 'tillering', startDay: 45 },
  { stage: 'grand_growth', startDay: 120 },
  { stage: 'maturation', startDay: 270 },
];

export function deriveCropCycle(field) {
  const currentCuts = listCurrentCuts(field);
  return {
    lastCutDate: currentCuts.at(-1)?.endDate ?? null,
    ratoon: field.baselineRatoon + currentCuts.filter((cut) => cut.isAfterBaseline).length,
    cuts: [...listEarlierCuts(field), ...currentCuts]
      .filter((cut) => cut.hasDeliveries)
      .map(({ startDate, endDate, netKg, ratoon, variety, areaHa }) => ({
        startDate,
        endDate,
        netKg,
        ratoon,
        variety,
        areaHa,
      })),
  };
}

export const getFieldToday = (field, now) => getLocalDate(now, field.timeZone);

/** The later of planting and the last cut; null when the field has neither. */
export const getCycleStartDate = ({ plantingDate, lastCutDate }) => getLaterDate(plantingDate, lastCutDate);

/** Days since the cycle started, or null when the field has no dates. */
export function getFieldAgeDays(field, today) {
  const cycleStartDate = getCycleStartDate(field);
  return cycleStartDate && Math.max(0, countDaysBetween(cycleStartDate, today));
}

export const isFieldFallow = (field, today) =>
  field.isFallow || !getCycleStartDate(field) || (field.plantingDate ?? '') > today;

/** Like `getFieldAgeDays`, but null for a fallow field. */
export const getCaneAgeDays = (field, today) => (isFieldFallow(field, today) ? null : getFieldAgeDays(field, today));

function isRecentlyHarvested(field, today) {
  const lastDay = field.summary.deliveryDays.findLast((day) => !day.isPartialCut);
  if (!lastDay || lastDay.date < (field.plantingDate ?? '')) return false;
  return countDaysBetween(lastDay.date, today) <= HARVESTED_STAGE_DAYS;
}

export function getFieldStage(field, today) {
  if (isFieldFallow(field, today)) return 'fallow';
  if (isRecentlyHarvested(field, today)) return 'harvested';
  const ageDays = getFieldAgeDays(field, today);
  return GROWTH_STAGES.findLast(({ startDay }) => ageDays >= startDay).stage;
}

export function getFieldStatus(field, today) {
  if (field.summary.openFronts.length > 0) return 'harvesting';
  return isFieldFallow(field, today) ? 'idle' : 'active';
}
