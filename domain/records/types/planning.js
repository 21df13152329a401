import { z } from 'zod';
import { createRuleError } from '../../errors.js';
import { deriveId, getFieldPlanId } from '../../ids.js';
import {
  createFieldPartition,
  defineRecordType,
  FIELD_REFERENCE,
  isInteractive,
  MEMBER_WRITES,
  OWNER_WRITES,
} from '../defineRecordType.js';
import { ANCHORS, CALENDAR_STATES, TASK_TYPES } from '../enums.js';
import { allowNull, createListSchema, dateSchema, idSchema, nameSchema, optionalNameSchema } from '../schemaParts.js';

export const templateItemSchema = z.object({
  itemId: allowNull(nameSchema),
  anchor: z.enum(ANCHORS),
  offsetDays: z.int().min(-60).max(400),
  taskType: z.enum(TASK_TYPES),
  title: optionalNameSchema,
});

export const planTemplate = defineRecordType({
  name: 'planTemplate',
  collection: 'plan-templates',
  shape: { name: nameSchema, items: createListSchema(templateItemSchema) },
  derivedShape: { orgId: idSchema },
  writers: OWNER_WRITES,
  prepare: ({ items, version }) => ({
    items: items.map((item, index) => ({ ...item, itemId: item.itemId ?? deriveId(version, index) })),
  }),
  check({ items }) {
    const itemIds = items.map((item) => item.itemId);
    const index = itemIds.findIndex((itemId, itemIndex) => itemIds.indexOf(itemId) !== itemIndex);
    if (index >= 0)
      throw createRuleError('invalid_value', `items.${index}.itemId`, 'Each itemId must be unique in its template');
  },
});

export const fieldPlan = defineRecordType({
  name: 'fieldPlan',
  collection: 'field-plans',
  shape: { fieldId: idSchema, templateId: allowNull(idSchema), plannedCutDate: allowNull(dateSchema) },
  derivedShape: { farmId: idSchema },
  parentProperty: 'fieldId',
  references: { fieldId: FIELD_REFERENCE, templateId: { recordType: 'planTemplate', onDelete: 'setNull' } },
  writers: MEMBER_WRITES,
  isRecreatable: true,
  getId: ({ fieldId }) => getFieldPlanId(idSchema.safeParse(fieldId).data),
  check({ id, fieldId }) {
    const expectedId = getFieldPlanId(fieldId);
    if (id !== expectedId)
      throw createRuleError('invalid_value', 'fieldId', `The plan of field ${fieldId} must have the id ${expectedId}`);
  },
});

/** A decision on a suggested activity. It keeps the title and type, so that it outlives its template item. */
export const calendarItem = defineRecordType({
  name: 'calendarItem',
  collection: 'calendar-items',
  shape: {
    fieldId: idSchema,
    templateItemId: nameSchema,
    dueDate: dateSchema,
    state: z.enum(CALENDAR_STATES).default('suggested'),
    taskId: allowNull(idSchema),
    taskType: z.enum(TASK_TYPES).default('other'),
    title: optionalNameSchema,
  },
  derivedShape: { farmId: idSchema },
  parentProperty: 'fieldId',
  references: { fieldId: FIELD_REFERENCE, taskId: { recordType: 'task', onDelete: 'setNull' } },
  immutableProperties: ['fieldId'],
  partition: createFieldPartition('dueDate'),
  writers: MEMBER_WRITES,
  isRecreatable: true,
  isRedundantCreate: (values, record) => record?.state === values.state || record?.state === 'accepted',
  // An accepted item stays accepted. A queued edit could not know of the acceptance, so it is ignored, not refused.
  prepare(record, { previous, source }) {
    if (previous?.state !== 'accepted' || record.state === 'accepted') return {};
    if (isInteractive(source)) {
      throw createRuleError('already_accepted', 'state', `An accepted calendarItem cannot become ${record.state}`);
    }
    const { state, taskId, dueDate, taskType, title } = previous;
    return { state, taskId, dueDate, taskType, title };
  },
});
