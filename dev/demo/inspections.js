import { createRecord } from '@zafral/domain/mutations/changes.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { PICK_LISTS } from '@zafral/domain/vocabulary/pickLists.js';

const ROUTINE_NOTES = [
  { en: 'Even stand and good colour.', es: 'Cepa pareja y de buen color.' },
  { en: 'Weeds are coming in from the road edge.', es: 'La maleza entra por el borde del camino.' },
  {
    en: 'Water is standing at the low end; the drain needs clearing.',
    es: 'Hay agua empozada en la parte baja; falta limpiar el drenaje.',
  },
  { en: 'A few gaps along the headland.', es: 'Algunas fallas en la cabecera.' },
  { en: 'Sampled five stations on the diagonal.', es: 'Se muestrearon cinco estaciones en diagonal.' },
  {
    en: 'Pale leaves on the sandy strip. Check again next visit.',
    es: 'Hojas pálidas en la veta arenosa. Revisar en la próxima visita.',
  },
  { en: 'Wheel ruts near the gate.', es: 'Huellas de rueda cerca de la entrada.' },
];
const NOTES_BY_CONDITION = {
  pestHigh: {
    en: 'Spittle at the base of many stools, worst beside the canal. Treat this week.',
    es: 'Salivazo en la base de muchas cepas, peor junto al canal. Aplicar esta semana.',
  },
  dry: {
    en: 'Leaves are rolled by mid-morning and the soil is cracking.',
    es: 'Hojas enrolladas a media mañana y suelo agrietado.',
  },
};
const CAPTIONS_BY_CONDITION = {
  pestHigh: { en: 'Spittle on the lower stalks', es: 'Salivazo en la base de los tallos' },
  dry: { en: 'Dry rows at the far end', es: 'Surcos secos al final del tablón' },
  healthy: { en: 'View from the headland', es: 'Vista desde la cabecera' },
};
// Assigned in turn to the established fields.
const CONDITIONS = ['pestHigh', 'dry', 'unmonitored', ...Array(6).fill('healthy')];
const HISTORY_DAYS = 700;
const MAX_INTERVAL_DAYS = 16;
const MAX_PHOTOGRAPHED_INSPECTION_COUNT = 3;

function generateCandelilla(incidence, random) {
  const stemsSampled = random.pickItem([50, 60, 80, 100]);
  const stemsWithSpittle = Math.round(stemsSampled * incidence);
  return {
    stemsSampled,
    stemsWithSpittle,
    nymphs: Math.round(stemsWithSpittle * random.nextFloat(1.2, 2.2)),
    adultsPerTrap: Math.round(incidence * random.nextFloat(120, 200)),
    damageGrade: 1 + Math.floor(incidence / 0.13),
  };
}

/** Returns the values of a routine inspection of `field` on `day`. `isDetailed` fills every section. */
export function generateInspection({ field, day, isDetailed = false }, { random, language, getInstant }) {
  const hasSection = (probability) => isDetailed || random.nextBoolean(probability);
  const pickSeverity = () => random.pickItem([1, 1, 2]);
  const [lng, lat] = field.interiorPosition.map((degrees) => roundTo(degrees + random.nextFloat(-0.0003, 0.0003), 6));
  const weedSpecies = random
    .shuffleItems(PICK_LISTS.weed.slice(0, 6))
    .slice(0, isDetailed ? 2 : random.nextInteger(0, 2));
  return {
    id: random.nextUuid(),
    fieldId: field.id,
    at: getInstant(day, random.nextFloat(0.1, 0.8)),
    lat,
    lng,
    accuracyM: random.nextInteger(3, 12),
    notes: hasSection(0.5) ? random.pickItem(ROUTINE_NOTES)[language] : '',
    weeds: weedSpecies.map((species) => {
      const severity = pickSeverity();
      return { species, severity, coveragePct: 5 * severity * random.nextInteger(1, 3) };
    }),
    pests: hasSection(0.3) ? [{ name: random.pickItem(PICK_LISTS.pest.slice(1)), severity: pickSeverity() }] : [],
    diseases: hasSection(0.2)
      ? [
          {
            name: random.pickItem(PICK_LISTS.disease),
            incidencePct: random.nextInteger(1, 12),
            severity: pickSeverity(),
          },
        ]
      : [],
    candelilla: hasSection(0.75) ? generateCandelilla(random.nextFloat(0, 0.14), random) : null,
    waterStress: hasSection(0.6)
      ? {
          leafRolling: random.pickItem([0, 0, 0, 1, 1, 1, 2]),
          soilMoisture: random.pickItem(['moist', 'moist', 'wet']),
        }
      : null,
  };
}

