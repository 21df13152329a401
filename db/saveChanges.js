import { extendObject } from '@zafral/domain/collections.js';
import { createRuleError, parseWithSchema, RuleError } from '@zafral/domain/errors.js';
import { createRecord, pickWritableValues, stampMutations } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { discardEntry, requeueEntry } from './queue/editQueue.js';
import { createEntry, getEntryKey, getRecordKey, isCreate } from './queue/entries.js';
import { losesValues } from './queue/settleEntries.js';
import { toReplayMutation } from './view/buildView.js';
import { createLayer } from './view/createLayer.js';
import { ANCESTOR_PROPERTIES } from './view/createRecordReader.js';

const pickScalars = (record) =>
  Object.fromEntries(Object.entries(record ?? {}).filter(([, value]) => typeof value !== 'object'));

/** The create of a record that exists queues nothing, so it is refused unless that loses none of its values. */
function findRefusal(mutation, result) {
  if (result.status === 'rejected') return new RuleError(result.error);
  if (result.status === 'applied') return null;
  const record = parseWithSchema(getRecordType(mutation.recordType).schema, mutation.record);
  if (!losesValues(createEntry({ ...mutation, record }), result)) return null;
  return createRuleError('id_in_use', 'id', `The id ${mutation.recordId} is in use`);
}

/** The error has `changeIndex`, the position of the refused change in the save. */
function throwFirstRefusal(mutations, { results }) {
  for (const [changeIndex, mutation] of mutations.entries()) {
    const error = findRefusal(mutation, results[changeIndex]);
    if (error) throw Object.assign(error, { changeIndex });
  }
}

/** Queues the values as they were applied, so that a default such as `plannedHa` is not computed again later. */
function createEntries(mutations, { results, deletions }) {
  const deletedRecords = new Map(
    deletions.map((item) => [getRecordKey(item.recordType, item.recordId), item.previous]),
  );
  const versionsByKey = new Map();
  return mutations.flatMap((mutation, index) => {
    const { status, appliedRecord } = results[index];
    if (status !== 'applied') return [];
    const key = getEntryKey({ mutation });
    if (!appliedRecord) return createEntry(mutation, { deletedValues: pickScalars(deletedRecords.get(key)) });
    const baseVersion = versionsByKey.get(key) ?? mutation.baseVersion;
    versionsByKey.set(key, mutation.mutationId);
    const record = pickWritableValues(mutation.recordType, appliedRecord);
    return createEntry(extendObject(mutation, { baseVersion, record }));
  });
}

function createUploadEntries(photos, stamp) {
  const { schema } = getRecordType('photo');
  const changes = photos.map((photo) => createRecord('photo', { id: photo.id, ...parseWithSchema(schema, photo) }));
  return stampMutations(changes, stamp).map((mutation, index) =>
    createEntry(mutation, { fileKey: photos[index].fileKey }),
  );
}

/** Lists the uploads and held creates whose record, or an ancestor of it, is in `deletedIds`. */
function listAbandonedEntries({ queue, view }, deletedIds) {
  if (deletedIds.size === 0) return [];
  return queue.entries.filter((entry) => {
    if (!isCreate(entry) || !(entry.fileKey || queue.rootIds.has(entry.id))) return false;
    const { recordType, recordId } = entry.mutation;
    const record = view.getRecord(recordType, recordId) ?? entry.mutation.record;
    const hasDeletedAncestor = ANCESTOR_PROPERTIES[recordType].some((property) => deletedIds.has(record[property]));
    return hasDeletedAncestor || (Boolean(entry.fileKey) && deletedIds.has(recordId));
  });
}

/** Lists the first held entry of each record that `newEntries` change: the save is its correction. */
function listCorrectedEntries({ queue }, newEntries) {
  if (queue.rootIds.size === 0) return [];
  const keys = new Set(newEntries.map(getEntryKey));
  return queue.entries.filter((entry) => queue.rootIds.has(entry.id) && keys.delete(getEntryKey(entry)));
}

const isAnyRecordMasked = (layer, upperLayer) =>
  [...upperLayer.changesByType].some(([typeName, changes]) =>
    [...changes.keys()].some((id) => layer.getRecord(typeName, id) !== undefined),
  );

/**
 * Checks `changes` against the view and queues them, with `photos`, in one write. `resolvedEntryId` names a queue entry
 * that the save replaces. Resolves to the record of each change, null for a deletion.
 */
export async function saveChanges(replica, changes, { photos = [], resolvedEntryId } = {}) {
  const stamp = { now: replica.clock.now(), generateId: replica.generateId };
  const batch = { actor: replica.getActor(), now: stamp.now };
  const layer = createLayer();

  async function evaluateIntoLayer(mutations, source) {
    const evaluation = await replica.view.evaluateBatch({ ...batch, mutations, source, extraLayers: [layer] });
    throwFirstRefusal(mutations, evaluation);
    layer.addEvaluation(evaluation);
    return evaluation;
  }

  const mutations = stampMutations(changes, stamp);
  const evaluation = await evaluateIntoLayer(mutations, 'form');
  const uploads = createUploadEntries(photos, stamp);
  const { results: uploadResults } = await evaluateIntoLayer(uploads.map(toReplayMutation), 'replay');
  const newEntries = [
    ...createEntries(mutations, evaluation),
    ...uploads.filter((_entry, index) => uploadResults[index].status === 'applied'),
  ];

  const discardedIds = listAbandonedEntries(replica, layer.deletedIds).map(({ id }) => id);
  if (resolvedEntryId) discardedIds.push(resolvedEntryId);
  const correctedIds = listCorrectedEntries(replica, newEntries).map(({ id }) => id);
  const keptEntries = discardedIds.reduce(discardEntry, replica.queue.entries);
  const queue = replica.planQueue(correctedIds.reduce(requeueEntry, [...keptEntries, ...newEntries]));

  const needsReplay =
    discardedIds.length + correctedIds.length > 0 ||
    newEntries.some(({ id }) => queue.rootIds.has(id)) ||
    isAnyRecordMasked(layer, replica.view.heldLayer);
  await (needsReplay ? replica.writeQueue(queue) : replica.appendToQueue(queue, layer));
  return evaluation.results.map(({ record }) => record);
}
