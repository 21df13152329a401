import { createRecord } from '@zafral/domain/mutations/changes.js';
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

function listDecidedItems(field, template) {
  const nextCutDay = field.cuts.find((cut) => cut.startDay > 0)?.startDay;
  const anchorDays = { [field.isReplanted ? 'planting' : 'cut']: field.cycleStartDay, next_cut: nextCutDay };
  return template.items
    .filter(({ anchor }) => anchorDays[anchor] !== undefined)
    .map((item) => ({ ...item, dueDay: anchorDays[item.anchor] + item.offsetDays }))
    .filter(({ dueDay }) => dueDay <= ACCEPTED_DAYS_AHEAD);
}

/**
 * Decides the work of each field's current cycle. Returns `jobs`, each `{taskId, field, activity, dueDay, status,
 * templateItemId}`, and the `changes` that create field plans and calendar decisions.
 */
export function scheduleWork(fields, template, { random, language, getDate }) {
  const jobs = [];
  const changes = [];
  const plantedFields = fields.filter((field) => !field.values.isFallow);

  for (const field of plantedFields) {
    const { startDay } = field.cuts.at(-1);
    const plannedCutDate = startDay > 0 ? getDate(startDay) : null;
    changes.push(createRecord('fieldPlan', { fieldId: field.id, templateId: template.id, plannedCutDate }));

    for (const { itemId: templateItemId, activity, dueDay } of listDecidedItems(field, template)) {
      const taskId = random.nextBoolean(0.06) ? null : random.nextUuid();
      if (taskId) jobs.push({ taskId, field, activity, dueDay, templateItemId, status: chooseStatus(dueDay, random) });
      changes.push(
        createRecord('calendarItem', {
          id: random.nextUuid(),
          fieldId: field.id,
          templateItemId,
          dueDate: getDate(dueDay),
          state: taskId ? 'accepted' : 'dismissed',
          taskId,
          taskType: activity.type,
          title: activity.title[language],
        }),
      );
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
