import { z } from 'zod';
import { createRuleError, parseWithSchema } from '../../errors.js';
import { roundTo } from '../../numbers.js';
import { AUTHOR_EDITS, defineRecordType, isInteractive } from '../defineRecordType.js';
import { allowNull, dateSchema, idSchema, optionalNameSchema, quantitySchema } from '../schemaParts.js';
import { defineMaximumSummary, defineTotalsSummary } from '../summaries.js';
import { defineCatalogType } from './resources.js';

const hourMeterInputSchema = z.object({ hourMeter: quantitySchema.optional() });

export const machine = defineCatalogType({
  name: 'machine',
  collection: 'machines',
  shape: { kind: optionalNameSchema, baselineHourMeter: quantitySchema.default(0) },
  derivedShape: { hourMeter: z.number(), summary: z.looseObject({}) },
  inputShape: hourMeterInputSchema.shape,
  convertInput(values, current) {
    const { hourMeter = current?.hourMeter } = parseWithSchema(hourMeterInputSchema, values);
    return hourMeter === current?.hourMeter ? values : { ...values, baselineHourMeter: hourMeter };
  },
  derive: ({ baselineHourMeter, summary }) => ({
    hourMeter: roundTo(Math.max(baselineHourMeter, summary.lastLog?.endHours ?? 0)),
  }),
  check(record, { previous }) {
    if (record.summary.lastLog && record.baselineHourMeter !== previous.baselineHourMeter) {
      throw createRuleError('hour_meter_locked', 'hourMeter', 'hourMeter cannot be edited once the machine has a log');
    }
  },
});

function checkLogHours({ id, machineId, startHours, endHours }, { records, previous, source }) {
  if (roundTo(endHours) <= roundTo(startHours)) {
    throw createRuleError('end_not_after_start', 'endHours', 'endHours must be greater than startHours', {
      startHours,
    });
  }
  const { hourMeter, baselineHourMeter } = records.requireRecord('machine', machineId, 'machineId');
  if (roundTo(startHours) >= hourMeter) return;

  const minimum = !previous && isInteractive(source) ? hourMeter : roundTo(baselineHourMeter);
  if (roundTo(startHours) < minimum) {
    const message = `startHours ${startHours} is below the hour meter reading ${minimum}`;
    throw createRuleError('below_hour_meter', 'startHours', message, { hourMeter: minimum });
  }
  const overlappingLog = records
    .listRecords('machineLog', { machineId })
    .find(
      (log) =>
        log.id !== id && roundTo(log.startHours) < roundTo(endHours) && roundTo(startHours) < roundTo(log.endHours),
    );
  if (overlappingLog) {
    const params = {
      recordId: overlappingLog.id,
      startHours: overlappingLog.startHours,
      endHours: overlappingLog.endHours,
    };
    throw createRuleError(
      'hours_overlap',
      'startHours',
      `The hours overlap the log from ${params.startHours} to ${params.endHours}`,
      params,
    );
  }
}

export const machineLog = defineRecordType({
  name: 'machineLog',
  collection: 'machine-logs',
  shape: {
    machineId: idSchema,
    taskId: allowNull(idSchema),
    date: dateSchema,
    startHours: quantitySchema,
    endHours: quantitySchema,
    fuelL: allowNull(quantitySchema),
    haWorked: allowNull(quantitySchema),
  },
  parentProperty: 'machineId',
  references: {
    machineId: { recordType: 'machine', onDelete: 'restrict' },
    taskId: {
      recordType: 'task',
      onDelete: 'setNull',
      blocksDeletion: true,
      getOwnerIds: (task) => task.summary.machineUse.map((row) => row.machineId),
    },
  },
  partition: { ownerProperty: 'machineId', dateProperty: 'date', period: 'year' },
  writers: AUTHOR_EDITS,
  summaries: [
    defineMaximumSummary({
      property: 'machineId',
      name: 'lastLog',
      keyProperties: ['endHours', 'date'],
      getEntry: ({ endHours, date }) => ({ endHours, date }),
    }),
    defineTotalsSummary({
      property: 'taskId',
      name: 'machineUse',
      keyProperties: ['machineId'],
      sumProperties: ['hours', 'haWorked'],
      getEntry: (log) => ({
        machineId: log.machineId,
        hours: log.endHours - log.startHours,
        haWorked: log.haWorked ?? 0,
      }),
    }),
  ],
  check: checkLogHours,
});
