import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { constants, createGzip } from 'node:zlib';

import { BYTES_PER_MEGABYTE } from '@zafral/domain/imports/limits.js';

import { createDeliveryImporter } from './createDeliveryImporter.js';
import { createFieldImporter } from './createFieldImporter.js';
import { createImportContext } from './createImportContext.js';
import { createReport } from './createReport.js';
import { readRowFile } from './rowFile.js';
import { splitPlans } from './splitRows.js';

// An importer is `{recordType, planRows(rows), applyPlans(plans), describeRecord(plan, record)}`. `applyPlans` takes
// plans that have a `change`, and resolves to a Map of their results.
const IMPORTER_FACTORIES = { fields: createFieldImporter, deliveries: createDeliveryImporter };

// With these buffers the thread pool compresses one chunk of the reply while the next is evaluated.
const GZIP_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  chunkSize: BYTES_PER_MEGABYTE / 4,
  writableHighWaterMark: 4 * BYTES_PER_MEGABYTE,
};

/** Applies the rows of `parsedFile` and yields the JSON of the reply. PostgreSQL stores one chunk during the next. */
async function* applyRows(context, { kind, rowFilePath, signal }, parsedFile) {
  const { buffer, loadRecords } = context;
  const { recordType, planRows, applyPlans, describeRecord } = await IMPORTER_FACTORIES[kind](context, parsedFile);
  const report = createReport(describeRecord);

  for await (const rows of readRowFile(rowFilePath, parsedFile.chunkSizes)) {
    // The connection runs one statement at a time, so a chunk's reads go before the previous chunk's writes.
    buffer.evictRecords(recordType);
    const plans = await planRows(rows);
    const updatedIds = plans.flatMap(({ action, stored }) => (action === 'update' ? { id: stored.id } : []));
    await loadRecords(recordType, updatedIds);
    await buffer.flushWrites();

    for (const batch of splitPlans(plans)) {
      // Lets other requests run, and throws once the client has disconnected.
      await setImmediate(undefined, { signal });
      report.addRows(batch, await applyPlans(batch.filter(({ change }) => change)));
    }
    yield report.takeJson();
  }
  const { layerNames, columnNames, options } = parsedFile;
  report.addSummary({ layerNames, columnNames, options });
  yield report.takeJson();
  await buffer.flushWrites();
  await buffer.flushDerivedWrites();
}

/**
 * Applies `parsedFile` for `request`, `{kind, actor, farmId, rowFilePath, options, signal}`, in one transaction that
 * `signal` rolls back. Resolves to the buffers of the reply, which is gzipped JSON.
 */
export function runImport({ repositories, clock }, request, parsedFile) {
  async function buildReply(scope) {
    const context = await createImportContext(scope, request, clock.now());
    const pieces = applyRows(context, request, parsedFile);
    const reply = await pipeline(pieces, createGzip(GZIP_OPTIONS), (output) => output.toArray());
    request.signal.throwIfAborted();
    return reply;
  }
  return request.options.dryRun ? buildReply(repositories) : repositories.runTransaction(buildReply);
}
