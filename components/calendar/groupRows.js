import { groupBy } from '@zafral/domain/collections.js';

/** Returns `rows` with a `{id, groupKey}` heading row before each group. */
export const groupRows = (rows, getGroupKey, idPrefix = 'group') =>
  [...groupBy(rows, getGroupKey)].flatMap(([groupKey, members]) => [
    { id: `${idPrefix}:${groupKey}`, groupKey },
    ...members,
  ]);
