import { createRuleError } from '../errors.js';
import { roundTo } from '../numbers.js';
import { allowNull, countSchema } from '../records/schemaParts.js';
import { progressEntry } from '../records/types/work.js';
import { getRemainingHa } from './taskStatus.js';

const MIN_ENTRY_HA = 0.01;

/** A blank count is stored as 0, which hectares per worker-day leaves out. */
export const workerCountSchema = allowNull(countSchema).transform((count) => count ?? 0);

export const progressFormSchema = progressEntry.schema.omit({ taskId: true }).extend({
  ha: progressEntry.schema.shape.ha.min(MIN_ENTRY_HA).transform((ha) => roundTo(ha)),
  workers: workerCountSchema,
});

/** Throws a RuleError at `path` unless `date` is `today` or earlier. */
export function checkWorkDate(date, today, path) {
  if (date === null) throw createRuleError('required', path, `${path} is required`);
  if (date > today) throw createRuleError('date_after_today', path, `${path} ${date} is after ${today}`);
}

/** Proposes today, the remaining area, and the workers of the task's last entries, else `crewSize`. */
export function proposeProgress(task, { today, crewSize }) {
  const lastDay = task.summary.progressDays.at(-1);
  const workers = lastDay?.workers > 0 ? Math.ceil(lastDay.workers / lastDay.count) : crewSize;
  return { date: today, ha: getRemainingHa(task) || null, workers: workers || null, note: '' };
}
