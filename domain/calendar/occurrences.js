// An occurrence is a template item placed on a field's dates: `{field, templateItem, dueDate}`. It is a suggestion
// unless a decision covers it (see calendarItems.js).
import { getOrCreate, indexBy, indexById } from '../collections.js';
import { addDaysToDate } from '../dates.js';
import { getNextCutDate } from '../fields/nextCut.js';

/** Returns the date of each anchor, or null where the field has none. */
export function getAnchorDates(field, plan) {
  const { plantingDate, lastCutDate } = field;
  return {
    planting: plantingDate,
    cut: lastCutDate && lastCutDate >= (plantingDate ?? '') ? lastCutDate : null,
    next_cut: getNextCutDate(field, plan),
  };
}

const createOccurrence = (field, templateItem, anchorDates) => ({
  field,
  templateItem,
  dueDate: addDaysToDate(anchorDates[templateItem.anchor], templateItem.offsetDays),
});

/** `plan` and `template` may be missing. */
export function listFieldOccurrences({ field, plan, template }) {
  const anchorDates = getAnchorDates(field, plan);
  return (template?.items ?? [])
    .filter(({ anchor }) => anchorDates[anchor])
    .map((templateItem) => createOccurrence(field, templateItem, anchorDates));
}

/** Returns `{field, template, anchorDates}` for each of `fields` that follows a template. */
export function listPlannedFields({ fields, plans, templates }) {
  const plansByFieldId = indexBy(plans, (plan) => plan.fieldId);
  const templatesById = indexById(templates);
  return fields.flatMap((field) => {
    const plan = plansByFieldId.get(field.id);
    const template = templatesById.get(plan?.templateId);
    return template ? { field, template, anchorDates: getAnchorDates(field, plan) } : [];
  });
}

/** Lists the occurrences of `plannedFields` that are due from `from` to `to`, inclusive. */
export function listOccurrencesInRange(plannedFields, { from, to }) {
  // The range is shifted once for each template item, so that a field costs only string comparisons.
  const shiftRange = (templateItem) => ({
    templateItem,
    firstDate: addDaysToDate(from, -templateItem.offsetDays),
    lastDate: addDaysToDate(to, -templateItem.offsetDays),
  });
  const rangesByTemplate = new Map();
  const occurrences = [];
  for (const { field, template, anchorDates } of plannedFields) {
    const ranges = getOrCreate(rangesByTemplate, template, ({ items }) => items.map(shiftRange));
    for (const { templateItem, firstDate, lastDate } of ranges) {
      const anchorDate = anchorDates[templateItem.anchor];
      if (anchorDate && anchorDate >= firstDate && anchorDate <= lastDate) {
        occurrences.push(createOccurrence(field, templateItem, anchorDates));
      }
    }
  }
  return occurrences;
}
