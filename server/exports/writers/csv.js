import { escapeFormula } from '@zafral/domain/imports/formulaText.js';
import Papa from 'papaparse';

// Excel reads a file without this mark as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const DEFAULT_DECIMAL_SEPARATORS = { en: '.', es: ',' };

export async function* writeCsv([{ columns, batches }], request) {
  const decimalSeparator = request.decimalSeparator ?? DEFAULT_DECIMAL_SEPARATORS[request.language];
  const options = {
    // Where the comma is decimal, Excel separates cells with semicolons.
    delimiter: decimalSeparator === ',' ? ';' : ',',
    // Some spreadsheets split at every common delimiter at once.
    quotes: (text) => /[;\t]|,\D/.test(text),
  };
  const formatCell = (cell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : escapeFormula(cell ?? '');
  const formatLines = (rows) => `${Papa.unparse(rows, options)}\r\n`;

  yield BYTE_ORDER_MARK + formatLines([columns.map(({ header }) => header)]);
  for await (const rows of batches) yield formatLines(rows.map(({ cells }) => cells.map(formatCell)));
}
