import { groupBy, splitIntoBatches } from '@zafral/domain/collections.js';
import { compareValues } from '@zafral/domain/text.js';
import { getPartitionPeriod } from './storage/partitionKeys.js';

const PAGE_PARTITION_COUNT = 4;

/**
 * Resolves to pages `{typeName, readRecords()}` that together hold the records of `typeNames` that are not resident:
 * the unconfirmed ones, then the stored ones, newest period first. Reading a page leaves the partition cache unfilled,
 * and holds the store's lock for that page only, so a save never waits for a whole scan.
 */
export function listHistoryPages({ getView, runExclusively }, typeNames) {
  return runExclusively(async () => {
    const unconfirmedPages = [];
    const storedPages = [];
    for (const typeName of typeNames) {
      const unconfirmedRecords = getView().findUnconfirmedHistory(typeName);
      unconfirmedPages.push({ typeName, readRecords: async () => unconfirmedRecords });
      for (const [period, periodKeys] of groupBy(await getView().listPartitionKeys(typeName), getPartitionPeriod)) {
        for (const keys of splitIntoBatches(periodKeys, PAGE_PARTITION_COUNT)) {
          const readRecords = () => runExclusively(() => getView().scanPartitions(typeName, keys));
          storedPages.push({ typeName, period, readRecords });
        }
      }
    }
    return [...unconfirmedPages, ...storedPages.sort((first, second) => compareValues(second.period, first.period))];
  });
}
