import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { Card } from '../Card.js';
import { TableHeader } from './TableHeader.js';
import { CONTROL_CELL_WIDTH, fitColumns, ROW_HEIGHT } from './tableLayout.js';
import { TableRow } from './TableRow.js';
import { useTableSort } from './useTableSort.js';

/**
 * A virtualised table that scrolls under its header and keeps its sort in the address. Ties keep the order of `rows`.
 *
 * - `columns` (memoised): `{key, label, width, getValue(row), format(value)?, render(row)?, isNumeric?, isOptional?}`.
 *   `width` is the least that the column needs; a narrow table drops optional columns.
 * - `rowType` (memoised): `{getLabel(row), getHref(row), renderAction(row)?, canSelect(row)?}`.
 * - `selection`: the result of useSelection. It requires `rowType.canSelect`.
 */
export function Table({ label, rows, columns, rowType, defaultSort, selection, empty, footer }) {
  const listRef = useRef(null);
  const [width, setWidth] = useState(0);
  const height = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const { sortedRows, sortKey, isDescending, toggleSort } = useTableSort(rows, columns, defaultSort);
  const hasActions = Boolean(rowType.renderAction);
  const columnsWidth = width - CONTROL_CELL_WIDTH * [selection, hasActions].filter(Boolean).length;
  const visibleColumns = useMemo(() => fitColumns(columns, columnsWidth, sortKey), [columns, columnsWidth, sortKey]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen under another one measures 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  function handleSort(column) {
    toggleSort(column);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = ({ item, index }) => (
    <TableRow
      row={item}
      index={index}
      columns={visibleColumns}
      rowType={rowType}
      height={height}
      isSelected={Boolean(selection?.selectedIds?.has(item.id) && rowType.canSelect(item))}
      onToggle={selection?.toggleItem}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {rows.length === 0 && empty}
      {rows.length > 0 && width > 0 && (
        <Card padded={false} style={styles.card}>
          <FlatList
            ref={listRef}
            role="table"
            aria-label={label}
            aria-rowcount={rows.length + 1}
            data={sortedRows}
            renderItem={renderRow}
            getItemLayout={(_rows, index) => ({ index, length: height, offset: height * (index + 1) })}
            initialNumToRender={14}
            windowSize={3}
            stickyHeaderIndices={[0]}
            ListHeaderComponent={
              <TableHeader
                columns={visibleColumns}
                sortKey={sortKey}
                isDescending={isDescending}
                onSort={handleSort}
                selection={selection}
                hasActions={hasActions}
                height={height}
              />
            }
            style={[styles.list, { scrollPaddingTop: height }]}
          />
        </Card>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  card: { flexShrink: 1 },
  // The card clips the last row's border.
  list: { marginBottom: -1 },
});
