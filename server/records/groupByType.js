import { groupBy } from '@zafral/domain/collections.js';

/** Returns a Map from `recordType` to the `items` that have it, both in order of appearance. */
export const groupByType = (items) => groupBy(items, (item) => item.recordType);
