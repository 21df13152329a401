import { z } from 'zod';
import { createRuleError } from '../../errors.js';
import { roundTo, sumBy } from '../../numbers.js';
import { computeTotalQuantity, roundQuantity } from '../../tasks/inputQuantity.js';
import { isAreaComplete, isTaskOpen } from '../../tasks/taskStatus.js';
import {
  AUTHOR_EDITS,
  createFarmPartition,
  defineRecordType,
  FIELD_REFERENCE,
  MEMBER_WRITES,
} from '../defineRecordType.js';
import { OPEN_TASK_STATUSES, TASK_STATUSES, TASK_TYPES } from '../enums.js';
import {
  allowNull,
  countSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  positiveQuantitySchema,
  quantitySchema,
} from '../schemaParts.js';
import { defineMaximumSummary, defineTotalsSummary } from '../summaries.js';

const TASK_REFERENCE = { recordType: 'task', onDelete: 'cascade', inherits: ['fieldId', 'farmId'] };

function checkTaskStatus(record, { previous, hasConflict }) {
  const isStatusChanged = record.status !== previous?.status;
  // In a conflict the author changed an open task, so the later edit may replace another closed status.
  if (previous && isStatusChanged && !isTaskOpen(previous) && !isTaskOpen(record) && !hasConflict) {
    throw createRuleError(
      'invalid_transition',
      'status',
      `A ${previous.status} task must be reopened before it is ${record.status}`,
    );
  }
  if (
    record.status === 'done' &&
    (isStatusChanged || record.plannedHa !== previous.plannedHa) &&
    !isAreaComplete(record)
  ) {
    const { doneHa, plannedHa } = record;
    throw createRuleError('area_incomplete', 'status', `doneHa ${doneHa} is below plannedHa ${plannedHa}`, {
      doneHa,
      plannedHa,
    });
  }
}

/** A device queues the derived status, so an in_progress that progress entries explain is not the user's choice. */
function isStartedByUser({ status, summary }, previous) {
  if (status !== 'in_progress') return false;
  return previous?.status === 'in_progress' ? previous.isStarted : summary.progressDays.length === 0;
}

export const task = defineRecordType({
  name: 'task',
  collection: 'tasks',
  shape: {
    fieldId: idSchema,
    type: z.enum(TASK_TYPES),
    title: optionalNameSchema,
    dueDate: dateSchema,
    status: z.enum(TASK_STATUSES).default('planned'),
    crewId: allowNull(idSchema),
    assigneeId: allowNull(idSchema),
    machineId: allowNull(idSchema),
    implementId: allowNull(idSchema),
    plannedHa: allowNull(quantitySchema),
    templateItemId: allowNull(nameSchema),
    completedAt: allowNull(instantSchema),
  },
  // `isStarted` records that a user set in_progress, which then holds without progress entries.
  derivedShape: {
    farmId: idSchema,
    plannedHa: z.number(),
    doneHa: z.number(),
    isStarted: z.boolean(),
    summary: z.looseObject({}),
  },
  parentProperty: 'fieldId',
  references: {
    fieldId: FIELD_REFERENCE,
    crewId: { recordType: 'crew', onDelete: 'restrict' },
    assigneeId: { recordType: 'member', onDelete: 'setNull' },
    machineId: { recordType: 'machine', onDelete: 'restrict' },
    implementId: { recordType: 'implement', onDelete: 'restrict' },
  },
  partition: {
    ...createFarmPartition('dueDate', { property: 'status', values: OPEN_TASK_STATUSES }),
    indexProperties: ['crewId', 'implementId'],
  },
  writers: MEMBER_WRITES,
  isRedundantCreate: ({ templateItemId }) => Boolean(templateItemId),
  summaries: [
    defineMaximumSummary({
      property: 'fieldId',
      name: 'lastIrrigation',
      keyProperties: ['at'],
      getEntry: ({ type, completedAt }) => (type === 'irrigation' && completedAt ? { at: completedAt } : null),
    }),
  ],
  prepare: (record, { records, previous }) => ({
    plannedHa: record.plannedHa ?? records.requireRecord('field', record.fieldId, 'fieldId').areaHa,
    completedAt: record.status === 'done' ? (record.completedAt ?? previous?.completedAt ?? record.editedAt) : null,
    isStarted: isStartedByUser(record, previous),
  }),
  derive(record) {
    const { progressDays } = record.summary;
    const openStatus = record.isStarted || progressDays.length > 0 ? 'in_progress' : 'planned';
    return {
      doneHa: roundTo(sumBy(progressDays, (day) => day.ha)),
      status: isTaskOpen(record) ? openStatus : record.status,
    };
  },
  check: checkTaskStatus,
});

export const progressEntry = defineRecordType({
  name: 'progressEntry',
  collection: 'progress-entries',
  shape: {
    taskId: idSchema,
    date: dateSchema,
    ha: positiveQuantitySchema,
    workers: countSchema.default(0),
    note: noteSchema,
  },
  derivedShape: { fieldId: idSchema, farmId: idSchema },
  parentProperty: 'taskId',
  references: { taskId: { ...TASK_REFERENCE, blocksDeletion: true } },
  partition: createFarmPartition('date'),
  writers: AUTHOR_EDITS,
  summaries: [
    defineTotalsSummary({
      property: 'taskId',
      name: 'progressDays',
      keyProperties: ['date'],
      // `staffedHa` leaves out entries with no worker count, which would inflate hectares per worker-day.
      sumProperties: ['ha', 'staffedHa', 'workers'],
      getEntry: ({ date, ha, workers }) => ({ date, ha, staffedHa: workers > 0 ? ha : 0, workers }),
    }),
  ],
});

export const inputApplication = defineRecordType({
  name: 'inputApplication',
  collection: 'input-applications',
  shape: {
    taskId: idSchema,
    productId: idSchema,
    ratePerHa: positiveQuantitySchema,
    totalQty: allowNull(z.number().min(0).max(1e12)),
    date: allowNull(dateSchema),
  },
  derivedShape: {
    fieldId: idSchema,
    plotId: idSchema,
    farmId: idSchema,
    totalQty: z.number(),
    date: dateSchema,
    isTotalOverridden: z.boolean(),
  },
  parentProperty: 'taskId',
  references: {
    taskId: TASK_REFERENCE,
    fieldId: { ...FIELD_REFERENCE, inherits: ['plotId'] },
    productId: { recordType: 'product', onDelete: 'restrict' },
  },
  partition: createFarmPartition('date'),
  writers: MEMBER_WRITES,
  // A new rate recomputes the total, unless the user overrode it.
  convertInput(values, current) {
    if (!current || current.isTotalOverridden) return values;
    const { ratePerHa = current.ratePerHa, totalQty } = values;
    return ratePerHa !== current.ratePerHa && totalQty === undefined ? { ...values, totalQty: null } : values;
  },
  prepare(record, { records, previous }) {
    const date = record.date ?? records.requireRecord('task', record.taskId, 'taskId').dueDate;
    if (previous?.totalQty === record.totalQty && previous.ratePerHa === record.ratePerHa) return { date };
    const computedTotal = computeTotalQuantity(
      record.ratePerHa,
      records.requireRecord('field', record.fieldId, 'taskId').areaHa,
    );
    const totalQty = roundQuantity(record.totalQty ?? computedTotal);
    return { date, totalQty, isTotalOverridden: totalQty !== computedTotal };
  },
});
