import { getOrCreate } from '../collections.js';
import { createRuleError } from '../errors.js';
import { normalizeName } from '../text.js';
import { isMissingValue, normalizeCell } from './cells.js';
import { matchColumns } from './columns.js';
import { createDetail, createQuestion, createQuestionError } from './details.js';
import { MAX_ROW_COUNT } from './limits.js';

const TOTALS_LABEL = /^\W*((sub|gran|grand)\W?)?(total(es|s)?|sumas?|sum|promedio|average)\b/i;
// Excel saves a long code in this form, without its last digits.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

/** Returns the member of `names` that `name` stands for, preferring an exact match. */
export const findName = (names, name) =>
  names.includes(name) ? name : names.find((candidate) => normalizeName(candidate) === normalizeName(name));

export const askColumn = (property, columnNames, message) =>
  createQuestion(`columnMapping.${property}`, columnNames, `columnMapping.${property} ${message}`);

/** Completes `columnMapping` with the recognised headers that it leaves free. A null leaves its property unread. */
export function resolveColumnMapping(columns, columnNames, columnMapping) {
  const mapping = {};
  for (const [property, name] of Object.entries(columnMapping)) {
    mapping[property] = name ? findName(columnNames, name) : null;
    if (mapping[property] === undefined) {
      throw createQuestionError([askColumn(property, columnNames, `names no column of the file: "${name}"`)]);
    }
  }
  const freeNames = columnNames.filter((name) => !Object.values(mapping).includes(name));
  return { ...matchColumns(columns, freeNames), ...mapping };
}

export function checkRowCount(rowCount) {
  if (rowCount === 0) throw createRuleError('file_empty', 'file', 'The file has no data rows');
  if (rowCount > MAX_ROW_COUNT) {
    throw createRuleError(
      'too_many_rows',
      'file',
      `An import is limited to ${MAX_ROW_COUNT.toLocaleString('en')} rows`,
      {
        maximum: MAX_ROW_COUNT,
      },
    );
  }
}

/**
 * Returns the data rows of `table`, with `cells` by property. A totals row has a label such as "Total" and nothing
 * under `detailProperties`, or is the last row and has nothing under `keyProperties` either.
 */
export function mapRows({ columnNames, rows, hasGeometry }, mapping, { keyProperties, detailProperties }) {
  const indexes = Object.entries(mapping).map(([property, name]) => [property, columnNames.indexOf(name)]);
  const lastRow = rows.length > 1 ? rows.at(-1) : null;
  const mappedRows = rows.flatMap((row) => {
    const cells = {};
    for (const [property, index] of indexes) cells[property] = row.cells[index] ?? '';
    const isVacant = (property) => isMissingValue(cells[property] ?? '') || TOTALS_LABEL.test(cells[property]);
    const isTotals =
      !hasGeometry &&
      !row.error &&
      detailProperties.every(isVacant) &&
      (row.cells.some((cell) => TOTALS_LABEL.test(cell)) || (row === lastRow && keyProperties.every(isVacant)));
    return isTotals ? [] : { ...row, cells };
  });
  checkRowCount(mappedRows.length);
  return mappedRows;
}

/** Lists the cells of `property` that hold a value, its default included. */
export function listCells(rows, defaultValues, property) {
  const cells = rows.map((row) => row.cells[property] ?? '');
  return cells.concat(normalizeCell(defaultValues[property])).filter((cell) => !isMissingValue(cell));
}

/** Dates and weights repeat down a column, so each distinct cell is parsed once. */
export function memoizeParser(parseCell) {
  const valuesByCell = new Map();
  return (cell) => getOrCreate(valuesByCell, cell, parseCell);
}

export const CODE_PARSER = {
  isText: true,
  errorCode: 'code_truncated',
  parseCell: (cell) => (SCIENTIFIC_NOTATION.test(cell) ? null : String(cell)),
};

/** `parsers` has, by property, `{parseCell, errorCode, isText}`; `parseCell` returns null or NaN for an invalid cell. */
export function parseCells(cells, parsers) {
  const values = {};
  const errors = [];
  for (const property in cells) {
    const cell = cells[property];
    const { parseCell, errorCode, isText } = parsers[property];
    if (isText ? cell === '' : isMissingValue(cell)) continue;
    const value = parseCell(cell) ?? NaN;
    if (!Number.isNaN(value)) values[property] = value;
    else errors.push(createDetail(errorCode, property, `${property} cannot be read from "${cell}"`, { value: cell }));
  }
  return { values, errors };
}

/** Default values are read like cells. An invalid one refuses the whole import. */
export function parseDefaultValues(defaultValues, parsers) {
  const cells = Object.entries(defaultValues).map(([property, value]) => [property, normalizeCell(value)]);
  const { values, errors } = parseCells(Object.fromEntries(cells), parsers);
  if (errors.length === 0) return values;
  const [{ code, path, message, params }] = errors;
  throw createRuleError(code, `defaultValues.${path}`, `defaultValues.${message}`, params);
}
