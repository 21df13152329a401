import { addDaysToDate } from '@zafral/domain/dates.js';
import { allowNull, dateSchema, idSchema } from '@zafral/domain/records/schemaParts.js';
import { listTaskChanges, rescheduleTask, updateTask } from '@zafral/domain/tasks/taskAggregate.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';

export const MAX_POSTPONED_DAYS = 365;
/** The option of the assignment form that leaves a property as each task has it. */
export const UNCHANGED = 'unchanged';

const rescheduleSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('date'), dueDate: dateSchema }),
  z.object({ mode: z.literal('offset'), dayCount: z.int().min(1).max(MAX_POSTPONED_DAYS) }),
]);
const assignmentSchema = allowNull(z.union([z.literal(UNCHANGED), idSchema]));
const assignSchema = z.object({ crewId: assignmentSchema, assigneeId: assignmentSchema });

/** Resolves to the aggregate of each of `tasks`, all of one farm, with the inputs dated within their due dates. */
async function loadAggregates(store, tasks) {
  const dueDates = tasks.map(({ dueDate }) => dueDate).sort();
  const aggregates = new Map(tasks.map((task) => [task.id, { task, inputs: [] }]));
  const query = { where: { farmId: tasks[0].farmId }, from: dueDates[0], to: dueDates.at(-1) };
  for (const input of await store.queryRecords('inputApplication', query))
    aggregates.get(input.taskId)?.inputs.push(input);
  return [...aggregates.values()];
}

function useBulkForm({ tasks, listChanges, successKey, onSaved, ...formOptions }) {
  const { t } = useTranslation('tasks');
  const store = useRecordStore();
  return useDraftForm({
    ...formOptions,
    onSubmit: async (values) => store.save(await listChanges(values, store)),
    getSuccessMessage: () => t(successKey, { count: tasks.length }),
    onSaved,
  });
}

export function useRescheduleForm({ tasks, today, onSaved }) {
  return useBulkForm({
    tasks,
    onSaved,
    successKey: 'reschedule.saved',
    schema: rescheduleSchema,
    defaultValues: { mode: 'date', dueDate: addDaysToDate(today, 1), dayCount: 1 },
    listChanges: async ({ dueDate, dayCount }, store) =>
      (await loadAggregates(store, tasks)).flatMap((saved) =>
        listTaskChanges(saved, rescheduleTask(saved, dueDate ?? addDaysToDate(saved.task.dueDate, dayCount))),
      ),
  });
}

export function useAssignForm({ tasks, onSaved }) {
  return useBulkForm({
    tasks,
    onSaved,
    successKey: 'assign.saved',
    schema: assignSchema,
    defaultValues: { crewId: UNCHANGED, assigneeId: UNCHANGED },
    listChanges(values) {
      const changedValues = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== UNCHANGED));
      return tasks
        .map((task) => ({ task, inputs: [] }))
        .flatMap((saved) => listTaskChanges(saved, updateTask(saved, changedValues)));
    },
  });
}
