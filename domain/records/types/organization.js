import { z } from 'zod';
import { createRuleError } from '../../errors.js';
import { defineRecordType } from '../defineRecordType.js';
import { LANGUAGES, MEMBER_STATUSES, ROLES } from '../enums.js';
import { allowNull, idSchema, instantSchema, nameSchema, optionalNameSchema } from '../schemaParts.js';

export const INSPECTION_GAP_RANGE = { min: 7, max: 90 };

export const organization = defineRecordType({
  name: 'organization',
  collection: null,
  shape: {
    name: nameSchema,
    language: z.enum(LANGUAGES).default('en'),
    inspectionGapDays: z.int().min(INSPECTION_GAP_RANGE.min).max(INSPECTION_GAP_RANGE.max).default(21),
  },
  derivedShape: { createdAt: instantSchema },
  writers: { create: 'system', edit: 'owner', delete: 'system' },
});

const isActiveOwner = ({ role, status }) => role === 'owner' && status === 'active';

export const hasOtherActiveOwner = (members, memberId) =>
  members.some((member) => member.id !== memberId && isActiveOwner(member));

function checkAnotherOwnerExists(member, records) {
  if (!isActiveOwner(member)) return;
  if (!hasOtherActiveOwner(records.listRecords('member', { role: 'owner' }), member.id)) {
    throw createRuleError('last_owner', 'role', 'The last active owner cannot be removed or demoted');
  }
}

export const member = defineRecordType({
  name: 'member',
  collection: 'members',
  shape: { role: z.enum(ROLES) },
  serverShape: {
    userId: allowNull(idSchema),
    email: z.string(),
    name: optionalNameSchema,
    status: z.enum(MEMBER_STATUSES),
  },
  derivedShape: { orgId: idSchema },
  writers: { create: 'system', edit: 'owner' },
  check(record, { previous, records }) {
    if (previous && record.role !== 'owner') checkAnotherOwnerExists(previous, records);
  },
  checkDeletion: (record, { records }) => checkAnotherOwnerExists(record, records),
});

/** The values that lost to a later edit. Its `authorId` wrote them; dismissing the notice deletes the record. */
export const conflict = defineRecordType({
  name: 'conflict',
  collection: null,
  shape: {},
  serverShape: { recordType: z.string(), recordId: idSchema, losingRecord: z.looseObject({}) },
  writers: { create: 'system', edit: 'system', delete: 'author' },
});
