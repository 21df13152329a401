import { roundTo } from '../numbers.js';
import { parseRatoon } from '../vocabulary/ratoonLabels.js';
import { parseDateCell, parseNumberCell, splitUnit } from './cells.js';
import { FIELD_COLUMNS, findUnit } from './columns.js';
import { createQuestionError } from './details.js';
import { inferDateOrder } from './inferOptions.js';
import { getNameKey } from './landIndex.js';
import {
  askColumn,
  CODE_PARSER,
  listCells,
  mapRows,
  memoizeParser,
  parseCells,
  parseDefaultValues,
  resolveColumnMapping,
} from './mappedTable.js';

const DATE_PROPERTIES = ['plantingDate', 'lastCutDate'];
const ROW_LAYOUT = { keyProperties: ['name', 'plot'], detailProperties: ['variety', ...DATE_PROPERTIES] };
const METERS_PER_UNIT = { m: 1, cm: 0.01 };

function createParsers({ columnMapping, dateOrder, decimalSeparator }) {
  const dateParser = {
    errorCode: 'unreadable_date',
    parseCell: memoizeParser((cell) => parseDateCell(cell, dateOrder)?.date),
  };
  const headerUnit = findUnit(columnMapping.rowSpacingM ?? '') ?? 'm';
  function parseSpacing(cell) {
    const { amount, unit = headerUnit } = splitUnit(cell);
    return roundTo(parseNumberCell(amount, decimalSeparator, { max: 999 }) * METERS_PER_UNIT[unit], 10);
  }
  return {
    name: CODE_PARSER,
    plot: CODE_PARSER,
    variety: { parseCell: String },
    plantingDate: dateParser,
    lastCutDate: dateParser,
    ratoon: { errorCode: 'unreadable_ratoon', parseCell: (cell) => parseRatoon(String(cell)) },
    rowSpacingM: { errorCode: 'unreadable_number', parseCell: parseSpacing },
  };
}

/** Joins the features of one plot and name into the row of the first, whose values take precedence. */
function mergeParts(rows) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const { plot = '', name } = row.values;
    const key = row.polygons ? JSON.stringify([plot, name].map(getNameKey)) : row.index;
    const firstPart = rowsByKey.get(key);
    if (!firstPart) {
      rowsByKey.set(key, row);
      continue;
    }
    firstPart.values = { ...row.values, ...firstPart.values };
    firstPart.errors.push(...row.errors);
    for (const polygon of row.polygons) firstPart.polygons.push(polygon);
  }
  return [...rowsByKey.values()];
}

/**
 * Reads a map layer or a register. Returns `{options, defaultValues, rows}`, where a row is `{index, rowNumber, values,
 * errors, polygons?}`. Its rings stay packed until it is applied.
 */
export function readFieldRows(table, givenOptions, fileStem) {
  const columnMapping = resolveColumnMapping(FIELD_COLUMNS, table.columnNames, givenOptions.columnMapping);
  const tableRows = mapRows(table, columnMapping, ROW_LAYOUT);
  const dateOrder = givenOptions.dateOrder
    ? { value: givenOptions.dateOrder }
    : inferDateOrder(DATE_PROPERTIES.flatMap((property) => listCells(tableRows, givenOptions.defaultValues, property)));
  const isNameMissing = !table.hasGeometry && !columnMapping.name && !givenOptions.defaultValues.name;
  const questions = [isNameMissing && askColumn('name', table.columnNames, 'is required'), dateOrder.question];
  if (questions.some(Boolean)) throw createQuestionError(questions.filter(Boolean));

  const options = { ...givenOptions, columnMapping, dateOrder: dateOrder.value };
  const parsers = createParsers(options);
  const { name, plot, ...defaultValues } = parseDefaultValues(
    options.defaultValues,
    createParsers({ ...options, columnMapping: {} }),
  );
  const rows = tableRows.map(({ rowNumber, cells, polygons, error }, index) => {
    const { values, errors } = parseCells(cells, parsers);
    values.name ??= name ?? (table.hasGeometry ? `${fileStem} ${rowNumber}` : undefined);
    values.plot ??= plot;
    return { index, rowNumber, values, errors: error ? [error] : errors, polygons };
  });
  return { options, defaultValues, rows: mergeParts(rows) };
}
