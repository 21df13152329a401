import { indexBy } from '../collections.js';
import { createRecord, updateRecord } from '../mutations/changes.js';

/**
 * Returns the changes that set `values` (`templateId`, `plannedCutDate`) on the plan of the field `fieldId`. `plan` is
 * its current one, if any. An undefined value is kept, and there is no change when nothing differs.
 */
export function buildPlanChanges(fieldId, plan, values) {
  const isChanged = ([property, value]) => value !== undefined && value !== (plan?.[property] ?? null);
  if (!Object.entries(values).some(isChanged)) return [];
  return [plan ? updateRecord('fieldPlan', plan, values) : createRecord('fieldPlan', { ...values, fieldId })];
}

/** Returns the changes that make `fields` follow the template `templateId`. Planned cut dates are kept. */
export function buildTemplateAssignment(templateId, fields, plans) {
  const plansByFieldId = indexBy(plans, (plan) => plan.fieldId);
  return fields.flatMap(({ id }) => buildPlanChanges(id, plansByFieldId.get(id), { templateId }));
}
