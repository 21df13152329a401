import { groupBy } from '@zafral/domain/collections.js';
import { isDateInRange } from '@zafral/domain/dates.js';
import { listCutResults } from '@zafral/domain/harvest/seasonResults.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { rollUpInputs } from '@zafral/domain/tasks/inputRollUp.js';
import { useFieldHistory } from '../../fields/hooks/useFieldHistory.js';

const listRecords = (entries, name) => entries.filter(({ typeName }) => typeName === name).map(({ record }) => record);

/** Inputs have their own tables, and the deliveries of one day become one entry with `count` and `netKg`. */
function buildTimeline(entries) {
  const groups = groupBy(
    entries.filter(({ typeName }) => typeName !== 'inputApplication'),
    ({ typeName, date, key }) => (typeName === 'delivery' ? date : key),
  );
  return Array.from(groups.values(), (group) =>
    group[0].typeName === 'delivery'
      ? { ...group[0], count: group.length, netKg: sumBy(group, ({ record }) => record.netKg) }
      : group[0],
  );
}

/** The content of the history report of `field` from `from` to `to`, which are inclusive farm days or null. */
export function useFieldReport(field, { from, to, today }, { isAccepted }) {
  // The whole history is read: a task is stored under its due date, which can lie outside the range.
  const { entries: storedEntries, isLoading, error, reload } = useFieldHistory(field, today, null, { isWhole: true });
  const acceptedEntries = storedEntries.filter(({ typeName, record }) => isAccepted(typeName, record));
  const entries = acceptedEntries.filter(({ date }) => isDateInRange(date, { from, to }));
  return {
    isLoading,
    error,
    reload,
    countRecords: (typeName) => listRecords(entries, typeName).length,
    report: {
      field,
      today,
      timeline: buildTimeline(entries),
      cuts: listCutResults(field, { from, to, today }).reverse(),
      inputTotals: rollUpInputs(listRecords(entries, 'inputApplication'), listRecords(acceptedEntries, 'task')),
    },
  };
}
