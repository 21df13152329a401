import { normalizeSearchText, sortByName } from '@zafral/domain/text.js';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../services/records/hooks.js';

/** Filters a catalogue by archive state, and by the words of `query` in its name and `getSearchText(record)`. */
export function useCatalogList(typeName, getSearchText) {
  const records = useRecords(typeName);
  const sortedRecords = useMemo(() => sortByName(records), [records]);
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archivedCount = records.filter((record) => record.isArchived).length;
  if (isArchiveSelected && archivedCount === 0) setIsArchiveSelected(false);

  const words = normalizeSearchText(query).split(/\s+/);
  function matchesQuery(record) {
    const text = normalizeSearchText(`${record.name} ${getSearchText(record)}`);
    return words.every((word) => text.includes(word));
  }

  return {
    records: sortedRecords.filter((record) => record.isArchived === isArchiveSelected && matchesQuery(record)),
    activeCount: records.length - archivedCount,
    archivedCount,
    query,
    setQuery,
    isArchiveSelected,
    setIsArchiveSelected,
  };
}
