import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { stampMutations } from '@zafral/domain/mutations/changes.js';
import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';

import { applyMutations, lockAsMember } from '../records/applyMutations.js';
import { iterateRecords } from '../records/listRecords.js';
import { requireRecord } from '../records/requireRecord.js';
import { importDeliveries } from './importDeliveries.js';
import { importFields } from './importFields.js';
import { parseInWorker } from './parseInWorker.js';

const IMPORTERS = { fields: importFields, deliveries: importDeliveries };

/** What an importer reads and writes through. In a dry run, `writeChanges` only evaluates. */
async function createContext(repositories, { actor, farmId, options, signal }, now) {
  // Lets other requests run between chunks, and throws once the client has disconnected.
  const yieldToEventLoop = () => setImmediate(undefined, { signal });

  async function loadRecords(typeName, filters) {
    await yieldToEventLoop();
    return repositories.records.findRecords(actor.orgId, typeName, filters);
  }

  const createRunner = (runBatch) => async (changes) => {
    await yieldToEventLoop();
    if (changes.length === 0) return [];
    const mutations = stampMutations(changes, { now, generateId: randomUUID });
    return (await runBatch({ actor, mutations, source: 'import', now })).results;
  };
  const evaluateChanges = createRunner((batch) => evaluateMutations({ ...batch, loadRecords }));

  const farm = await requireRecord(repositories, actor, 'farm', farmId);
  return {
    farm,
    now,
    loadRecords,
    evaluateChanges,
    writeChanges: options.dryRun ? evaluateChanges : createRunner((batch) => applyMutations(repositories, batch)),
    async listFarmRecords(typeName) {
      const records = [];
      const query = { where: { farmId: farm.id } };
      for await (const { record } of iterateRecords(repositories, actor.orgId, typeName, query)) records.push(record);
      return records;
    },
  };
}

/**
 * Parses and applies `request`, `{kind, actor, farmId, filePath, fileName, options, signal}`, in one transaction that
 * `signal` rolls back. Returns the JSON of the reply, as an iterable of pieces.
 */
export async function runImport({ repositories, clock }, request) {
  const { kind, actor, filePath, fileName, options, signal } = request;
  signal.throwIfAborted();
  const parsedFile = await parseInWorker({ kind, filePath, fileName, options }, { signal });

  async function applyRows(scope) {
    if (!options.dryRun) await lockAsMember(scope, actor);
    const report = await IMPORTERS[kind](await createContext(scope, request, clock.now()), parsedFile);
    signal.throwIfAborted();
    return report;
  }
  const report = await (options.dryRun ? applyRows(repositories) : repositories.runTransaction(applyRows));
  const { layerNames, columnNames } = parsedFile;
  return report.serialize({ layerNames, columnNames, options: parsedFile.options });
}
