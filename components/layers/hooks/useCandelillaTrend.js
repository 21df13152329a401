import { addDaysToDate } from '@zafral/domain/dates.js';
import { listCandelillaSamples, listControlDates, TREND_PERIOD_DAYS } from '@zafral/domain/layers/candelillaTrend.js';
import { useRecordQuery, useRecords } from '../../../services/records/hooks.js';

// Tasks and their inputs are stored by due date, which can precede the work.
const LATE_WORK_DAYS = 90;

/** The candelilla `samples` of `field` over the trend period, and the `controlDates` of its applications. */
export function useCandelillaTrend({ id: fieldId, timeZone }, today) {
  const from = addDaysToDate(today, -TREND_PERIOD_DAYS);
  const workQuery = { where: { fieldId }, from: addDaysToDate(from, -LATE_WORK_DAYS) };
  const inspections = useRecordQuery('inspection', { where: { fieldId }, from });
  const tasks = useRecordQuery('task', workQuery);
  const inputs = useRecordQuery('inputApplication', workQuery);
  const products = useRecords('product');
  const controlDates = listControlDates({ tasks: tasks.records, inputs: inputs.records, products, timeZone });
  return {
    samples: listCandelillaSamples(inspections.records),
    controlDates: controlDates.filter((date) => date >= from),
    isLoading: inspections.isLoading || tasks.isLoading || inputs.isLoading,
    error: inspections.error ?? tasks.error ?? inputs.error,
  };
}
