import { groupBy } from '../collections.js';
import { countDaysBetween } from '../dates.js';
import { listAllCuts, MAX_CUT_GAP_DAYS } from '../fields/cuts.js';
import { memoizeByRecord } from '../memoize.js';
import { roundTo, sumBy } from '../numbers.js';
import { compareValues } from '../text.js';
import { KILOGRAMS_PER_TONNE, sumNetKg, toTonnes } from '../weights.js';
import { findCurrentEstimate, findCutEstimate } from '../yield/cycleEstimates.js';

/** The cycle of a partial cut on `date` that no full cut has ended. */
function buildUncutCycle(field, cuts, date) {
  const plantingDates = [...field.previousPlantings, field].map(({ plantingDate }) => plantingDate ?? '').sort();
  const getPlantingDate = (day) => plantingDates.findLast((plantingDate) => plantingDate <= day);
  const plantingDate = getPlantingDate(date);
  const previousCutDate = cuts.findLast(({ endDate }) => endDate < date)?.endDate ?? '';
  const days = field.summary.deliveryDays.filter(
    (day) => day.date > previousCutDate && getPlantingDate(day.date) === plantingDate,
  );
  return { plantingDate, previousCutDate, netKg: sumNetKg(days) };
}

const measureField = memoizeByRecord((field, front, today) => {
  const lastDay = field.summary.deliveryDays.findLast((day) => day.frontId === front.id);
  if (!lastDay || (front.status === 'open' && countDaysBetween(lastDay.date, today) > MAX_CUT_GAP_DAYS)) {
    return { field, netKg: 0, estimate: findCurrentEstimate(field), lastDeliveryDate: null };
  }
  const cuts = listAllCuts(field);
  const cut =
    cuts.find(({ deliveryDays }) => deliveryDays.includes(lastDay)) ?? buildUncutCycle(field, cuts, lastDay.date);
  const estimate = findCutEstimate(field, cut, lastDay.date);
  return { field, netKg: cut.netKg, estimate, lastDeliveryDate: lastDay.date };
});

function sumProgress(measures) {
  const totalKg = sumNetKg(measures);
  const estimatedMeasures = measures.filter(({ estimate }) => estimate?.tonnes > 0);
  const hasEstimate = estimatedMeasures.length > 0;
  const netKg = hasEstimate ? sumNetKg(estimatedMeasures) : totalKg;
  const estimateTonnes = hasEstimate ? roundTo(sumBy(estimatedMeasures, ({ estimate }) => estimate.tonnes)) : null;
  return {
    netTonnes: toTonnes(netKg),
    estimateTonnes,
    progressPct: hasEstimate ? (100 * netKg) / roundTo(estimateTonnes * KILOGRAMS_PER_TONNE) : null,
    otherTonnes: toTonnes(totalKg - netKg),
    totalTonnes: toTonnes(totalKg),
  };
}

/**
 * Returns the progress of `front`, with that of its `plots` (`plotId`) and `fields` (`fieldId`, `plotId`,
 * `lastDeliveryDate`). `fields` are the records of `front.fieldIds`. Each progress has:
 *
 * - `netTonnes`, `estimateTonnes` and the unrounded `progressPct`, over the fields that have an estimate. When none has
 *   one, `netTonnes` covers them all and the other two are null.
 * - `otherTonnes`, which `netTonnes` leaves out, and `totalTonnes`, their sum.
 */
export function computeFrontProgress(front, fields, today) {
  const measures = fields.map((field) => measureField(field, front, today));
  return {
    ...sumProgress(measures),
    plots: [...groupBy(measures, ({ field }) => field.plotId)].map(([plotId, plotMeasures]) => ({
      plotId,
      ...sumProgress(plotMeasures),
    })),
    fields: measures.map((measure) => ({
      fieldId: measure.field.id,
      plotId: measure.field.plotId,
      lastDeliveryDate: measure.lastDeliveryDate,
      ...sumProgress([measure]),
    })),
  };
}

/** Returns `{date, tonnes, deliveryCount}` in date order, over the delivery days of `fields` that pass `isIncluded`. */
export function sumDeliveryDays(fields, isIncluded) {
  const days = fields.flatMap((field) => field.summary.deliveryDays.filter(isIncluded));
  return [...groupBy(days, (day) => day.date)]
    .map(([date, entries]) => ({
      date,
      tonnes: toTonnes(sumNetKg(entries)),
      deliveryCount: sumBy(entries, (entry) => entry.count),
    }))
    .sort((first, second) => compareValues(first.date, second.date));
}
