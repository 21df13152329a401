import { normalizeSearchText, sortByName } from '@zafral/domain/text.js';
import { useDeferredValue, useMemo } from 'react';

/** Returns, in name order, the `fields` whose name or variety contains `query`. */
export function useMatchingFields(fields, query) {
  const searchText = normalizeSearchText(useDeferredValue(query));
  const sortedFields = useMemo(() => sortByName(fields), [fields]);
  return useMemo(
    () =>
      sortedFields.filter(
        ({ name, variety }) => !searchText || normalizeSearchText(`${name} ${variety}`).includes(searchText),
      ),
    [searchText, sortedFields],
  );
}
