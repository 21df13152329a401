import { getVisibilityFilter } from '../support/randomWrites.js';

const RECENT_ID_COUNT = 40;
const MAX_LOOKUP_COUNT = 6;

/**
 * A `pickRecord` for `USER_ACTIONS` whose cost does not grow with the store. Half of its lookups are among the records
 * that any device created last, so that devices keep colliding however many records exist.
 */
export function createRecordPicker(initialRecords) {
  const idsByType = Object.fromEntries(
    Object.entries(initialRecords).map(([typeName, records]) => [typeName, records.map(({ id }) => id)]),
  );

  return {
    addRecordId: (typeName, id) => idsByType[typeName].push(id),

    async pickRecord(device, typeName, pickIndex) {
      const ids = idsByType[typeName];
      for (let lookupCount = 0; lookupCount < Math.min(ids.length, MAX_LOOKUP_COUNT); lookupCount += 1) {
        const candidateCount = pickIndex(2) ? ids.length : Math.min(ids.length, RECENT_ID_COUNT);
        const record = await device.findRecord(typeName, ids.at(-1 - pickIndex(candidateCount)));
        if (record) return record;
      }
      const residentRecords = device.store.getRecords(typeName, getVisibilityFilter(device, typeName));
      return residentRecords[pickIndex(residentRecords.length)];
    },
  };
}
