import { setImmediate } from 'node:timers/promises';

import { splitIntoBatches } from '@zafral/domain/collections.js';
import { EXPORTS } from '@zafral/domain/exports/catalog.js';

import { createFarmReader } from './createFarmReader.js';
import { fieldTable } from './tables/fields.js';
import { deliveryTable, seasonResultTable, yieldEstimateTable } from './tables/harvest.js';
import { inspectionTable } from './tables/inspections.js';
import { inputTable, machineLogTable, progressTable, taskTable } from './tables/work.js';
import { writeCsv } from './writers/csv.js';
import { writeGeoJson } from './writers/geoJson.js';
import { writeKml } from './writers/kml.js';
import { writeXlsx } from './writers/xlsx.js';

// Formatting this many rows takes under a millisecond, after which other requests get the event loop.
const ROWS_PER_BATCH = 25;

const TABLES = {
  fields: fieldTable,
  inspections: inspectionTable,
  tasks: taskTable,
  'progress-entries': progressTable,
  'input-applications': inputTable,
  'machine-logs': machineLogTable,
  'yield-estimates': yieldEstimateTable,
  deliveries: deliveryTable,
  'season-results': seasonResultTable,
};

const WRITERS = { csv: writeCsv, xlsx: writeXlsx, geojson: writeGeoJson, kml: writeKml };

async function* iterateBatches({ columns, iteratePages }, reader, request) {
  for await (const records of iteratePages(reader, request)) {
    for (const batch of splitIntoBatches(records, ROWS_PER_BATCH)) {
      await setImmediate();
      yield batch.map((record) => ({ record, cells: columns.map(({ getCell }) => getCell(record, request)) }));
    }
  }
}

/**
 * Returns the chunks of the file that `request` names. Records are read only as chunks are consumed.
 *
 * A writer takes `[{title, columns: [{header, type}], batches}]`, where `batches` yields arrays of `{record, cells}`.
 */
export function writeExport(repositories, request) {
  const { name, format, language } = request;
  const reader = createFarmReader(repositories, request);
  const tables = (name === 'all' ? Object.keys(TABLES) : [name]).map((tableName) => ({
    title: EXPORTS[tableName].titles[language],
    columns: TABLES[tableName].columns.map(({ headers, type }) => ({ header: headers[language], type })),
    batches: iterateBatches(TABLES[tableName], reader, request),
  }));
  return WRITERS[format](tables, request);
}
