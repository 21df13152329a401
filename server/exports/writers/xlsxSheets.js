import { SPREADSHEET_NAMESPACE, STYLE_INDEXES } from './xlsxParts.js';
import { escapeXml, NON_XML_CHARACTERS, XML_DECLARATION } from './xml.js';

const EXCEL_MAX_ROW_COUNT = 1_048_576;
const EXCEL_MAX_CELL_LENGTH = 32_767;
const SERIAL_OF_UNIX_EPOCH = 25_569;
const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_COLUMN_WIDTH = 50;
// Leaves room for the filter button of a header, and for AM or PM after a time.
const COLUMN_PADDING = 4;
const MIN_CELL_LENGTHS = { date: 10, dateTime: 16 };
const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

const getColumnName = (index) =>
  (index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function toSerial(wallClockText) {
  const [date, time = '00:00'] = wallClockText.split(' ');
  return Date.parse(`${date}T${time}Z`) / MILLISECONDS_PER_DAY + SERIAL_OF_UNIX_EPOCH;
}

const encodeCharacter = (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/** A spreadsheet decodes `_xHHHH_`, so the underscore of such a sequence in `text` is itself encoded. */
const escapeCellText = (text) =>
  escapeXml(
    text
      .slice(0, EXCEL_MAX_CELL_LENGTH)
      .replace(/_(?=x[\da-f]{4}_)/gi, encodeCharacter)
      .replace(NON_XML_CHARACTERS, encodeCharacter),
  );

function formatCell(cell, type, reference) {
  if (cell === null) return '';
  const attributes = `r="${reference}" s="${STYLE_INDEXES[type]}"`;
  if (type === 'text' || type === 'header') {
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeCellText(cell)}</t></is></c>`;
  }
  return `<c ${attributes}><v>${typeof cell === 'number' ? cell : toSerial(cell)}</v></c>`;
}

function formatRow(cells, types, rowNumber) {
  const elements = cells.map((cell, index) => formatCell(cell, types[index], getColumnName(index) + rowNumber));
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function formatColumnWidths(columns, sampleRows) {
  const elements = columns.map(({ header, type }, index) => {
    const cellLengths = sampleRows.map(({ cells }) => String(cells[index] ?? '').length);
    const width = Math.max(header.length, MIN_CELL_LENGTHS[type] ?? 0, ...cellLengths) + COLUMN_PADDING;
    return `<col min="${index + 1}" max="${index + 1}" width="${Math.min(width, MAX_COLUMN_WIDTH)}" customWidth="1"/>`;
  });
  return `<cols>${elements.join('')}</cols>`;
}

/**
 * Yields `{name, chunks}` for each sheet of a table: one, and more when it exceeds `maxRowCount` rows. The `chunks` of
 * a sheet must be consumed before the next sheet is requested.
 */
export async function* iterateSheets({ title, columns, batches }, maxRowCount = EXCEL_MAX_ROW_COUNT) {
  const headers = columns.map(({ header }) => header);
  const types = columns.map(({ type }) => type);
  let { value: rows } = await batches.next();

  async function* writeSheet() {
    let rowNumber = 1;
    yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${FROZEN_HEADER}`;
    yield `${formatColumnWidths(columns, rows ?? [])}<sheetData>`;
    yield formatRow(headers, Array(headers.length).fill('header'), rowNumber);
    while (rows && rowNumber + rows.length <= maxRowCount) {
      yield rows.map(({ cells }) => formatRow(cells, types, (rowNumber += 1))).join('');
      ({ value: rows } = await batches.next());
    }
    yield `</sheetData><autoFilter ref="A1:${getColumnName(columns.length - 1)}${rowNumber}"/></worksheet>`;
  }

  yield { name: title, chunks: writeSheet() };
  for (let number = 2; rows; number += 1) yield { name: `${title} ${number}`, chunks: writeSheet() };
}
