// `storedItems` are the `calendarItem` records of the fields concerned. An item has one after an undone dismissal too.
import { indexById } from '../collections.js';
import { deriveId } from '../ids.js';
import { createRecord, updateRecord } from '../mutations/changes.js';

/** Two devices that accept one item create the same task. */
export const getItemTaskId = (itemId) => deriveId('task', itemId);

const buildItemChange = (item, storedItem) =>
  storedItem ? updateRecord('calendarItem', storedItem, item) : createRecord('calendarItem', item);

/** Returns two changes for each of `items`: the creation of its task, then its acceptance. */
export function buildAcceptance(items, storedItems, getTaskId = getItemTaskId) {
  const storedItemsById = indexById(storedItems);
  return items.flatMap((item) => {
    const { id, fieldId, templateItemId, dueDate, taskType, title } = item;
    const taskId = getTaskId(id);
    return [
      createRecord('task', { id: taskId, fieldId, templateItemId, dueDate, type: taskType, title }),
      buildItemChange({ ...item, state: 'accepted', taskId }, storedItemsById.get(id)),
    ];
  });
}

export function buildDismissal(item, storedItems) {
  const storedItem = storedItems.find(({ id }) => id === item.id);
  return [buildItemChange({ ...item, state: 'dismissed' }, storedItem)];
}

export const buildDismissalUndo = (storedItem) => [updateRecord('calendarItem', storedItem, { state: 'suggested' })];