/** Returns the inspections of `field`, latest first. The latest shows `condition`. */
function generateFieldInspections({ field, condition, inspectionCount }, context) {
  const { random, language } = context;
  const latestDay =
    { pestHigh: -2, dry: -1, unmonitored: random.nextInteger(-38, -24) }[condition] ?? random.nextInteger(-19, 0);
  const intervalDays = Math.min(MAX_INTERVAL_DAYS, HISTORY_DAYS / inspectionCount);
  return Array.from({ length: inspectionCount }, (_, index) => {
    const isDetailed = index === 0 && condition in NOTES_BY_CONDITION;
    const inspection = generateInspection(
      { field, day: latestDay - Math.round(index * intervalDays), isDetailed },
      context,
    );
    if (isDetailed) inspection.notes = NOTES_BY_CONDITION[condition][language];
    if (condition === 'pestHigh' && index < 3) {
      inspection.candelilla = generateCandelilla(random.nextFloat(0.26, 0.34) * 0.6 ** index, random);
    }
    if (condition === 'dry' && index === 0) {
      inspection.waterStress = { leafRolling: random.nextInteger(2, 3), soilMoisture: 'dry', wiltingHour: '10:00' };
    }
    return inspection;
  });
}

/** Returns a Map from each field's id to 'pestHigh', 'dry', 'unmonitored' or 'healthy'. */
export function assignConditions(fields, { random }) {
  const establishedFields = random.shuffleItems(
    fields.filter(({ values, cycleStartDay }) => !values.isFallow && cycleStartDay < -40 && cycleStartDay > -340),
  );
  return new Map([
    ...fields.map(({ id }) => [id, 'healthy']),
    ...establishedFields.map(({ id }, index) => [id, CONDITIONS[index % CONDITIONS.length]]),
  ]);
}

/** Returns `changes` for exactly `inspectionCount` inspections in time order, and `photos` for a few of them. */
export function generateInspections({ fields, conditions, inspectionCount }, context) {
  const { random, language } = context;
  const histories = fields.map((field, index) => {
    const condition = conditions.get(field.id);
    const fieldInspectionCount = Math.ceil((inspectionCount - index) / fields.length);
    return {
      condition,
      inspections: generateFieldInspections({ field, condition, inspectionCount: fieldInspectionCount }, context),
    };
  });
  const photos = ['pestHigh', 'dry']
    .flatMap((condition) => histories.filter((history) => history.condition === condition).slice(0, 2))
    .slice(0, MAX_PHOTOGRAPHED_INSPECTION_COUNT)
    .flatMap(({ condition, inspections: [{ id: inspectionId, at: takenAt, lat, lng }] }) =>
      [condition, 'healthy'].map((subject) => ({
        subject,
        values: {
          id: random.nextUuid(),
          inspectionId,
          takenAt,
          lat,
          lng,
          caption: CAPTIONS_BY_CONDITION[subject][language],
        },
      })),
    );
  const changes = histories
    .flatMap(({ inspections }) => inspections)
    .sort((left, right) => (left.at < right.at ? -1 : 1))
    .map((values) => createRecord('inspection', values));
  return { changes, photos };
}
