import { createGeneratorContext } from './generatorContext.js';
import { generateEstimates, generateHarvest } from './harvest.js';
import { assignConditions, generateInspections } from './inspections.js';
import { generateLand } from './land.js';
import { generateResources } from './resources.js';
import { generateTasks } from './tasks.js';
import { scheduleWork } from './workSchedule.js';

const DEMO_SEED = 1;
const INSPECTIONS_PER_FIELD = 10;

export const MAIN_FARM = {
  name: 'Finca La Esperanza',
  center: [-69.168, 9.412],
  plotCount: 6,
  fieldCount: 36,
  loadTonnes: 30,
};
const SECOND_FARM = {
  name: 'Hacienda Río Claro',
  center: [-69.305, 9.338],
  plotCount: 2,
  fieldCount: 6,
  loadTonnes: 30,
};

/** `recordCount`, where given, is reached exactly by adding inspections. The two benchmark sizes haul by road train. */
export const DATA_SIZES = {
  small: { farms: [{ ...MAIN_FARM, plotCount: 5, fieldCount: 14, loadTonnes: 110 }] },
  demo: { farms: [MAIN_FARM, SECOND_FARM] },
  usual: { farms: [{ ...MAIN_FARM, plotCount: 20, fieldCount: 200, loadTonnes: 70 }], recordCount: 24_000 },
  large: { farms: [{ ...MAIN_FARM, plotCount: 200, fieldCount: 2000, loadTonnes: 70 }], recordCount: 240_000 },
};

/** Picks a record of each type that has plenty to show, all on the first farm. */
function pickExampleIds({ changes, photos, jobs }) {
  const exampleIds = {};
  for (const { recordType, recordId } of changes) exampleIds[recordType] ??= recordId;
  const findRecord = (typeName, isMatch) =>
    changes.find(({ recordType, record }) => recordType === typeName && isMatch(record)).record;
  const photo = photos[0].values;
  const { fieldId } = findRecord('inspection', ({ id }) => id === photo.inspectionId);
  const front = findRecord('harvestFront', ({ status }) => status === 'open');
  return {
    ...exampleIds,
    plot: findRecord('field', ({ id }) => id === fieldId).plotId,
    field: fieldId,
    inspection: photo.inspectionId,
    photo: photo.id,
    task: jobs.find((job) => job.isExample).taskId,
    harvestFront: front.id,
    delivery: findRecord('delivery', ({ frontId }) => frontId === front.id).id,
  };
}

/**
 * Generates an organisation's records as they stand at `now`. Equal arguments give equal output.
 *
 * `size` is a key of `DATA_SIZES`; `language` that of names and notes; `assigneeId` a member who gets some tasks.
 * Returns:
 * - `batches`: `{role, changes}` in the order to apply, with the role of their author.
 *   They need the source 'system', since they hold deliveries to closed fronts. Alerts are left to the alert job.
 * - `changes`: the same changes as one array.
 * - `photos`: `{subject, values}` for each photo to upload (see drawPhoto.js).
 * - `exampleIds`: the id of one record by record type.
 */
export function generateDemoData({ now, seed = DEMO_SEED, size = 'demo', language, assigneeId = null }) {
  const context = createGeneratorContext({ seed, now, language });
  const { farms: farmOptions, recordCount } = DATA_SIZES[size];
  const farms = farmOptions.map((options) => ({ ...options, ...generateLand(options, context) }));
  const fields = farms.flatMap((farm) => farm.fields);
  const resources = generateResources(fields.length, context);
  const conditions = new Map(farms.flatMap((farm) => [...assignConditions(farm.fields, context)]));
  const schedules = farms.map((farm) => scheduleWork(farm.fields, resources.template, context));
  const jobs = schedules.flatMap((schedule) => schedule.jobs);

  const structure = [...farms.flatMap((farm) => farm.changes), ...resources.changes];
  const work = [
    ...generateTasks({ jobs, resources, assigneeId }, context),
    ...schedules.flatMap((schedule) => schedule.changes),
    ...farms.flatMap((farm) => generateHarvest(farm, context)),
  ];
  const estimates = generateEstimates(fields, context);

  const createdCount = [structure, work, estimates].flat().filter(({ operation }) => operation === 'create').length;
  const inspectionCount = recordCount ? recordCount - createdCount : fields.length * INSPECTIONS_PER_FIELD;
  const { changes: inspections, photos } = generateInspections({ fields, conditions, inspectionCount }, context);

  const batches = [
    { role: 'owner', changes: structure },
    { role: 'supervisor', changes: work },
    { role: 'technician', changes: [...estimates, ...inspections] },
  ];
  const changes = batches.flatMap((batch) => batch.changes);
  return { batches, changes, photos, exampleIds: pickExampleIds({ changes, photos, jobs }) };
}
