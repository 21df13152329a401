import { addDaysToDate } from '@zafral/domain/dates.js';
import { compareValues } from '@zafral/domain/text.js';
import { useEffect, useMemo, useState } from 'react';
import { useRecordStore } from '../../../services/records/hooks.js';
import { HISTORY_ENTRY_TYPES } from '../historyEntryTypes.js';

const PERIOD_DAYS = 365;
const TYPE_NAMES = Object.keys(HISTORY_ENTRY_TYPES);

function buildEntries(outcomes, typeNames, timeZone) {
  return typeNames
    .flatMap((typeName) => {
      const { getDate, getInstant } = HISTORY_ENTRY_TYPES[typeName];
      return outcomes[typeName].records.map((record) => ({
        key: `${typeName}:${record.id}`,
        typeName,
        record,
        date: getDate(record, timeZone),
        instant: getInstant?.(record) ?? '',
      }));
    })
    .sort(
      (first, second) =>
        compareValues(second.date, first.date) ||
        compareValues(second.instant, first.instant) ||
        compareValues(second.key, first.key),
    )
    .map((entry, index, entries) => ({ ...entry, isFirstOfDay: entry.date !== entries[index - 1]?.date }));
}

/** Stops at the first type with a match. Inspections come first, and their partitions hold one field only. */
async function hasRecordsBefore(store, typeNames, fieldId, date) {
  for (const typeName of typeNames) {
    const records = await store.queryRecords(typeName, { where: { fieldId }, to: addDaysToDate(date, -1) });
    if (records.length > 0) return true;
  }
  return false;
}

/**
 * The history of `field`, newest first, limited to `typeName` unless that is null. It starts with one period;
 * `loadEarlier` adds another while `hasEarlier`, and the shown entries stay while that loads. With `isWhole` it has
 * every period at once.
 */
export function useFieldHistory({ id: fieldId, timeZone }, today, typeName, { isWhole = false } = {}) {
  const store = useRecordStore();
  const [range, setRange] = useState(isWhole ? {} : { from: addDaysToDate(today, -PERIOD_DAYS) });
  const [loaded, setLoaded] = useState(null);
  const [earlier, setEarlier] = useState({ exists: false });
  const typeNames = useMemo(() => (typeName ? [typeName] : TYPE_NAMES), [typeName]);

  useEffect(() => {
    const outcomes = {};
    const unsubscribers = TYPE_NAMES.map((name) =>
      store.watchRecords(name, { where: { fieldId }, ...range }, (outcome) => {
        outcomes[name] = outcome;
        if (Object.keys(outcomes).length === TYPE_NAMES.length) setLoaded({ range, outcomes: { ...outcomes } });
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [fieldId, range, store]);

  useEffect(() => {
    if (!loaded?.range.from) return undefined;
    let isCurrent = true;
    hasRecordsBefore(store, typeNames, fieldId, loaded.range.from).then(
      (exists) => isCurrent && setEarlier({ exists }),
      (error) => isCurrent && setEarlier({ exists: false, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [fieldId, loaded, store, typeNames]);

  const entries = useMemo(
    () => (loaded ? buildEntries(loaded.outcomes, typeNames, timeZone) : []),
    [loaded, timeZone, typeNames],
  );

  return {
    entries,
    from: range.from,
    isLoading: loaded?.range !== range,
    error: Object.values(loaded?.outcomes ?? {}).find((outcome) => outcome.error)?.error ?? earlier.error,
    hasEarlier: earlier.exists,
    findRecord: (name, id) =>
      store.getRecord(name, id) ?? loaded?.outcomes[name]?.records.find((record) => record.id === id),
    loadEarlier: () => setRange({ from: addDaysToDate(range.from, -PERIOD_DAYS) }),
    reload: () => setRange({ ...range }),
  };
}
