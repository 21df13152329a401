import { randomUUID } from 'node:crypto';

import { listCalendarItems } from '@zafral/domain/calendar/calendarItems.js';
import { buildAcceptance, buildDismissal, getItemTaskId } from '@zafral/domain/calendar/decisions.js';
import { buildPlanChanges } from '@zafral/domain/calendar/fieldPlans.js';
import { getFieldPlanId } from '@zafral/domain/ids.js';

import { HttpError } from '../http/HttpError.js';
import { commitChanges } from '../records/commitChanges.js';
import { requireRecord } from '../records/requireRecord.js';

async function readPlan(repositories, actor, fieldId) {
  const field = await requireRecord(repositories, actor, 'field', fieldId);
  return { field, plan: await repositories.records.getRecord(actor.orgId, 'fieldPlan', getFieldPlanId(field.id)) };
}

/** Returns the field's suggested and decided `items`, and the `storedItems` that they were computed from. */
export async function readCalendar(repositories, actor, fieldId) {
  const { records } = repositories;
  const { field, plan } = await readPlan(repositories, actor, fieldId);
  const template = plan?.templateId && (await records.getRecord(actor.orgId, 'planTemplate', plan.templateId));
  const storedItems = await records.findRecords(actor.orgId, 'calendarItem', [{ fieldId: field.id }]);
  return { items: listCalendarItems({ field, plan, template, storedItems }), storedItems };
}

export const setFieldPlan = (dependencies, actor, fieldId, values) =>
  commitChanges(dependencies, actor, async (transaction) => {
    const { field, plan } = await readPlan(transaction, actor, fieldId);
    return buildPlanChanges(field.id, plan, values);
  });

/** The item's task id is already taken when an earlier acceptance was deleted, or lost to another device's dismissal. */
async function buildAcceptanceChanges({ records }, { orgId }, item, storedItems) {
  const id = getItemTaskId(item.id);
  if (await records.getRecord(orgId, 'task', id)) {
    return buildAcceptance([item], storedItems).filter(({ recordType }) => recordType !== 'task');
  }
  const [tombstone] = await records.findRecords(orgId, 'tombstone', [{ recordType: 'task', id }]);
  return buildAcceptance([item], storedItems, () => (tombstone ? randomUUID() : id));
}

/** Gives the item `state`, 'accepted' or 'dismissed', and returns it. An item that has that state is left as it is. */
export async function decideItem(dependencies, actor, { fieldId, itemId, state }) {
  let item;
  const records = await commitChanges(dependencies, actor, async (transaction) => {
    const { items, storedItems } = await readCalendar(transaction, actor, fieldId);
    item = items.find(({ id }) => id === itemId.toLowerCase());
    if (!item) throw new HttpError('not_found', [], { message: "No item of this field's calendar has that id." });
    if (item.state === state) return [];
    if (state === 'dismissed') return buildDismissal(item, storedItems);
    return buildAcceptanceChanges(transaction, actor, item, storedItems);
  });
  return records.at(-1) ?? item;
}
