import { z } from 'zod';
import { countDaysBetween, getLocalDate } from '../../dates.js';
import { createRuleError } from '../../errors.js';
import { getFieldToday } from '../../fields/cropCycle.js';
import { roundTo } from '../../numbers.js';
import { normalizeName } from '../../text.js';
import { AUTHOR_EDITS, defineRecordType, FIELD_REFERENCE, isInteractive, MEMBER_WRITES } from '../defineRecordType.js';
import { FRONT_STATUSES } from '../enums.js';
import {
  createListSchema,
  dateSchema,
  flagSchema,
  hasSupportedYear,
  idSchema,
  instantSchema,
  nameSchema,
  optionalNameSchema,
  positiveQuantitySchema,
  quantitySchema,
} from '../schemaParts.js';
import { defineTotalsSummary } from '../summaries.js';

const MAX_FRONT_FIELD_COUNT = 60_000;

function checkSameFarm(field, front, path) {
  if (field.farmId !== front.farmId)
    throw createRuleError('different_farm', path, `Field ${field.id} is not on the farm of the front`);
}

export const harvestFront = defineRecordType({
  name: 'harvestFront',
  collection: 'harvest-fronts',
  shape: {
    farmId: idSchema,
    name: nameSchema,
    fieldIds: createListSchema(idSchema, MAX_FRONT_FIELD_COUNT),
    status: z.enum(FRONT_STATUSES).default('open'),
  },
  derivedShape: { createdAt: instantSchema },
  parentProperty: 'farmId',
  references: {
    farmId: { recordType: 'farm', onDelete: 'cascade' },
    fieldIds: { recordType: 'field', onDelete: 'remove' },
  },
  immutableProperties: ['farmId'],
  writers: MEMBER_WRITES,
  summaries: [
    defineTotalsSummary({
      property: 'fieldIds',
      name: 'openFronts',
      keyProperties: ['frontId'],
      getEntry: ({ id, status }) => (status === 'open' ? { frontId: id } : null),
    }),
  ],
  prepare: ({ fieldIds }) => ({ fieldIds: [...new Set(fieldIds)] }),
  check(front, { records }) {
    for (const fieldId of front.fieldIds)
      checkSameFarm(records.requireRecord('field', fieldId, 'fieldIds'), front, 'fieldIds');
  },
});

function checkDeliveryFront(delivery, field, { records, previous, source }) {
  const front = records.requireRecord('harvestFront', delivery.frontId, 'frontId');
  checkSameFarm(field, front, 'fieldId');
  if (!isInteractive(source)) return;
  const isNewToFront = previous?.frontId !== front.id;
  if (isNewToFront && front.status === 'closed')
    throw createRuleError('front_closed', 'frontId', 'The front is closed');
  if ((isNewToFront || previous.fieldId !== field.id) && !front.fieldIds.includes(field.id)) {
    throw createRuleError('field_not_in_front', 'fieldId', `Field ${field.id} is not in the front`);
  }
}

const listSameTicket = ({ frontId, ticket }, records) =>
  records.listRecords('delivery', { frontId, ticketKey: normalizeName(ticket) });

function checkDelivery(delivery, context) {
  const { id, fieldId, ticket, netKg, date, day } = delivery;
  const { records, now } = context;
  if (netKg <= 0) throw createRuleError('net_not_positive', 'tareKg', 'grossKg must be greater than tareKg');
  const field = records.requireRecord('field', fieldId, 'fieldId');
  if (Date.parse(date) > now && countDaysBetween(getFieldToday(field, now), day) > 1) {
    throw createRuleError('date_in_future', 'date', `The delivery day ${day} is after tomorrow`);
  }
  if (!hasSupportedYear(day)) throw createRuleError('invalid_date', 'date', `The delivery day ${day} is before 1900`);
  checkDeliveryFront(delivery, field, context);
  const duplicate = listSameTicket(delivery, records).find((other) => other.id !== id);
  if (duplicate) {
    throw createRuleError('duplicate_ticket', 'ticket', `Ticket ${ticket} already exists in the front`, {
      ticket,
      recordId: duplicate.id,
    });
  }
}

export const delivery = defineRecordType({
  name: 'delivery',
  collection: 'deliveries',
  shape: {
    frontId: idSchema,
    fieldId: idSchema,
    ticket: nameSchema,
    date: instantSchema,
    grossKg: positiveQuantitySchema,
    tareKg: quantitySchema.default(0),
    truck: optionalNameSchema,
    isPartialCut: flagSchema,
  },
  // `day` is the date of the delivery in farm time.
  derivedShape: { farmId: idSchema, netKg: z.number(), ticketKey: z.string(), day: dateSchema },
  parentProperty: 'frontId',
  references: {
    frontId: { recordType: 'harvestFront', onDelete: 'cascade', blocksDeletion: true },
    fieldId: {
      ...FIELD_REFERENCE,
      watches: ['timeZone'],
      getOwnerIds: (field) => field.summary.deliveryDays.map((day) => day.frontId),
    },
  },
  partition: { ownerProperty: 'frontId', dateProperty: 'day', period: 'month' },
  writers: AUTHOR_EDITS,
  summaries: [
    defineTotalsSummary({
      property: 'fieldId',
      name: 'deliveryDays',
      keyProperties: ['date', 'frontId', 'isPartialCut'],
      sumProperties: ['netKg'],
      getEntry: ({ day, frontId, isPartialCut, netKg }) => ({ date: day, frontId, isPartialCut, netKg }),
    }),
  ],
  derive(record, records) {
    const field = records.getRecord('field', record.fieldId);
    return {
      netKg: roundTo(record.grossKg - record.tareKg),
      ticketKey: normalizeName(record.ticket),
      day: field ? getLocalDate(record.date, field.timeZone) : record.day,
    };
  },
  check: checkDelivery,
  requestReads: listSameTicket,
});
