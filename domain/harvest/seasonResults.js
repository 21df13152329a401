import { groupBy } from '../collections.js';
import { countDaysBetween, isDateInRange } from '../dates.js';
import { HARVESTED_STAGE_DAYS } from '../fields/cropCycle.js';
import { listAllCuts } from '../fields/cuts.js';
import { getVarietyKey } from '../fields/varieties.js';
import { memoizeByRecord } from '../memoize.js';
import { roundTo, sumBy } from '../numbers.js';
import { KILOGRAMS_PER_TONNE, sumNetKg, toTonnes } from '../weights.js';
import { findCutEstimate } from '../yield/cycleEstimates.js';

export const DAYS_PER_MONTH = 365.25 / 12;

const divideTonnes = (netKg, divisor) => (divisor > 0 ? roundTo(netKg / KILOGRAMS_PER_TONNE / divisor) : null);

/** By how many percent `value` is above (positive) or below (negative) `reference`; null without a reference. */
export const computeDifferencePct = (value, reference) =>
  reference > 0 ? (100 * (value - reference)) / reference : null;

function isCutInProgress(field, cut, today) {
  const hasOpenFront = field.summary.openFronts.some(({ frontId }) =>
    cut.deliveryDays.some((day) => day.frontId === frontId),
  );
  return hasOpenFront && countDaysBetween(cut.endDate, today) <= HARVESTED_STAGE_DAYS;
}

function getCutAgeDays({ cycleStartDate, previousCutDate, startDate, isAfterBaseline, ratoon }) {
  // A typed cut of a ratoon follows a cut whose date is not recorded.
  const isStartUnknown = !cycleStartDate || (!previousCutDate && !isAfterBaseline && ratoon > 0);
  return isStartUnknown ? null : Math.max(0, countDaysBetween(cycleStartDate, startDate));
}

function buildCutResult(field, cut, today) {
  const { startDate, endDate, plantingDate, variety, ratoon, areaHa, netKg } = cut;
  const ageDays = getCutAgeDays(cut);
  const tonnes = toTonnes(netKg);
  const estimateTonnes = findCutEstimate(field, cut, endDate)?.tonnes ?? null;
  return {
    fieldId: field.id,
    plotId: field.plotId,
    startDate,
    endDate,
    plantingDate,
    variety,
    ratoon,
    areaHa,
    netKg,
    tonnes,
    tPerHa: divideTonnes(netKg, areaHa),
    ageDays,
    ageMonths: ageDays === null ? null : roundTo(ageDays / DAYS_PER_MONTH),
    tPerHaPerMonth: divideTonnes(netKg, (areaHa * (ageDays ?? 0)) / DAYS_PER_MONTH),
    estimateTonnes,
    estimateDifferencePct: computeDifferencePct(tonnes, estimateTonnes),
    isInProgress: isCutInProgress(field, cut, today),
  };
}

const listAllCutResults = memoizeByRecord((field, today) =>
  listAllCuts(field)
    .filter((cut) => cut.hasDeliveries)
    .map((cut) => buildCutResult(field, cut, today)),
);

/** Lists, in date order, the result of each delivered cut of `field` that began from `from` to `to` (both optional). */
export const listCutResults = (field, { from, to, today }) =>
  listAllCutResults(field, today).filter(({ startDate }) => isDateInRange(startDate, { from, to }));

/** `tonnes` covers all `results`. The area and the yields, which are weighted by area, cover the finished cuts. */
function sumCutResults(results) {
  const finishedResults = results.filter((result) => !result.isInProgress);
  const agedResults = finishedResults.filter((result) => result.ageDays > 0);
  const estimatedResults = finishedResults.filter((result) => result.estimateTonnes > 0);
  const areaHa = roundTo(sumBy(finishedResults, (result) => result.areaHa));
  const hectareMonths = sumBy(agedResults, (result) => result.areaHa * result.ageDays) / DAYS_PER_MONTH;
  const estimateTonnes = roundTo(sumBy(estimatedResults, (result) => result.estimateTonnes)) || null;
  return {
    cutCount: results.length,
    inProgressCount: results.length - finishedResults.length,
    tonnes: toTonnes(sumNetKg(results)),
    areaHa,
    tPerHa: divideTonnes(sumNetKg(finishedResults), areaHa),
    tPerHaPerMonth: divideTonnes(sumNetKg(agedResults), hectareMonths),
    estimateTonnes,
    estimateDifferencePct: computeDifferencePct(toTonnes(sumNetKg(estimatedResults)), estimateTonnes),
  };
}

/** Returns the totals for each `value` of `property`: 'plotId', 'variety' or 'ratoon'. */
export function groupCutResults(results, property) {
  const getKey = (result) => (property === 'variety' ? getVarietyKey(result.variety) : result[property]);
  return [...groupBy(results, getKey).values()].map((groupResults) => ({
    value: groupResults[0][property],
    ...sumCutResults(groupResults),
  }));
}

/** Returns `{cuts, total}` for `fields`. `range` is `{from, to, today}`, as for `listCutResults`. */
export function computeSeasonResults(fields, range) {
  const cuts = fields.flatMap((field) => listCutResults(field, range));
  return { cuts, total: sumCutResults(cuts) };
}

/** The result of the latest finished cut of `field`, or null. */
export const findLastCutResult = (field, today) =>
  listCutResults(field, { today }).findLast((result) => !result.isInProgress) ?? null;

/** The t/ha of the latest finished cut, or null. A cut in progress would read as a poor yield. */
export const findLastYield = (field, today) => findLastCutResult(field, today)?.tPerHa ?? null;
