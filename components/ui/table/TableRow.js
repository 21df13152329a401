import { memo } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '../../../services/i18n/createFormat.js';
import { useStyles } from '../../../services/theme/index.js';
import { Text } from '../Text.js';
import { Checkbox } from '../Toggles.js';
import { TouchableLink } from '../TouchableLink.js';
import { createTableStyles, getCellContentStyle, getCellStyle } from './tableLayout.js';

function CellText({ column: { getValue, format = String, isNumeric }, row }) {
  const styles = useStyles(createTableStyles);
  const value = getValue(row) ?? '';
  return (
    <Text
      variant="caption"
      color={value === '' ? 'muted' : 'text'}
      numberOfLines={2}
      style={isNumeric && styles.figure}
    >
      {value === '' ? MISSING_VALUE : format(value)}
    </Text>
  );
}

/** `onToggle` is absent in a table without selection. */
export const TableRow = memo(function TableRow({ row, index, columns, rowType, height, isSelected, onToggle }) {
  const styles = useStyles(createTableStyles);
  const { getLabel, getHref, canSelect, renderAction } = rowType;
  const label = getLabel(row);
  return (
    <View role="row" aria-rowindex={index + 2} style={[styles.row, isSelected && styles.selected, { height }]}>
      {onToggle && (
        <View role="cell" style={styles.controlCell}>
          {canSelect(row) && <Checkbox aria-label={label} value={isSelected} onChange={() => onToggle(row.id)} />}
        </View>
      )}
      {columns.map((column, columnIndex) => (
        <View
          key={column.key}
          role={columnIndex === 0 ? 'rowheader' : 'cell'}
          style={[getCellStyle(column), columnIndex === 0 && styles.linkCell]}
        >
          <View style={getCellContentStyle(column)}>
            {column.render ? column.render(row) : <CellText column={column} row={row} />}
          </View>
          {columnIndex === 0 && <TouchableLink href={getHref(row)} aria-label={label} style={styles.link} />}
        </View>
      ))}
      {renderAction && (
        <View role="cell" style={styles.controlCell}>
          {renderAction(row)}
        </View>
      )}
    </View>
  );
});
