import { addDaysToDate, toInstant } from '@zafral/domain/dates.js';
import { summarizeDay } from '@zafral/domain/reports/daySummary.js';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { formatDaySummary } from '../documents/daySummaryText.js';
import { useReportContext } from './useReportContext.js';

/** Returns `{text, isLoading, error}`. `text` is null while loading and for a day with no records. */
export function useDaySummary(farm, date) {
  const context = useReportContext('fields');
  const fields = useRecords('field', { farmId: farm.id });
  const [from, to] = [date, addDaysToDate(date, 1)].map((day) => toInstant(day, '00:00', farm.timeZone));
  // Inspections are stored by field, so only the fields inspected since the day began are read.
  const fieldIds = fields
    .filter(({ lastInspectionAt }) => (lastInspectionAt ?? '') >= from)
    .map(({ id }) => id)
    .sort();
  const inspectionQuery = useRecordQuery(
    'inspection',
    fieldIds.length > 0 ? { where: { fieldId: fieldIds }, from, to } : null,
  );
  const progressQuery = useRecordQuery('progressEntry', { where: { farmId: farm.id }, from: date, to: date });
  const logQuery = useRecordQuery('machineLog', { from: date, to: date });
  const taskIds = [
    ...new Set([...progressQuery.records, ...logQuery.records].flatMap(({ taskId }) => taskId ?? [])),
  ].sort();
  const taskQuery = useRecordQuery('task', taskIds.length > 0 ? { where: { id: taskIds } } : null);
  const inputQuery = useRecordQuery('inputApplication', taskIds.length > 0 ? { where: { taskId: taskIds } } : null);

  const queries = [inspectionQuery, progressQuery, logQuery, taskQuery, inputQuery];
  const isLoading = queries.some((query) => query.isLoading);
  const error = queries.find((query) => query.error)?.error;
  if (isLoading || error) return { text: null, isLoading, error };

  const listAccepted = (typeName, { records }) => records.filter((record) => context.isAccepted(typeName, record));
  const summary = summarizeDay(farm, date, {
    fields,
    tasks: taskQuery.records,
    inputs: listAccepted('inputApplication', inputQuery),
    progressEntries: listAccepted('progressEntry', progressQuery),
    inspections: listAccepted('inspection', inspectionQuery),
    machineLogs: listAccepted('machineLog', logQuery),
  });
  return { text: formatDaySummary({ farm, date, summary }, context), isLoading, error };
}
