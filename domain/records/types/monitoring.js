import { z } from 'zod';
import { extendObject } from '../../collections.js';
import { createRuleError } from '../../errors.js';
import { getIncidencePct, getWaterPriority, isPestHigh } from '../../inspections/findings.js';
import {
  AUTHOR_EDITS,
  createFarmPartition,
  createFieldPartition,
  defineRecordType,
  FIELD_REFERENCE,
} from '../defineRecordType.js';
import { ALERT_KINDS, ALERT_STATES, PRIORITIES, SOIL_MOISTURES, UNRESOLVED_ALERT_STATES } from '../enums.js';
import {
  allowNull,
  countSchema,
  createListSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  percentageSchema,
  quantitySchema,
  withCode,
} from '../schemaParts.js';
import { defineMaximumSummary } from '../summaries.js';

const severitySchema = z.int().min(0).max(3);
const positionShape = { lat: allowNull(latitudeSchema), lng: allowNull(longitudeSchema) };

export const candelillaSchema = z
  .object({
    stemsSampled: countSchema.min(1),
    stemsWithSpittle: countSchema,
    nymphs: countSchema.default(0),
    adultsPerTrap: allowNull(countSchema),
    damageGrade: z.int().min(1).max(5),
  })
  .refine((sample) => sample.stemsWithSpittle <= sample.stemsSampled, {
    ...withCode('spittle_exceeds_sample', 'stemsWithSpittle must not exceed stemsSampled'),
    path: ['stemsWithSpittle'],
  });

const waterStressSchema = z.object({
  leafRolling: severitySchema,
  soilMoisture: z.enum(SOIL_MOISTURES),
  wiltingHour: allowNull(optionalNameSchema),
});

/** Cameras write (0, 0) for a missing position. */
function preparePosition({ lat, lng }) {
  if ((lat === null) !== (lng === null)) {
    throw createRuleError('required', lat === null ? 'lat' : 'lng', 'lat and lng must be given together');
  }
  return lat === 0 && lng === 0 ? { lat: null, lng: null } : {};
}

const defineLatestSummary = (name, getEntry) =>
  defineMaximumSummary({ property: 'fieldId', name, keyProperties: ['at', 'id'], getEntry });

export const inspection = defineRecordType({
  name: 'inspection',
  collection: 'inspections',
  shape: {
    fieldId: idSchema,
    at: instantSchema,
    ...positionShape,
    accuracyM: allowNull(quantitySchema),
    notes: noteSchema,
    weeds: createListSchema(z.object({ species: nameSchema, coveragePct: percentageSchema, severity: severitySchema })),
    pests: createListSchema(z.object({ name: nameSchema, severity: severitySchema })),
    diseases: createListSchema(
      z.object({ name: nameSchema, incidencePct: percentageSchema, severity: severitySchema }),
    ),
    candelilla: allowNull(candelillaSchema),
    waterStress: allowNull(waterStressSchema),
  },
  derivedShape: {
    farmId: idSchema,
    waterStress: waterStressSchema.extend({ priority: z.enum(PRIORITIES) }).nullable(),
  },
  parentProperty: 'fieldId',
  references: { fieldId: FIELD_REFERENCE },
  partition: createFieldPartition('at'),
  writers: AUTHOR_EDITS,
  summaries: [
    defineLatestSummary('lastInspection', ({ id, at, lat, lng }) => ({ id, at, lat, lng })),
    defineLatestSummary(
      'lastCandelilla',
      ({ id, at, candelilla }) =>
        candelilla && { id, at, incidencePct: getIncidencePct(candelilla), isHigh: isPestHigh(candelilla) },
    ),
    defineLatestSummary(
      'lastWaterStress',
      ({ id, at, waterStress }) => waterStress && { id, at, priority: waterStress.priority },
    ),
  ],
  prepare: preparePosition,
  derive: ({ waterStress }) => ({
    waterStress: waterStress && extendObject(waterStress, { priority: getWaterPriority(waterStress) }),
  }),
});

export const photo = defineRecordType({
  name: 'photo',
  collection: 'photos',
  shape: { inspectionId: idSchema, takenAt: instantSchema, ...positionShape, caption: noteSchema },
  serverShape: { storageKey: z.string() },
  derivedShape: { fieldId: idSchema, farmId: idSchema },
  parentProperty: 'inspectionId',
  references: { inspectionId: { recordType: 'inspection', onDelete: 'cascade', inherits: ['fieldId', 'farmId'] } },
  partition: createFieldPartition('takenAt'),
  writers: { create: 'system', edit: 'author' },
  prepare: preparePosition,
});

export const alert = defineRecordType({
  name: 'alert',
  collection: 'alerts',
  shape: { state: z.enum(ALERT_STATES).default('open') },
  serverShape: { fieldId: idSchema, kind: z.enum(ALERT_KINDS), taskId: allowNull(idSchema), openedAt: instantSchema },
  derivedShape: { farmId: idSchema },
  parentProperty: 'fieldId',
  references: { taskId: { recordType: 'task', onDelete: 'cascade', inherits: ['fieldId'] }, fieldId: FIELD_REFERENCE },
  partition: createFarmPartition('openedAt', { property: 'state', values: UNRESOLVED_ALERT_STATES }),
  writers: { create: 'system', edit: 'member', delete: 'system' },
  // An acknowledgement that was queued before the cause went away does not bring the alert back.
  prepare: (_record, { previous }) => (previous?.state === 'resolved' ? { state: 'resolved' } : {}),
  check(record, { previous, source }) {
    if (source !== 'system' && record.state !== previous.state && record.state !== 'acknowledged') {
      throw createRuleError(
        'invalid_transition',
        'state',
        'A member can only change the state of an alert to acknowledged',
      );
    }
  },
});
