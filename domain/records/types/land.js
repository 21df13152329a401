import { z } from 'zod';
import { createRuleError } from '../../errors.js';
import { convertCycleInput, cycleInputShape, ratoonSchema } from '../../fields/baseline.js';
import { deriveCropCycle, getFieldStage, getFieldStatus, getFieldToday } from '../../fields/cropCycle.js';
import { geometryShape, prepareGeometry } from '../../fields/fieldGeometry.js';
import { deriveFieldHealth } from '../../inspections/fieldHealth.js';
import { defineRecordType, OWNER_WRITES } from '../defineRecordType.js';
import { FIELD_STAGES, FIELD_STATUSES, PRIORITIES } from '../enums.js';
import {
  allowNull,
  createListSchema,
  dateSchema,
  flagSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalNameSchema,
  timeZoneSchema,
} from '../schemaParts.js';

export const DEFAULT_ROW_SPACING_M = 1.5;
export const rowSpacingSchema = z.number().min(0.8).max(2.5);

export const farm = defineRecordType({
  name: 'farm',
  collection: 'farms',
  shape: {
    name: nameSchema,
    centerLat: latitudeSchema,
    centerLng: longitudeSchema,
    timeZone: timeZoneSchema.default('UTC'),
  },
  derivedShape: { orgId: idSchema, createdAt: instantSchema },
  writers: OWNER_WRITES,
});

export const plot = defineRecordType({
  name: 'plot',
  collection: 'plots',
  shape: { farmId: idSchema, name: nameSchema, code: optionalNameSchema },
  parentProperty: 'farmId',
  references: { farmId: { recordType: 'farm', onDelete: 'cascade' } },
  immutableProperties: ['farmId'],
  writers: OWNER_WRITES,
});

const plantingShape = {
  plantingDate: allowNull(dateSchema),
  variety: optionalNameSchema,
  baselineCutDate: allowNull(dateSchema),
  baselineRatoon: ratoonSchema.default(0),
};

const cutSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  netKg: z.number(),
  ratoon: z.int().nullable(),
  variety: z.string(),
  areaHa: z.number(),
});

export const field = defineRecordType({
  name: 'field',
  collection: 'fields',
  shape: {
    plotId: idSchema,
    name: nameSchema,
    ...geometryShape,
    rowSpacingM: rowSpacingSchema,
    ...plantingShape,
    isFallow: flagSchema,
    previousPlantings: createListSchema(z.object({ ...plantingShape, areaHa: z.number().min(0) })),
  },
  derivedShape: {
    farmId: idSchema,
    timeZone: z.string(),
    areaHa: z.number(),
    lastCutDate: dateSchema.nullable(),
    ratoon: z.int(),
    cuts: z.array(cutSchema),
    lastInspectionAt: instantSchema.nullable(),
    pestHigh: z.boolean(),
    irrigationPriority: z.enum(PRIORITIES).nullable(),
    summary: z.looseObject({}),
  },
  presentedShape: { stage: z.enum(FIELD_STAGES), status: z.enum(FIELD_STATUSES) },
  inputShape: cycleInputShape,
  parentProperty: 'plotId',
  references: {
    plotId: { recordType: 'plot', onDelete: 'cascade', inherits: ['farmId'] },
    farmId: { recordType: 'farm', onDelete: 'cascade', inherits: ['timeZone'] },
  },
  immutableProperties: ['farmId'],
  writers: OWNER_WRITES,
  convertInput: convertCycleInput,
  prepare: (record, { previous }) => prepareGeometry(record, previous),
  derive(record) {
    const cropCycle = deriveCropCycle(record);
    return Object.assign(cropCycle, deriveFieldHealth(record, cropCycle.lastCutDate));
  },
  check(record, { previous, source }) {
    if (record.plantingDate === null && source !== 'import' && previous?.plantingDate !== null) {
      throw createRuleError('required', 'plantingDate', 'plantingDate is required, except in an import');
    }
  },
  present(record, now) {
    const today = getFieldToday(record, now);
    return { stage: getFieldStage(record, today), status: getFieldStatus(record, today) };
  },
});
