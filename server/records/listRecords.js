import { matchesFilter } from '@zafral/domain/records/filters.js';
import { presentRecord } from '@zafral/domain/records/recordTypes.js';
import { idSchema } from '@zafral/domain/records/schemaParts.js';

import { decodeCursor, encodeCursor } from '../http/cursor.js';
import { MAX_LIMIT } from './schemas.js';

export const MAX_PAGE_BYTES = 4 * 1024 * 1024;

/** Yields `{record, byteCount}` for each stored record that matches `where`, by id, holding one page at a time. */
export async function* iterateRecords({ records }, orgId, typeName, { where, afterId, maxRows = MAX_LIMIT } = {}) {
  let afterKey = afterId && [afterId];
  for (;;) {
    const rows = await records.listRows(orgId, typeName, { where, afterKey, maxRows, maxBytes: MAX_PAGE_BYTES });
    let pageBytes = 0;
    for (const { json, byteCount } of rows) {
      pageBytes += byteCount;
      yield { record: JSON.parse(json), byteCount };
    }
    if (rows.length < maxRows && pageBytes < MAX_PAGE_BYTES) return;
    afterKey = [rows.at(-1).id];
  }
}

/** Returns `{items, nextCursor}`. A page of large records ends at `MAX_PAGE_BYTES`, before `limit`. */
export async function listRecords({ repositories, clock }, { orgId }, type, { limit, cursor, ...filters }) {
  const afterId = cursor ? decodeCursor(idSchema, cursor) : undefined;
  const storedFilters = Object.entries(filters).filter(([property]) => property in type.recordSchema.shape);
  // A presented property is filtered here, so such a page may read many more rows than it returns.
  const maxRows = storedFilters.length < Object.keys(filters).length ? MAX_LIMIT : limit + 1;
  const query = { where: Object.fromEntries(storedFilters), afterId, maxRows };

  const now = clock.now();
  const items = [];
  let pageBytes = 0;
  for await (const { record, byteCount } of iterateRecords(repositories, orgId, type.name, query)) {
    const item = presentRecord(type.name, record, now);
    if (!matchesFilter(item, filters)) continue;
    if (items.length === limit || pageBytes >= MAX_PAGE_BYTES)
      return { items, nextCursor: encodeCursor(items.at(-1).id) };
    items.push(item);
    pageBytes += byteCount;
  }
  return { items, nextCursor: null };
}
