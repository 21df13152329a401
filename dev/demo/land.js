import { computeAreaHa } from '@zafral/domain/geometry/area.js';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { DEMO_TIME_ZONE } from './generatorContext.js';
import { generateLayout } from './layout.js';

export const CUT_DURATION_DAYS = 3;

const YEAR_DAYS = 365;
const PLOT_NAMES = [
  'El Samán',
  'La Ceiba',
  'Los Mangos',
  'La Vega',
  'El Canal',
  'La Laguna',
  'Las Garzas',
  'El Puente',
];
// The day on which each group of plots is cut this season. They are spread so that every growth stage occurs.
const GROUP_CUT_DAYS = [0, -165, 45, -78, -30, -132, 80, -105];
const T_PER_HA_BY_VARIETY = {
  'CP72-2086': 108,
  'CR87-339': 118,
  'CC 85-92': 124,
  'C323-68': 98,
  'B80-408': 92,
  RB845210: 112,
};
const YIELD_RETAINED_PER_RATOON = 0.93;
// A further loss each season, which makes a field a replant candidate.
const YIELD_RETAINED_WHEN_DECLINING = 0.86;

/** Returns the cuts of the two past seasons and of this one, which can lie ahead. */
function planCuts({ startDay, baselineRatoon, variety, isDeclining, random }) {
  const plantCaneTPerHa = T_PER_HA_BY_VARIETY[variety] * random.nextFloat(0.82, 1.02);
  return [0, 1, 2].map((seasonIndex) => {
    const seasonStartDay = startDay - (2 - seasonIndex) * YEAR_DAYS;
    const declineFactor = isDeclining ? YIELD_RETAINED_WHEN_DECLINING ** seasonIndex : 1;
    return {
      seasonIndex,
      startDay: seasonStartDay,
      endDay: seasonStartDay + CUT_DURATION_DAYS - 1,
      tPerHa:
        plantCaneTPerHa *
        declineFactor *
        YIELD_RETAINED_PER_RATOON ** (baselineRatoon + seasonIndex) *
        random.nextFloat(0.95, 1.05),
    };
  });
}

function planCrop({ startDay, isReplanted, isDeclining }, { random, getDate }) {
  const pickVariety = () => random.pickItem(Object.keys(T_PER_HA_BY_VARIETY));
  const variety = pickVariety();
  const baselineRatoon = isReplanted ? 3 : random.pickItem([0, 0, 0, 1, 1, 2, 3]);
  const cuts = planCuts({ startDay, baselineRatoon, variety, isDeclining, random });
  const lastCutDay = Math.min(0, cuts.findLast((cut) => cut.startDay <= 0).endDay);
  const firstPlanting = {
    variety,
    baselineRatoon,
    plantingDate: getDate(cuts[0].startDay - baselineRatoon * YEAR_DAYS - random.nextInteger(385, 420)),
    baselineCutDate: baselineRatoon > 0 ? getDate(cuts[0].startDay - YEAR_DAYS) : null,
  };
  if (!isReplanted) return { cuts, cycleStartDay: lastCutDay, plantings: [firstPlanting] };
  const cycleStartDay = lastCutDay + 55;
  return {
    cuts,
    cycleStartDay,
    plantings: [firstPlanting, { variety: pickVariety(), plantingDate: getDate(cycleStartDay) }],
  };
}

function planPlot({ farmId, plotIndex, fieldLayouts }, context) {
  const { random, language } = context;
  const groupIndex = plotIndex % GROUP_CUT_DAYS.length;
  const repeatIndex = Math.floor(plotIndex / GROUP_CUT_DAYS.length);
  const name = repeatIndex === 0 ? PLOT_NAMES[groupIndex] : `${PLOT_NAMES[groupIndex]} ${repeatIndex + 1}`;
  const plot = { id: random.nextUuid(), farmId, name, code: `L${plotIndex + 1}` };
  const cutDay = GROUP_CUT_DAYS[groupIndex] + (repeatIndex === 0 ? 0 : random.nextInteger(-15, 15));

  const fields = fieldLayouts.map(({ geometry, interiorPosition }, index) => {
    // Cutting moves on every two days, and the plot's middle field is half cut on `cutDay`.
    const startDay = cutDay + 2 * (index - Math.floor(fieldLayouts.length / 2)) - 1;
    const isReplanted = cutDay < -70 && index === 1;
    const isDeclining = cutDay < -70 && index === 2;
    const { cuts, cycleStartDay, plantings } = planCrop({ startDay, isReplanted, isDeclining }, context);
    const areaHa = computeAreaHa(geometry);
    const values = {
      id: random.nextUuid(),
      plotId: plot.id,
      name: `${{ en: 'Field', es: 'Tablón' }[language]} ${(plotIndex + 1) * 100 + index + 1}`,
      ...geometry,
      rowSpacingM: random.pickItem([1.5, 1.5, 1.5, 1.65, 1.75]),
      ...plantings.at(-1),
      previousPlantings: plantings.slice(0, -1).map((planting) => ({ ...planting, areaHa })),
      isFallow: groupIndex === 4 && index === 0,
    };
    return { id: values.id, values, areaHa, interiorPosition, groupIndex, cuts, cycleStartDay, isReplanted };
  });
  return { plot, fields };
}

/**
 * Returns `{farmId, fields, changes}`. Each of `fields` describes one field to the rest of the generator:
 * `{id, values, areaHa, interiorPosition, groupIndex, cuts, cycleStartDay, isReplanted}`.
 */
export function generateLand({ name, center, plotCount, fieldCount }, context) {
  const farm = {
    id: context.random.nextUuid(),
    name,
    centerLng: center[0],
    centerLat: center[1],
    timeZone: DEMO_TIME_ZONE,
  };
  const plots = generateLayout({ center, plotCount, fieldCount, random: context.random }).map(
    (fieldLayouts, plotIndex) => planPlot({ farmId: farm.id, plotIndex, fieldLayouts }, context),
  );
  const fields = plots.flatMap((plot) => plot.fields);
  return {
    farmId: farm.id,
    fields,
    changes: [
      createRecord('farm', farm),
      ...plots.map(({ plot }) => createRecord('plot', plot)),
      ...fields.map(({ values }) => createRecord('field', values)),
    ],
  };
}
