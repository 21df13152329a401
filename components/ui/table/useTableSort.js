import { sortByValue } from '@zafral/domain/sorting.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

function parseSort(text, columns) {
  const column = columns.find(({ key }) => text === key || text === `-${key}`);
  return column && { column, isDescending: text !== column.key };
}

/** Sorts `rows` by the `sort` search parameter: a column key, after "-" if descending. An unknown key is `defaultSort`. */
export function useTableSort(rows, columns, defaultSort) {
  const { sort } = useLocalSearchParams();
  const { column, isDescending } = parseSort(sort, columns) ?? parseSort(defaultSort, columns);

  function toggleSort({ key, isNumeric }) {
    const shouldDescend = key === column.key ? !isDescending : isNumeric;
    const nextSort = shouldDescend ? `-${key}` : key;
    router.setParams({ sort: nextSort === defaultSort ? undefined : nextSort });
  }

  return {
    sortedRows: useMemo(() => sortByValue(rows, column.getValue, { isDescending }), [column, isDescending, rows]),
    sortKey: column.key,
    isDescending,
    toggleSort,
  };
}
