import { mergeEntries, parseQuery } from '@zafral/domain/search/ranking.js';
import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { needsHistory } from '../createSearchIndex.js';
import { useSearchIndex } from './useSearchIndex.js';

const INITIAL_SCAN = { index: null, query: null, entries: [], previousEntries: [], isComplete: false, error: null };

/**
 * Until a scan completes, `previousEntries` holds the results of the one before, so rows do not flicker while typing.
 * `isOutdated` stops the scan at the keystroke, since its work would delay the render of the next query.
 */
function useHistoryScan(index, query, isOutdated) {
  const [scan, setScan] = useState(INITIAL_SCAN);

  useEffect(() => {
    if (isOutdated || !needsHistory(query)) return undefined;
    const controller = new AbortController();
    function publishScan({ entries = [], isComplete = true, error = null }) {
      if (controller.signal.aborted) return;
      startTransition(() =>
        setScan((current) => {
          const isSameScan = current.index === index && current.query === query;
          const previousEntries = isSameScan ? current.previousEntries : current.entries;
          return { index, query, entries, previousEntries: isComplete ? [] : previousEntries, isComplete, error };
        }),
      );
    }
    const onProgress = (entries) => publishScan({ entries, isComplete: false });
    // The scan begins by yielding, so starting it in a frame callback lets the resident results paint first.
    const frameId = requestAnimationFrame(() =>
      index.searchHistory(query, { signal: controller.signal, onProgress }).then(
        (entries) => publishScan({ entries }),
        (error) => publishScan({ error }),
      ),
    );
    return () => {
      cancelAnimationFrame(frameId);
      controller.abort();
    };
  }, [index, isOutdated, query]);

  const isCurrent = scan.index === index && scan.query === query;
  return {
    ...scan,
    isScanning: needsHistory(query) && !(isCurrent && scan.isComplete),
    error: isCurrent ? scan.error : null,
  };
}

/** Returns the best `entries` for `text`: resident records at once, and history as it is read. */
export function useSearch(text, { typeName, farmId }) {
  const { index, rebuildIndex } = useSearchIndex();
  const searchedText = useDeferredValue(text);
  const query = useMemo(() => parseQuery(searchedText, { typeName, farmId }), [searchedText, typeName, farmId]);
  const residentEntries = useMemo(() => (query ? index.searchResident(query) : []), [index, query]);
  const {
    entries: historyEntries,
    previousEntries,
    isScanning,
    error,
  } = useHistoryScan(index, query, text !== searchedText);
  const entries = useMemo(
    () => (query ? mergeEntries([previousEntries, historyEntries, residentEntries], query) : []),
    [previousEntries, historyEntries, residentEntries, query],
  );
  return { entries, searchedText, hasQuery: query !== null, isScanning, error, retrySearch: rebuildIndex };
}
