import { groupBy } from '../collections.js';
import { getFieldStage, getFieldStatus, isFieldFallow } from '../fields/cropCycle.js';
import { sumAreaHa } from '../fields/fieldLists.js';
import { getVarietyKey, rankVarieties } from '../fields/varieties.js';
import { findLastYield } from '../harvest/seasonResults.js';
import { countDaysSinceInspection, findCycleCandelilla } from '../inspections/fieldHealth.js';
import { PEST_HIGH_DAMAGE_GRADE, PEST_HIGH_INCIDENCE_PCT } from '../inspections/findings.js';
import { FIELD_STAGES, FIELD_STATUSES, PRIORITIES } from '../records/enums.js';
import { findOpenFrontProgress } from './measures.js';

const MAX_VARIETY_CLASS_COUNT = 5;
const RATOON_BREAKS = [1, 2, 3, 4];
const INCIDENCE_BREAKS_PCT = [5, 10, PEST_HIGH_INCIDENCE_PCT];
const YIELD_BREAKS_T_PER_HA = [60, 80, 100, 120];
const HALFWAY_PCT = 50;

const createClasses = (keys) => keys.map((key) => ({ key }));

/** Returns the classes `range0`, `range1`... Each holds the values from `min` up to, but excluding, `limit`. */
const createRangeClasses = (breaks) =>
  [0, ...breaks].map((min, index) => ({ key: `range${index}`, min, limit: breaks[index] ?? null }));

const getRangeKey = (breaks, value) =>
  value === null ? 'none' : `range${breaks.findLastIndex((min) => value >= min) + 1}`;

function createVarietyScale({ today }, fields) {
  const varieties = rankVarieties(fields.filter((field) => !isFieldFallow(field, today)));
  const classes = varieties.slice(0, MAX_VARIETY_CLASS_COUNT).map((name, index) => ({ key: `rank${index}`, name }));
  const keysByVariety = new Map(classes.map(({ key, name }) => [getVarietyKey(name), key]));
  return {
    classes: [...classes, ...createClasses(['other', 'none'])],
    classify: (field) =>
      isFieldFallow(field, today) || !field.variety
        ? 'none'
        : (keysByVariety.get(getVarietyKey(field.variety)) ?? 'other'),
  };
}

function createInspectionAgeScale({ today, inspectionGapDays }) {
  const breaks = [1 / 3, 1, 2].map((factor) => Math.round(inspectionGapDays * factor) + 1);
  return {
    classes: [...createRangeClasses(breaks), ...createClasses(['never', 'none'])],
    classify(field) {
      if (isFieldFallow(field, today)) return 'none';
      return field.lastInspectionAt ? getRangeKey(breaks, countDaysSinceInspection(field, today)) : 'never';
    },
  };
}

function classifyCandelilla(field) {
  const incidencePct = findCycleCandelilla(field)?.incidencePct ?? null;
  if (field.pestHigh && incidencePct < PEST_HIGH_INCIDENCE_PCT) return 'damaged';
  return getRangeKey(INCIDENCE_BREAKS_PCT, incidencePct);
}

function classifyHarvestProgress(field, today) {
  const progress = findOpenFrontProgress(field, today);
  if (!progress) return 'none';
  if (progress.netTonnes === 0) return 'notStarted';
  if (progress.progressPct === null) return 'noEstimate';
  if (progress.progressPct > 100) return 'overEstimate';
  return progress.progressPct < HALFWAY_PCT ? 'firstHalf' : 'secondHalf';
}

/** By layer name, `(context, fields) => {classes, classify(field)}`. The class `none` holds the fields with no value. */
const SCALE_FACTORIES = {
  status: ({ today }) => ({
    classes: createClasses(FIELD_STATUSES),
    classify: (field) => getFieldStatus(field, today),
  }),
  stage: ({ today }) => ({ classes: createClasses(FIELD_STAGES), classify: (field) => getFieldStage(field, today) }),
  variety: createVarietyScale,
  ratoon: ({ today }) => ({
    classes: [...createRangeClasses(RATOON_BREAKS), { key: 'none' }],
    classify: (field) => getRangeKey(RATOON_BREAKS, isFieldFallow(field, today) ? null : field.ratoon),
  }),
  inspectionAge: createInspectionAgeScale,
  candelilla: () => ({
    classes: [
      ...createRangeClasses(INCIDENCE_BREAKS_PCT),
      { key: 'damaged', grade: PEST_HIGH_DAMAGE_GRADE },
      { key: 'none' },
    ],
    classify: classifyCandelilla,
  }),
  irrigation: () => ({
    classes: createClasses(['none', ...PRIORITIES].reverse()),
    classify: (field) => field.irrigationPriority ?? 'none',
  }),
  lastYield: ({ today }) => ({
    classes: [...createRangeClasses(YIELD_BREAKS_T_PER_HA), { key: 'none' }],
    classify: (field) => getRangeKey(YIELD_BREAKS_T_PER_HA, findLastYield(field, today)),
  }),
  harvestProgress: ({ today }) => ({
    classes: createClasses(['notStarted', 'firstHalf', 'secondHalf', 'overEstimate', 'noEstimate', 'none']),
    classify: (field) => classifyHarvestProgress(field, today),
  }),
};

export const LAYER_NAMES = Object.keys(SCALE_FACTORIES);

/**
 * Returns every class of the layer in legend order, each with its `key`, `fields` and `areaHa`. It reads only the
 * fields' own summaries. `context` is `{today, inspectionGapDays}`.
 */
export function classifyFields(layerName, fields, context) {
  const { classes, classify } = SCALE_FACTORIES[layerName](context, fields);
  const fieldsByKey = groupBy(fields, classify);
  return classes.map((layerClass) => {
    const classFields = fieldsByKey.get(layerClass.key) ?? [];
    return { ...layerClass, fields: classFields, areaHa: sumAreaHa(classFields) };
  });
}
