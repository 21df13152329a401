import { createRuleError } from '../errors.js';
import { roundTo } from '../numbers.js';
import { KILOGRAMS_PER_TONNE } from '../weights.js';
import { parseDateCell, splitUnit } from './cells.js';
import { DELIVERY_COLUMNS, findUnit } from './columns.js';
import { createDetail, createQuestionError } from './details.js';
import {
  inferDateOrder,
  inferDecimalSeparator,
  inferWeightUnit,
  parseKilograms,
  parseTonnes,
  WEIGHT_UNITS,
} from './inferOptions.js';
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

const WEIGHT_PROPERTIES = ['grossWeight', 'netWeight', 'tareWeight'];
const REQUIRED_PROPERTIES = ['ticket', 'field', 'date'];
const ROW_LAYOUT = { keyProperties: ['ticket', 'field'], detailProperties: ['date'] };

function listMissingProperties(hasProperty) {
  const hasWeight = hasProperty('netWeight') || (hasProperty('grossWeight') && hasProperty('tareWeight'));
  const missingWeight = hasProperty('grossWeight') ? 'tareWeight' : 'netWeight';
  return [...REQUIRED_PROPERTIES.filter((property) => !hasProperty(property)), ...(hasWeight ? [] : [missingWeight])];
}

/** Returns the unit of each weight column whose header names one. The option `weightUnit` overrides the headers. */
function findColumnUnits({ columnMapping, weightUnit }) {
  const entries = WEIGHT_PROPERTIES.map((property) => {
    const unit = weightUnit ?? findUnit(columnMapping[property] ?? '');
    if (!unit || WEIGHT_UNITS.includes(unit)) return [property, unit];
    const message = `The column "${columnMapping[property]}" is in ${unit}; weights must be in kg or t`;
    throw createRuleError('unsupported_weight_unit', 'file', message, { column: columnMapping[property] });
  });
  return Object.fromEntries(entries);
}

function inferFormats(rows, options, columnUnits) {
  const amountsByUnit = { unknown: [], t: [] };
  for (const property of WEIGHT_PROPERTIES) {
    for (const cell of listCells(rows, options.defaultValues, property)) {
      const { amount, unit = columnUnits[property] ?? 'unknown' } = splitUnit(cell);
      amountsByUnit[unit]?.push(amount);
    }
  }
  const resolveOption = (name, inferOption) => (options[name] ? { value: options[name] } : inferOption());
  return {
    dateOrder: resolveOption('dateOrder', () => inferDateOrder(listCells(rows, options.defaultValues, 'date'))),
    decimalSeparator: resolveOption('decimalSeparator', () => inferDecimalSeparator(amountsByUnit.t)),
    weightUnit: resolveOption('weightUnit', () =>
      amountsByUnit.unknown.length > 0 ? inferWeightUnit(amountsByUnit.unknown, options.decimalSeparator) : {},
    ),
  };
}

function createParsers(options, columnUnits, givenSeparator) {
  const createWeightParser = (property) => ({
    errorCode: 'unreadable_number',
    parseCell: memoizeParser((cell) => {
      const { amount, unit = columnUnits[property] ?? options.weightUnit } = splitUnit(cell);
      if (unit === 't') return roundTo(parseTonnes(amount, options.decimalSeparator) * KILOGRAMS_PER_TONNE);
      return unit === 'kg' ? parseKilograms(amount, givenSeparator) : null;
    }),
  });
  return {
    ticket: CODE_PARSER,
    plot: CODE_PARSER,
    field: CODE_PARSER,
    truck: { parseCell: String },
    date: { errorCode: 'unreadable_date', parseCell: memoizeParser((cell) => parseDateCell(cell, options.dateOrder)) },
    ...Object.fromEntries(WEIGHT_PROPERTIES.map((property) => [property, createWeightParser(property)])),
  };
}

/** Reads a table of mill tickets. Returns `{options, rows}`; the weights in a row's `values` are kilograms. */
export function readDeliveryRows(table, givenOptions) {
  const columnMapping = resolveColumnMapping(DELIVERY_COLUMNS, table.columnNames, givenOptions.columnMapping);
  const options = { ...givenOptions, columnMapping };
  const tableRows = mapRows(table, columnMapping, ROW_LAYOUT);
  const columnUnits = findColumnUnits(options);
  const questions = listMissingProperties(
    (property) => (columnMapping[property] ?? options.defaultValues[property] ?? '') !== '',
  ).map((property) => askColumn(property, table.columnNames, 'is required'));
  for (const [name, { value, question }] of Object.entries(inferFormats(tableRows, options, columnUnits))) {
    options[name] = value;
    if (question) questions.push(question);
  }
  if (questions.length > 0) throw createQuestionError(questions);

  const parsers = createParsers(options, columnUnits, givenOptions.decimalSeparator);
  const defaultValues = parseDefaultValues(options.defaultValues, parsers);
  const rows = tableRows.map(({ rowNumber, cells, error }, index) => {
    const { values, errors } = parseCells(cells, parsers);
    for (const property in defaultValues) values[property] ??= defaultValues[property];
    const hasProperty = (property) => property in values || errors.some(({ path }) => path === property);
    for (const property of listMissingProperties(hasProperty)) {
      errors.push(createDetail('required', property, `${property} is required`));
    }
    return { index, rowNumber, values, errors: error ? [error] : errors };
  });
  return { options, rows };
}
