import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../services/theme/index.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Checkbox } from '../Toggles.js';
import { Touchable } from '../Touchable.js';
import { createTableStyles, getCellContentStyle, getCellStyle } from './tableLayout.js';

export function TableHeader({ columns, sortKey, isDescending, onSort, selection, hasActions, height }) {
  const { t } = useTranslation();
  const styles = useStyles(createTableStyles);
  const direction = isDescending ? 'descending' : 'ascending';
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, styles.header, { height }]}>
      {selection && (
        <View role="columnheader" style={styles.controlCell}>
          <Checkbox
            aria-label={t('selection.all')}
            value={selection.isAllSelected}
            disabled={!selection.canSelect}
            onChange={selection.isAllSelected ? selection.stopSelecting : selection.toggleAll}
          />
        </View>
      )}
      {columns.map((column) => {
        const isSorted = column.key === sortKey;
        return (
          <View
            key={column.key}
            role="columnheader"
            aria-sort={isSorted ? direction : 'none'}
            style={getCellStyle(column)}
          >
            <Touchable onPress={() => onSort(column)} style={[getCellContentStyle(column), styles.sortButton]}>
              <Text
                variant="small"
                color={isSorted ? 'text' : 'muted'}
                align={column.isNumeric ? 'right' : 'left'}
                numberOfLines={2}
              >
                {column.label}
              </Text>
              {isSorted && <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={16} color="success" />}
            </Touchable>
          </View>
        );
      })}
      {hasActions && <View role="cell" style={styles.controlCell} />}
    </View>
  );
}
