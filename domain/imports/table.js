// Turns a grid, `[{rowNumber, cells}]` without its empty rows, into a table: `{columnNames, rows}`.
import { normalizeName } from '../text.js';
import { isMissingValue } from './cells.js';
import { findUnit, matchColumns } from './columns.js';

export const HEADER_SEARCH_ROW_COUNT = 40;
export const MAX_COLUMN_COUNT = 500;

const countFilledCells = ({ cells }) => cells.filter((cell) => cell !== '').length;

function countKnownHeaders({ cells }, { columns, columnMapping }) {
  const names = cells.map(String);
  const mappedNames = Object.values(columnMapping).filter(Boolean).map(normalizeName);
  const knownNames = names.filter((name) => mappedNames.includes(normalizeName(name)));
  return new Set([...knownNames, ...Object.values(matchColumns(columns, names))]).size;
}

/**
 * Returns `{index, knownCount, width}` of the header: the row that names the most known columns, else the first of
 * the widest rows. `headerHints` is `{columns, columnMapping}`.
 */
export function findHeader(grid, headerHints) {
  const rows = grid.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownCounts = rows.map((row) => countKnownHeaders(row, headerHints));
  const widths = rows.map(countFilledCells);
  const [knownCount, width] = [Math.max(0, ...knownCounts), Math.max(0, ...widths)];
  return { index: knownCount > 1 ? knownCounts.indexOf(knownCount) : widths.indexOf(width), knownCount, width };
}

/** Appends ' (2)', ' (3)' and so on to the repeats in `names`. */
export function makeNamesUnique(names) {
  const counts = new Map();
  return names.map((name) => {
    let uniqueName = name;
    while (counts.has(uniqueName)) {
      counts.set(name, counts.get(name) + 1);
      uniqueName = `${name} (${counts.get(name)})`;
    }
    counts.set(uniqueName, 1);
    return uniqueName;
  });
}

/** A second header row has no figures, and holds units or the names under a merged heading. */
function mergeSubheader(header, nextRow, headerHints) {
  if (!nextRow || nextRow.cells.some((cell) => /\d/.test(cell))) return null;
  const isUnit = (cell) => /^\W*\w+\W*$/.test(cell) && findUnit(cell);
  const cells = Array.from({ length: Math.max(header.cells.length, nextRow.cells.length) }, (_cell, index) => {
    const [upperCell = '', lowerCell = ''] = [header.cells[index], nextRow.cells[index]];
    if (isMissingValue(lowerCell)) return upperCell;
    return isUnit(lowerCell) ? `${upperCell} ${lowerCell}`.trim() : lowerCell;
  });
  const hasOnlyUnits = nextRow.cells.every((cell, index) => isMissingValue(cell) || (index > 0 && isUnit(cell)));
  const hasMoreHeaders = countKnownHeaders({ cells }, headerHints) > countKnownHeaders(header, headerHints);
  return hasOnlyUnits || hasMoreHeaders ? cells : null;
}

export function buildTable(grid, headerHints) {
  if (grid.length === 0) return { columnNames: [], rows: [] };
  const { index } = findHeader(grid, headerHints);
  const header = grid[index];
  const mergedCells = mergeSubheader(header, grid[index + 1], headerHints);
  const isRepeatedHeader = ({ cells }) => header.cells.every((cell, column) => (cells[column] ?? '') === cell);
  return {
    columnNames: makeNamesUnique((mergedCells ?? header.cells).map((cell, column) => String(cell) || `#${column + 1}`)),
    rows: grid.slice(index + (mergedCells ? 2 : 1)).filter((row) => !isRepeatedHeader(row)),
  };
}
