import { z } from 'zod';
import { createRuleError } from '../../errors.js';
import { averageSamples, computeYield } from '../../yield/estimate.js';
import { AUTHOR_EDITS, createFieldPartition, defineRecordType, FIELD_REFERENCE } from '../defineRecordType.js';
import { allowNull, createListSchema, dateSchema, idSchema, instantSchema, quantitySchema } from '../schemaParts.js';
import { defineTotalsSummary } from '../summaries.js';
import { rowSpacingSchema } from './land.js';

export const yieldSampleSchema = z.object({
  stalksPerM: z.number().positive().max(999),
  stalkWeightKg: z.number().positive().max(5),
});
const SAMPLE_PROPERTIES = Object.keys(yieldSampleSchema.shape);

export const yieldEstimate = defineRecordType({
  name: 'yieldEstimate',
  collection: 'yield-estimates',
  // With `samples`, the two figures are their means. Sync carries the area and spacing that the device used.
  shape: {
    fieldId: idSchema,
    date: dateSchema,
    stalksPerM: allowNull(yieldSampleSchema.shape.stalksPerM),
    stalkWeightKg: allowNull(yieldSampleSchema.shape.stalkWeightKg),
    samples: createListSchema(yieldSampleSchema),
    areaHa: allowNull(quantitySchema),
    rowSpacingM: allowNull(rowSpacingSchema),
  },
  derivedShape: {
    ...yieldSampleSchema.shape,
    areaHa: z.number(),
    rowSpacingM: z.number(),
    farmId: idSchema,
    tonnes: z.number(),
    tPerHa: z.number(),
    createdAt: instantSchema,
  },
  parentProperty: 'fieldId',
  references: { fieldId: FIELD_REFERENCE },
  partition: createFieldPartition('date'),
  writers: AUTHOR_EDITS,
  summaries: [
    defineTotalsSummary({
      property: 'fieldId',
      name: 'estimates',
      keyProperties: ['date', 'createdAt', 'id'],
      sumProperties: ['tonnes', 'tPerHa'],
      getEntry: ({ id, date, createdAt, tonnes, tPerHa }) => ({ id, date, createdAt, tonnes, tPerHa }),
    }),
  ],
  convertInput({ areaHa, rowSpacingM, ...values }, current) {
    const isChanged = (property) => current && values[property] !== undefined && values[property] !== current[property];
    return {
      ...(isChanged('fieldId') && { areaHa: null, rowSpacingM: null }),
      ...(SAMPLE_PROPERTIES.some(isChanged) && { samples: [] }),
      ...values,
    };
  },
  prepare(record, { records, previous }) {
    const figures = record.samples.length > 0 ? averageSamples(record.samples) : record;
    const missingProperty = SAMPLE_PROPERTIES.find((property) => figures[property] === null);
    if (missingProperty)
      throw createRuleError('required', missingProperty, `${missingProperty} is required without samples`);
    const basis =
      previous?.fieldId === record.fieldId ? previous : records.requireRecord('field', record.fieldId, 'fieldId');
    return {
      stalksPerM: figures.stalksPerM,
      stalkWeightKg: figures.stalkWeightKg,
      areaHa: record.areaHa ?? basis.areaHa,
      rowSpacingM: record.rowSpacingM ?? basis.rowSpacingM,
    };
  },
  derive: computeYield,
});
