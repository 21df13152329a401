import { randomUUID } from 'node:crypto';

import { createRecord } from '@zafral/domain/mutations/changes.js';

const SAMPLE_BOUNDARY = [
  [-69.2, 9.55],
  [-69.197, 9.55],
  [-69.197, 9.553],
  [-69.2, 9.553],
];

// By type name, parents first: `(ids, index)` gives valid values, which differ for each `index`.
const SAMPLE_FACTORIES = {
  organization: (_ids, index) => ({ name: `Organisation ${index}` }),
  member: (_ids, index) => ({
    role: index % 2 ? 'supervisor' : 'technician',
    email: `member-${index}@example.com`,
    status: 'invited',
  }),
  farm: (_ids, index) => ({ name: `Farm ${index}`, centerLat: 9.55, centerLng: -69.2, timeZone: 'America/Caracas' }),
  plot: (ids, index) => ({ farmId: ids.farm, name: `Plot ${index}`, code: `P${index}` }),
  field: (ids, index) => ({
    plotId: ids.plot,
    name: `Field ${index}`,
    boundary: SAMPLE_BOUNDARY,
    variety: 'CP 72-2086',
    rowSpacingM: 1.5,
    plantingDate: '2024-01-15',
  }),
  crew: (_ids, index) => ({ name: `Crew ${index}`, leaderName: 'Leader 1' }),
  worker: (ids, index) => ({ crewId: ids.crew, name: `Worker ${index}` }),
  machine: (_ids, index) => ({ name: `Tractor ${index}`, kind: 'tractor', baselineHourMeter: 1200 }),
  implement: (_ids, index) => ({ name: `Sprayer ${index}`, kind: 'sprayer' }),
  product: (_ids, index) => ({ name: `Urea ${index}`, category: 'fertilizer', unit: 'kg' }),
  planTemplate: (_ids, index) => ({
    name: `Template ${index}`,
    items: [{ itemId: 'first', anchor: 'planting', offsetDays: 30, taskType: 'fertilisation', title: 'Fertilise' }],
  }),
  fieldPlan: (ids, index) => ({
    fieldId: ids.field,
    templateId: ids.planTemplate,
    plannedCutDate: `${2025 + (index % 100)}-02-01`,
  }),
  harvestFront: (ids, index) => ({ farmId: ids.farm, name: `Front ${index}`, fieldIds: [ids.field] }),
  task: (ids, index) => ({
    fieldId: ids.field,
    type: 'fertilisation',
    title: `Task ${index}`,
    dueDate: '2024-03-10',
    plannedHa: 5,
    crewId: ids.crew,
    machineId: ids.machine,
    implementId: ids.implement,
  }),
  calendarItem: (ids, index) => ({
    fieldId: ids.field,
    templateItemId: 'first',
    dueDate: '2024-02-14',
    state: 'dismissed',
    title: `Activity ${index}`,
  }),
  alert: (ids, index) => ({
    fieldId: ids.field,
    kind: 'no_monitoring',
    openedAt: '2024-06-01T10:00:00.000Z',
    state: index % 2 ? 'acknowledged' : 'open',
  }),
  conflict: (ids, index) => ({ recordType: 'farm', recordId: ids.farm, losingRecord: { name: `Farm ${index}` } }),
  inspection: (ids, index) => ({
    fieldId: ids.field,
    at: '2024-03-04T14:30:00.000Z',
    lat: 9.551,
    lng: -69.199,
    accuracyM: 6,
    notes: `Caña "norte" ${index}`,
    weeds: [{ species: 'Cyperus rotundus', coveragePct: 12.5, severity: 1 }],
    pests: [{ name: 'Diatraea', severity: 2 }],
    diseases: [{ name: 'Rust', incidencePct: 4, severity: 1 }],
    candelilla: { stemsSampled: 50, stemsWithSpittle: 12, nymphs: 20, adultsPerTrap: null, damageGrade: 2 },
    waterStress: { leafRolling: 2, soilMoisture: 'dry', wiltingHour: null },
  }),
  photo: (ids, index) => ({
    inspectionId: ids.inspection,
    takenAt: '2024-03-04T14:31:00.000Z',
    caption: `Photo ${index}`,
    storageKey: `samples/${randomUUID()}.jpg`,
  }),
  yieldEstimate: (ids, index) => ({
    fieldId: ids.field,
    date: '2024-11-20',
    stalksPerM: 12 + (index % 900),
    stalkWeightKg: 1.2,
  }),
  progressEntry: (ids, index) => ({
    taskId: ids.task,
    date: '2024-03-10',
    ha: 1.5,
    workers: 6,
    note: `Entry ${index}`,
  }),
  inputApplication: (ids, index) => ({
    taskId: ids.task,
    productId: ids.product,
    ratePerHa: 100 + index,
    date: '2024-03-10',
  }),
  machineLog: (ids, index) => ({
    machineId: ids.machine,
    taskId: ids.task,
    date: '2024-03-10',
    startHours: 1200 + 8 * index,
    endHours: 1208 + 8 * index,
  }),
  delivery: (ids, index) => ({
    frontId: ids.harvestFront,
    fieldId: ids.field,
    ticket: `T-${index}`,
    date: '2024-12-10T15:00:00.000Z',
    grossKg: 30_000,
    tareKg: 10_000,
  }),
};

/**
 * Returns valid values for a record of any type. `ids` has, by type name, the id of each record that it refers to;
 * optional references may be left out. Values with different `index` differ, and can be stored side by side.
 */
export const createSampleValues = (typeName, ids = {}, index = 0) => SAMPLE_FACTORIES[typeName](ids, index);

/** Returns `{ids, changes}` that create one linked record of each of `typeNames`, which lists parents first. */
export function createSampleChanges(typeNames, knownIds = {}, index = 0) {
  const ids = { ...knownIds };
  const changes = typeNames.map((typeName) => {
    const change = createRecord(typeName, { id: randomUUID(), ...createSampleValues(typeName, ids, index) });
    ids[typeName] = change.recordId;
    return change;
  });
  return { ids, changes };
}
