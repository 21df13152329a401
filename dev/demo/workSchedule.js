import { listCalendarItems } from '@zafral/domain/calendar/calendarItems.js';
import { buildAcceptance, buildDismissal } from '@zafral/domain/calendar/decisions.js';
import { buildPlanChanges } from '@zafral/domain/calendar/fieldPlans.js';
import { countDaysBetween } from '@zafral/domain/dates.js';
import { deriveCropCycle } from '@zafral/domain/fields/cropCycle.js';
import { ACTIVITIES } from './catalog.js';

// Activities due later than this are left undecided, so that calendars show them as suggestions.
const ACCEPTED_DAYS_AHEAD = 5;
const FIELDS_PER_UNPLANNED_SET = 36;

// Work outside the plan, which puts tasks in every state around today.
const UNPLANNED_JOBS = [
  { activity: ACTIVITIES.postEmergence, dueDay: 0, status: 'in_progress', isExample: true },
  { activity: ACTIVITIES.irrigation, dueDay: 0, status: 'planned' },
  { activity: ACTIVITIES.drainCleaning, dueDay: -6, status: 'planned' },
  { activity: ACTIVITIES.amendment, dueDay: -2, status: 'in_progress' },
  { activity: ACTIVITIES.pestControl, dueDay: -16, status: 'done' },
  { activity: ACTIVITIES.irrigation, dueDay: -5, status: 'cancelled' },
  { activity: ACTIVITIES.pestControl, dueDay: 1, status: 'planned' },
  { activity: ACTIVITIES.drainCleaning, dueDay: 9, status: 'planned' },
];

function chooseStatus(dueDay, random) {
  if (dueDay >= 0) return 'planned';
  if (dueDay === -1) return 'in_progress';
  return random.nextBoolean(0.03) ? 'cancelled' : 'done';
}

/** Returns the field as it stands once its deliveries are stored, as far as its calendar reads it. */
function deriveFieldRecord({ values, cuts }, getDate) {
  const deliveryDays = cuts
    .filter(({ startDay }) => startDay <= 0)
    .flatMap(({ startDay, endDay }) => [startDay, Math.min(0, endDay)])
    .map((day) => ({ date: getDate(day), isPartialCut: false, netKg: 0 }));
  const record = { baselineCutDate: null, baselineRatoon: 0, ...values, summary: { deliveryDays } };
  return { ...record, ...deriveCropCycle(record) };
}

/** Lists the suggestions of the field's current cycle that are due by `ACCEPTED_DAYS_AHEAD`. */
function listDueSuggestions(field, plan, template, getDate) {
  const items = template.items.filter(({ anchor }) => anchor !== 'planting' || field.isReplanted);
  return listCalendarItems({
    field: deriveFieldRecord(field, getDate),
    plan,
    template: { items },
    storedItems: [],
  }).filter(({ dueDate }) => dueDate <= getDate(ACCEPTED_DAYS_AHEAD));
}

/**
 * Decides the work of each field's current cycle. Returns `jobs`, each `{taskId, field, activity, dueDay, status,
 * templateItemId}`, and the `changes` that create field plans and calendar decisions.
 */
export function scheduleWork(fields, template, { random, getDate }) {
  const jobs = [];
  const changes = [];
  const plantedFields = fields.filter((field) => !field.values.isFallow);

  for (const field of plantedFields) {
    const { startDay } = field.cuts.at(-1);
    const plan = { templateId: template.id, plannedCutDate: startDay > 0 ? getDate(startDay) : null };
    changes.push(...buildPlanChanges(field.id, null, plan));

    for (const item of listDueSuggestions(field, plan, template, getDate)) {
      if (random.nextBoolean(0.06)) {
        changes.push(...buildDismissal(item, []));
        continue;
      }
      // generateTasks creates the task under this id, with its crew and machinery.
      const [{ recordId: taskId }, acceptance] = buildAcceptance([item], []);
      const { templateItemId } = item;
      const { activity } = template.items.find(({ itemId }) => itemId === templateItemId);
      const dueDay = countDaysBetween(getDate(0), item.dueDate);
      jobs.push({ taskId, field, activity, dueDay, templateItemId, status: chooseStatus(dueDay, random) });
      changes.push(acceptance);
    }
  }

  const growingFields = random.shuffleItems(
    plantedFields.filter(({ cycleStartDay }) => cycleStartDay < -20 && cycleStartDay > -200),
  );
  const unplannedJobCount = Math.max(1, Math.round(fields.length / FIELDS_PER_UNPLANNED_SET)) * UNPLANNED_JOBS.length;
  for (const [index, field] of growingFields.slice(0, unplannedJobCount).entries()) {
    jobs.push({ ...UNPLANNED_JOBS[index % UNPLANNED_JOBS.length], taskId: random.nextUuid(), field });
  }
  return { jobs, changes };
}
