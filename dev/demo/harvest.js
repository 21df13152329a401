import { createRecord } from '@zafral/domain/mutations/changes.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { KILOGRAMS_PER_TONNE } from '@zafral/domain/weights.js';
import { computeYield } from '@zafral/domain/yield/estimate.js';
import { CUT_DURATION_DAYS } from './land.js';

const TRUCK_COUNT = 7;
const WEIGHBRIDGE_STEP_KG = 20;
const ESTIMATE_DAYS_BEFORE_CUT = [90, 30];
// Fields take these in turn, so that every front has one that passes its estimate.
const ESTIMATE_BIASES = [1.06, 0.88, 1.02, 1.08, 0.97];

const roundToScaleStep = (weightKg) => Math.round(weightKg / WEIGHBRIDGE_STEP_KG) * WEIGHBRIDGE_STEP_KG;

function createEstimate(field, meanTPerHa, day, { random, getDate }) {
  const tPerHa = meanTPerHa * random.nextFloat(0.97, 1.03);
  const samples = Array.from({ length: 3 }, () => {
    const stalksPerM = random.nextDecimal(10, 14, 1);
    const unitYield = computeYield({ stalksPerM, stalkWeightKg: 1, rowSpacingM: field.values.rowSpacingM, areaHa: 1 });
    return { stalksPerM, stalkWeightKg: roundTo(tPerHa / unitYield.tPerHa) };
  });
  return createRecord('yieldEstimate', { id: random.nextUuid(), fieldId: field.id, date: getDate(day), samples });
}

/** Returns one estimate before each cut of a past season, and up to two before this season's. */
export function generateEstimates(fields, context) {
  return fields.flatMap((field, index) =>
    field.cuts.flatMap((cut) =>
      ESTIMATE_DAYS_BEFORE_CUT.slice(cut === field.cuts.at(-1) ? 0 : 1)
        .map((dayCount) => cut.startDay - dayCount)
        .filter((day) => day < 0)
        .map((day) =>
          createEstimate(field, cut.tPerHa * ESTIMATE_BIASES[index % ESTIMATE_BIASES.length], day, context),
        ),
    ),
  );
}

/** Returns the loads that have left `field` by today. */
function listLoads({ field, cut }, loadTonnes, { random, getInstant }) {
  const tonnes = cut.tPerHa * field.areaHa;
  const loadCount = Math.max(CUT_DURATION_DAYS, Math.round(tonnes / loadTonnes));
  return Array.from(
    { length: loadCount },
    (_, index) => ((index + random.nextFloat(0.1, 0.9)) / loadCount) * CUT_DURATION_DAYS,
  )
    .filter((elapsedDays) => cut.startDay + elapsedDays < 1)
    .map((elapsedDays) => ({
      fieldId: field.id,
      date: getInstant(cut.startDay + Math.floor(elapsedDays), elapsedDays % 1),
      netKg: roundToScaleStep((tonnes / loadCount) * KILOGRAMS_PER_TONNE * random.nextFloat(0.88, 1.12)),
    }));
}

/** Returns a front for each group of plots and season that has begun, and its deliveries of about `loadTonnes`. */
export function generateHarvest({ farmId, fields, loadTonnes }, context) {
  const { random, language, getDate } = context;
  const fieldCutsByFront = {};
  for (const field of fields) {
    for (const cut of field.cuts)
      (fieldCutsByFront[`${field.groupIndex}/${cut.seasonIndex}`] ??= []).push({ field, cut });
  }

  const fronts = [];
  const loads = [];
  for (const fieldCuts of Object.values(fieldCutsByFront)) {
    if (fieldCuts.every(({ cut }) => cut.startDay > 0)) continue;
    const [first] = fieldCuts;
    const front = {
      id: random.nextUuid(),
      farmId,
      name: `${{ en: 'Front', es: 'Frente' }[language]} ${first.field.groupIndex + 1}, ${getDate(first.cut.startDay).slice(0, 4)}`,
      fieldIds: fieldCuts.map(({ field }) => field.id),
      status: fieldCuts.some(({ cut }) => cut.endDay >= 0) ? 'open' : 'closed',
    };
    fronts.push(front);
    for (const fieldCut of fieldCuts) {
      loads.push(...listLoads(fieldCut, loadTonnes, context).map((load) => ({ ...load, frontId: front.id })));
    }
  }

  const trucks = Array.from({ length: TRUCK_COUNT }, (_, index) => ({
    truck: `T-${11 + index}`,
    tareKg: roundToScaleStep(loadTonnes * KILOGRAMS_PER_TONNE * random.nextFloat(0.42, 0.52)),
  }));
  const firstTicketNumber = random.nextInteger(20_000, 60_000);
  const deliveries = loads
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date))
    .map(({ netKg, ...load }, index) => {
      const { truck, tareKg } = trucks[index % TRUCK_COUNT];
      return {
        id: random.nextUuid(),
        ...load,
        ticket: String(firstTicketNumber + index),
        truck,
        tareKg,
        grossKg: tareKg + netKg,
      };
    });
  return [
    ...fronts.map((front) => createRecord('harvestFront', front)),
    ...deliveries.map((delivery) => createRecord('delivery', delivery)),
  ];
}
