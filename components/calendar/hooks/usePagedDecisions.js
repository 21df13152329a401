import { useMemo, useState } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

const FIELDS_PER_PAGE = 60;

/**
 * Reads the `calendarItem` records of the fields of `occurrences`, a page of fields at a time, so that the first
 * screenful costs the same on a farm of any size. The previous result stays while the next one loads. A new
 * `viewKey` starts again at the first page.
 */
export function usePagedDecisions(occurrences, viewKey) {
  const [paging, setPaging] = useState(null);
  const pageCount = paging?.viewKey === viewKey ? paging.pageCount : 1;
  const fieldIds = useMemo(
    () => [...new Set(occurrences.map(({ field }) => field.id))].slice(0, pageCount * FIELDS_PER_PAGE),
    [occurrences, pageCount],
  );
  const query = useRecordQuery('calendarItem', { where: { fieldId: fieldIds } });
  const [loadedPage, setLoadedPage] = useState({ query: null, storedItems: [], loadedFieldIds: new Set() });
  if (!query.isLoading && !query.error && query !== loadedPage.query) {
    setLoadedPage({ query, storedItems: query.records, loadedFieldIds: new Set(fieldIds) });
  }

  return {
    storedItems: loadedPage.storedItems,
    loadedFieldIds: loadedPage.loadedFieldIds,
    isLoading: query.isLoading,
    error: query.error,
    loadMore: () => setPaging({ viewKey, pageCount: pageCount + 1 }),
    loadAll: () => setPaging({ viewKey, pageCount: Infinity }),
  };
}
