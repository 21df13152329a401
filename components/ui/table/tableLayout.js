import { sumBy } from '@zafral/domain/numbers.js';
import { spacing } from '../../../styles/tokens.js';

export const ROW_HEIGHT = 52;
export const CONTROL_CELL_WIDTH = 52;

/** Drops optional columns, last first, until the rest fit `availableWidth`. The column of `sortKey` always stays. */
export function fitColumns(columns, availableWidth, sortKey) {
  const droppedColumn = columns.findLast(({ key, isOptional }) => isOptional && key !== sortKey);
  if (!droppedColumn || sumBy(columns, ({ width }) => width) <= availableWidth) return columns;
  const remainingColumns = columns.filter((column) => column !== droppedColumn);
  return fitColumns(remainingColumns, availableWidth, sortKey);
}

export const getCellStyle = ({ width }) => ({ flexBasis: width, flexGrow: width, flexShrink: 1, minWidth: 0 });

export const getCellContentStyle = ({ isNumeric }) => ({
  flex: 1,
  flexDirection: isNumeric ? 'row-reverse' : 'row',
  alignItems: 'center',
  gap: 6,
  paddingHorizontal: spacing.md,
  overflow: 'hidden',
});

export const createTableStyles = ({ colors, radius }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderBottomWidth: 1, borderColor: colors.separator },
  header: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.tones.success.soft },
  sortButton: { borderRadius: radius.input, outlineOffset: -2 },
  // A static cell lets its link cover the whole row, under the cells that hold controls.
  linkCell: { position: 'static', zIndex: 1 },
  link: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, outlineOffset: -2 },
  controlCell: { width: CONTROL_CELL_WIDTH, alignItems: 'center', justifyContent: 'center', zIndex: 2 },
  figure: { fontVariant: ['tabular-nums'] },
});
