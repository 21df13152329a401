import { countDaysBetween, getLaterDate } from '../dates.js';
import { roundTo } from '../numbers.js';
import { sumNetKg } from '../weights.js';

/** Days further apart than this belong to different cuts. */
export const MAX_CUT_GAP_DAYS = 120;

function groupDatesIntoCuts(dates) {
  const cuts = [];
  for (const date of [...dates].sort()) {
    const lastCut = cuts.at(-1);
    if (lastCut && countDaysBetween(lastCut.endDate, date) <= MAX_CUT_GAP_DAYS) lastCut.endDate = date;
    else cuts.push({ startDate: date, endDate: date });
  }
  return cuts;
}

function listPlantingCuts(planting, nextPlantingDate, deliveryDays) {
  const { plantingDate, baselineCutDate, baselineRatoon, variety, areaHa } = planting;
  const days = deliveryDays.filter(
    ({ date }) => date >= (plantingDate ?? '') && (!nextPlantingDate || date < nextPlantingDate),
  );
  if (days.length === 0 && !baselineCutDate) return [];
  const fullCutDates = days.filter((day) => !day.isPartialCut).map((day) => day.date);
  const cuts = groupDatesIntoCuts(baselineCutDate ? [...fullCutDates, baselineCutDate] : fullCutDates);
  const baselineCutCount = cuts.filter((cut) => cut.startDate <= (baselineCutDate ?? '')).length;

  return cuts.map(({ startDate, endDate }, index) => {
    const previousEndDate = cuts[index - 1]?.endDate ?? null;
    const cycleDays = days.filter(({ date }) => date > (previousEndDate ?? '') && date <= endDate);
    return {
      startDate,
      endDate,
      netKg: roundTo(sumNetKg(cycleDays)),
      ratoon: baselineRatoon === null ? null : Math.max(0, baselineRatoon + index - baselineCutCount),
      variety,
      areaHa,
      plantingDate,
      previousCutDate: previousEndDate,
      cycleStartDate: getLaterDate(plantingDate, previousEndDate),
      isAfterBaseline: index >= baselineCutCount,
      hasDeliveries: cycleDays.some((day) => !day.isPartialCut),
      deliveryDays: cycleDays,
    };
  });
}

/**
 * Lists the cuts of the current planting in date order, the typed one included. Each has the ratoon of the cane that
 * was cut, and the `deliveryDays` and `netKg` of its whole cycle, partial cuts included.
 */
export const listCurrentCuts = (field) => listPlantingCuts(field, null, field.summary.deliveryDays);

/** Lists the cuts before the current planting. Those before the first known planting have no ratoon or variety. */
export function listEarlierCuts(field) {
  const knownPlantings = [...field.previousPlantings, field];
  const unknownPlanting = {
    plantingDate: null,
    baselineCutDate: null,
    baselineRatoon: null,
    variety: '',
    areaHa: knownPlantings[0].areaHa,
  };
  return [unknownPlanting, ...field.previousPlantings].flatMap((planting, index) => {
    // A corrected date can put plantings out of order; the earliest later one ends this one, so no day counts twice.
    const [nextPlantingDate] = knownPlantings
      .slice(index)
      .map(({ plantingDate }) => plantingDate ?? '')
      .sort();
    return nextPlantingDate ? listPlantingCuts(planting, nextPlantingDate, field.summary.deliveryDays) : [];
  });
}

export const listAllCuts = (field) => [...listEarlierCuts(field), ...listCurrentCuts(field)];
