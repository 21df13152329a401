// The workbook is written part by part into a zip stream: SheetJS builds a whole workbook in memory.
import { Readable } from 'node:stream';
import { promisify } from 'node:util';

import ZipStream from 'zip-stream';

import { buildWorkbookParts } from './xlsxParts.js';
import { iterateSheets } from './xlsxSheets.js';

async function addParts(archive, tables, { signal, maxSheetRowCount }) {
  const addEntry = promisify(archive.entry.bind(archive));
  const sheetNames = [];
  for (const table of tables) {
    for await (const { name, chunks } of iterateSheets(table, maxSheetRowCount)) {
      sheetNames.push(name);
      const source = Readable.from(chunks, { objectMode: false, signal });
      await addEntry(source, { name: `xl/worksheets/sheet${sheetNames.length}.xml` });
    }
  }
  for (const [name, xml] of Object.entries(buildWorkbookParts(sheetNames))) await addEntry(xml, { name });
  archive.finalize();
}

export async function* writeXlsx(tables, request) {
  const archive = new ZipStream();
  addParts(archive, tables, request).catch((error) => archive.destroy(error));
  yield* archive;
}
