import { read, SSF } from '@e965/xlsx';
import { normalizeCell } from '@zafral/domain/imports/cells.js';
import { MAX_COLUMN_COUNT } from '@zafral/domain/imports/table.js';

const READ_OPTIONS = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
const DAYS_FROM_1900_TO_1904 = 1462;
const ZERO_PADDED_FORMAT = /^0[-0\\" ]*0$/;

/** A date stays a serial number, which has no time zone. A code that is displayed with leading zeros keeps them. */
function readCell(cell, serialOffset) {
  if (cell?.t === 'e') return '#ERROR';
  if (cell?.t !== 'n' || !cell.z) return normalizeCell(cell?.v);
  if (ZERO_PADDED_FORMAT.test(cell.z) && Number.isInteger(cell.v)) return SSF.format(cell.z, cell.v);
  return normalizeCell(serialOffset && SSF.is_date(cell.z) ? cell.v + serialOffset : cell.v);
}

function readGrid(sheet, serialOffset) {
  const rows = sheet['!data'] ?? [];
  // A cell that is merged downwards, such as a plot beside its fields, holds for each of its rows.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    rows.slice(start.r + 1, end.r + 1).forEach((row) => {
      row[start.c] = rows[start.r]?.[start.c];
    });
  }
  return rows.flatMap((row, index) => {
    const cells = Array.from(row.slice(0, MAX_COLUMN_COUNT), (cell) => readCell(cell, serialOffset));
    return cells.some((cell) => cell !== '') ? { rowNumber: index + 1, cells } : [];
  });
}

/** Returns a layer for each visible sheet. */
export function readWorkbook(bytes) {
  const { SheetNames: names, Sheets: sheets, Workbook: workbook } = read(bytes, READ_OPTIONS);
  const serialOffset = workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return names
    .filter((_name, index) => !workbook?.Sheets?.[index]?.Hidden)
    .map((name) => ({ name, grid: readGrid(sheets[name], serialOffset) }));
}
