import { groupBy } from '../collections.js';
import { addDaysToDate, countDaysBetween } from '../dates.js';
import { listCurrentCuts } from '../fields/cuts.js';
import { deriveId } from '../ids.js';
import { compareValues } from '../text.js';
import { listFieldOccurrences } from './occurrences.js';

/** A decision also covers an occurrence of its template item that is due within this many days of it. */
const DECISION_RANGE_DAYS = 120;
const PAST_ACTIVITY_DAYS = 30;

/** An item due before this date is a past activity, which no bulk acceptance includes. */
export const getFirstCurrentDate = (today) => addDaysToDate(today, -PAST_ACTIVITY_DAYS);

export const isPastActivity = ({ dueDate }, today) => dueDate < getFirstCurrentDate(today);

/** A stored item is no decision once its dismissal is undone. */
export const isDecided = (item) => item.state !== 'suggested';

function getItemId(field, { itemId, anchor }) {
  const plantingCount = field.previousPlantings.length + 1;
  const cutStartDate = anchor === 'planting' ? '' : (listCurrentCuts(field).at(-1)?.startDate ?? '');
  return deriveId('calendarItem', field.id, itemId, plantingCount, cutStartDate);
}

const createSuggestion = ({ field, templateItem, dueDate }) => ({
  id: getItemId(field, templateItem),
  farmId: field.farmId,
  fieldId: field.id,
  templateItemId: templateItem.itemId,
  dueDate,
  state: 'suggested',
  taskId: null,
  taskType: templateItem.taskType,
  title: templateItem.title,
});

const coversSuggestion = (decision, { id, templateItemId, dueDate }) =>
  decision.id === id ||
  (decision.templateItemId === templateItemId &&
    Math.abs(countDaysBetween(decision.dueDate, dueDate)) <= DECISION_RANGE_DAYS);

/** Returns a suggested item for each of `occurrences` that no decision among `storedItems` covers, in the same order. */
export function listSuggestions(occurrences, storedItems) {
  const decisionsByFieldId = groupBy(storedItems.filter(isDecided), (item) => item.fieldId);
  return occurrences
    .map(createSuggestion)
    .filter((item) => !decisionsByFieldId.get(item.fieldId)?.some((decision) => coversSuggestion(decision, item)));
}

const compareItems = (first, second) =>
  compareValues(first.dueDate, second.dueDate) ||
  compareValues(first.title, second.title) ||
  compareValues(first.id, second.id);

/** Lists a field's suggested and decided items by due date. `storedItems` are all of its `calendarItem` records. */
export function listCalendarItems({ field, plan, template, storedItems }) {
  const suggestions = listSuggestions(listFieldOccurrences({ field, plan, template }), storedItems);
  return [...suggestions, ...storedItems.filter(isDecided)].sort(compareItems);
}
