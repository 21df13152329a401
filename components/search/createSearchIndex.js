import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { createEntryBuilder } from '@zafral/domain/search/entries.js';
import { mergeEntries, SEARCH_TYPES, selectBestEntries } from '@zafral/domain/search/ranking.js';

const HISTORY_TYPES = SEARCH_TYPES.filter((typeName) => getRecordType(typeName).partition);
const MAX_ENTRY_COUNT_PER_TASK = 4000;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

export const needsHistory = (query) => query !== null && (!query.typeName || HISTORY_TYPES.includes(query.typeName));

/**
 * A snapshot of the searchable records of `store`, built on demand. Each page of history is read from storage once, and
 * kept as compact entries for the following keystrokes. Create another index when the records change.
 */
export function createSearchIndex({ store, getLabel }) {
  const buildEntry = createEntryBuilder({ getRecord: store.getRecord, getLabel });
  const buildEntries = (typeName, records) => records.map((record) => buildEntry(typeName, record));
  const entriesByPage = new Map();
  let pagesPromise = null;
  let residentEntries = null;

  function loadResidentEntries() {
    residentEntries ??= SEARCH_TYPES.flatMap((typeName) => buildEntries(typeName, store.getRecords(typeName)));
    return residentEntries;
  }

  /** A page that arrives after `signal` aborts is dropped, because building its entries would delay the next query. */
  async function loadPageEntries(page, signal) {
    if (!entriesByPage.has(page)) {
      const records = await page.readRecords();
      if (signal.aborted) return [];
      entriesByPage.set(page, buildEntries(page.typeName, records));
    }
    return entriesByPage.get(page);
  }

  /** Resolves to the best history entries, or to those so far once `signal` aborts. `onProgress` gets interim results. */
  async function searchHistory(query, { signal, onProgress }) {
    await yieldToEventLoop();
    pagesPromise ??= store.listHistoryPages(HISTORY_TYPES);
    let bestEntries = [];
    let entryCount = 0;
    for (const page of await pagesPromise) {
      if (signal.aborted) break;
      if (query.typeName && query.typeName !== page.typeName) continue;
      const entries = await loadPageEntries(page, signal);
      const mergedEntries = mergeEntries([selectBestEntries(entries, query), bestEntries], query);
      if (mergedEntries.some((entry, index) => entry !== bestEntries[index])) onProgress(mergedEntries);
      bestEntries = mergedEntries;
      entryCount += entries.length;
      if (entryCount < MAX_ENTRY_COUNT_PER_TASK) continue;
      entryCount = 0;
      await yieldToEventLoop();
    }
    return bestEntries;
  }

  return {
    loadResidentEntries,
    searchResident: (query) => selectBestEntries(loadResidentEntries(), query),
    searchHistory,
  };
}
