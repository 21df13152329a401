import { indexById } from '@zafral/domain/collections.js';
import isDeepEqual from 'fast-deep-equal';
import { createQueryMatcher } from './createRecordReader.js';

const NO_RECORDS = Object.freeze([]);

/**
 * Calls `listener({records, error})` with the result of `query`, and again whenever a change alters that result.
 * Returns the function that unsubscribes.
 */
export function watchRecords({ state, queryRecords }, typeName, query, listener) {
  const matchesQuery = createQueryMatcher(typeName, query);
  let records = NO_RECORDS;
  let recordsById = null;
  let isActive = true;
  let isQuerying = false;
  let isOutdated = false;

  const isSameResult = (nextRecords) =>
    recordsById?.size === nextRecords.length &&
    nextRecords.every((record) => isDeepEqual(record, recordsById.get(record.id)));

  async function runQuery() {
    try {
      const nextRecords = await queryRecords(typeName, query);
      if (isSameResult(nextRecords)) return null;
      records = nextRecords;
      recordsById = indexById(records);
      return { records, error: null };
    } catch (error) {
      recordsById = null;
      return { records, error };
    }
  }

  async function refreshResult() {
    isOutdated = true;
    if (isQuerying) return;
    isQuerying = true;
    while (isActive && isOutdated) {
      isOutdated = false;
      const outcome = await runQuery();
      if (isActive && outcome) listener(outcome);
    }
    isQuerying = false;
  }

  function affectsResult({ changedRecords, changedTypes, affectsAllTypes }) {
    if (affectsAllTypes || changedTypes?.includes(typeName) || (!recordsById && !isQuerying)) return true;
    const changes = changedRecords?.get(typeName);
    if (!changes) return false;
    return isQuerying || [...changes].some(([id, record]) => recordsById.has(id) || (record && matchesQuery(record)));
  }

  const unsubscribe = state.subscribe(({ lastChange }, previousState) => {
    if (lastChange !== previousState.lastChange && affectsResult(lastChange)) refreshResult();
  });
  refreshResult();

  return () => {
    isActive = false;
    unsubscribe();
  };
}
