import { normalizeCsvCell } from '@zafral/domain/imports/cells.js';
import { createDetail } from '@zafral/domain/imports/details.js';
import { MAX_ROW_COUNT } from '@zafral/domain/imports/limits.js';
import { checkRowCount } from '@zafral/domain/imports/mappedTable.js';
import { findHeader, HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from '@zafral/domain/imports/table.js';
import Papa from 'papaparse';

import { createComplexityError } from './errors.js';

const DELIMITERS = [';', '\t', ',', '|'];
// Leaves room for titles and subtotals, which do not count as rows.
const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;
const MAX_LINE_LENGTH = 1_000_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');

/** Lists the non-empty rows. A line with an unbalanced quote becomes an error, and parsing resumes after that line. */
function parseGrid(text, delimiter, maxRowCount) {
  const grid = [];
  let rowNumber = 0;
  let remainder = text;
  while (remainder) {
    const input = remainder;
    let rowStart = 0;
    remainder = '';
    Papa.parse(input, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }, parser) {
        rowNumber += 1;
        const cells = data.slice(0, MAX_COLUMN_COUNT).map(normalizeCsvCell);
        if (errors.length > 0) {
          const error = createDetail('unbalanced_quote', '', `Row ${rowNumber} has an unbalanced quote`);
          grid.push({ rowNumber, cells: cells.map((cell) => cell.split('\n')[0]), error });
          const lineEnd = input.indexOf('\n', rowStart);
          if (lineEnd !== -1 && grid.length < maxRowCount) remainder = input.slice(lineEnd + 1);
        } else if (cells.some(Boolean)) {
          grid.push({ rowNumber, cells });
        }
        rowStart = meta.cursor;
        if (errors.length > 0 || grid.length >= maxRowCount) parser.abort();
      },
    });
  }
  return grid;
}

/** Counting delimiters fails with a title row or decimal commas, so the one that yields the best header is taken. */
function findLayout(text, headerHints) {
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    ...findHeader(parseGrid(text, delimiter, HEADER_SEARCH_ROW_COUNT), headerHints),
  })).sort((first, second) => second.knownCount - first.knownCount || second.width - first.width)[0];
}

export function readCsv(sourceText, { name, headerHints }) {
  const text = sourceText.replace(/\r*\n|\r/g, '\n');
  if (OVERLONG_LINE.test(text)) throw createComplexityError('A line of a CSV file', MAX_LINE_LENGTH, 'characters');
  const { delimiter, index } = findLayout(text, headerHints);
  const grid = parseGrid(text, delimiter, MAX_LINE_COUNT);
  if (grid.length === MAX_LINE_COUNT) checkRowCount(grid.length);
  // An unquoted delimiter inside a value shifts the cells after it into the wrong columns.
  for (const row of grid) {
    if (row.cells.slice(grid[index].cells.length).some(Boolean)) {
      row.error ??= createDetail('extra_cells', '', `Row ${row.rowNumber} has more cells than the header`);
    }
  }
  return [{ name, grid }];
}
