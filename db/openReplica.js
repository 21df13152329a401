import isDeepEqual from 'fast-deep-equal';
import { analyzeQueue } from './queue/analyzeQueue.js';
import { assignSequences } from './queue/editQueue.js';
import { openChunkedCollection } from './storage/openChunkedCollection.js';
import { openConfirmedRecords } from './storage/openConfirmedRecords.js';
import { buildView } from './view/buildView.js';
import { listChangedTypes } from './view/createLayer.js';

const FORMAT_VERSION = 1;
const QUEUE_CHUNK_SIZE = 8000;

async function readManifest(documents, generateId) {
  const storedManifest = await documents.read('manifest');
  if (storedManifest?.formatVersion === FORMAT_VERSION) return storedManifest;
  if (storedManifest) {
    const message = `The store has format ${storedManifest.formatVersion}; this release reads ${FORMAT_VERSION}`;
    throw Object.assign(new Error(message), { code: 'unsupported_store_format' });
  }
  const manifest = {
    formatVersion: FORMAT_VERSION,
    deviceId: generateId(),
    cursor: null,
    hasMore: false,
    isDownloading: true,
    lastSyncedAt: null,
    generation: 0,
    staleGenerations: [],
    chunkCounts: {},
    obsoleteFileKeys: [],
  };
  await documents.write('manifest', manifest);
  return manifest;
}

function diffEntries(previousEntries, entries) {
  const changes = new Map(previousEntries.map((entry) => [entry.id, null]));
  const storedEntries = new Set(previousEntries);
  for (const entry of entries) {
    if (storedEntries.has(entry)) changes.delete(entry.id);
    else changes.set(entry.id, entry);
  }
  return changes;
}

/**
 * Opens one member's data: the manifest, the confirmed records, the queue and the view of both. Memory changes only
 * after the disk does; `onChange(change)` then receives what `watchRecords` needs. Callers serialise the writes.
 */
export async function openReplica({ documents, member, clock, generateId, onChange }) {
  const manifest = await readManifest(documents, generateId);
  const chunkCount = manifest.chunkCounts.queue ?? 0;
  const [confirmed, queueCollection] = await Promise.all([
    openConfirmedRecords(documents, manifest),
    openChunkedCollection({ documents, name: 'queue', chunkCount, chunkSize: QUEUE_CHUNK_SIZE }),
  ]);
  const queue = analyzeQueue(queueCollection.getItems().sort((first, second) => first.sequence - second.sequence));
  const replica = { manifest, confirmed, queue, view: null, documents, clock, generateId };
  let isViewOutdated = false;

  const getActor = () => ({
    orgId: member.orgId,
    memberId: member.id,
    role: (replica.confirmed.getTable('member').getRecord(member.id) ?? member).role,
  });

  const replayQueue = (nextQueue) =>
    buildView({
      confirmed: replica.confirmed,
      queue: nextQueue,
      actor: getActor(),
      now: clock.now(),
      previousView: replica.view,
    });

  function replaceView(view, change) {
    const { pendingLayer, heldLayer } = replica.view;
    replica.view = view;
    isViewOutdated = false;
    onChange({
      ...change,
      changedTypes: [
        ...listChangedTypes(pendingLayer, view.pendingLayer),
        ...listChangedTypes(heldLayer, view.heldLayer),
      ],
      affectsAllTypes:
        change?.affectsAllTypes || !isDeepEqual([...pendingLayer.deletedIds], [...view.pendingLayer.deletedIds]),
    });
  }

  async function writePlans(recordPlans, nextQueue, manifestChanges) {
    const entryChanges = diffEntries(replica.queue.entries, nextQueue.entries);
    const plans = [...recordPlans, queueCollection.planWrite(entryChanges)];
    const removedUploads = replica.queue.entries.filter(({ id, fileKey }) => fileKey && entryChanges.get(id) === null);
    const nextManifest = {
      ...replica.manifest,
      obsoleteFileKeys: [...replica.manifest.obsoleteFileKeys, ...removedUploads.map(({ fileKey }) => fileKey)],
      chunkCounts: Object.assign({}, replica.manifest.chunkCounts, ...plans.map((plan) => plan.chunkCounts)),
      ...manifestChanges,
    };
    await documents.writeMany([...plans.flatMap((plan) => plan.documents), ['manifest', nextManifest]]);
    for (const plan of plans) plan.commit();
    Object.assign(replica, { manifest: nextManifest, queue: nextQueue });
  }

  const planQueue = (entries) => analyzeQueue(assignSequences(entries));

  /** Stores `nextQueue`, a result of `planQueue`, and replays all of it. */
  async function writeQueue(nextQueue, manifestChanges) {
    const view = await replayQueue(nextQueue);
    await writePlans([], nextQueue, manifestChanges);
    replaceView(view);
  }

  /** Stores `nextQueue`, which only appends pending entries, and adds their `layer` to the view without a replay. */
  async function appendToQueue(nextQueue, layer) {
    await writePlans([], nextQueue);
    replica.view.pendingLayer.addLayer(layer);
    onChange({ changedRecords: layer.changesByType, affectsAllTypes: layer.deletedIds.size > 0 });
  }

  /** Stores records from the server together with the queue `entries` that remain. */
  async function writeConfirmed({ changesByType, entries, manifestChanges, affectsAllTypes }) {
    const isQueueChanged = diffEntries(replica.queue.entries, entries).size > 0;
    const nextQueue = isQueueChanged ? planQueue(entries) : replica.queue;
    await replica.confirmed.writeChanges(changesByType, (plans) => writePlans(plans, nextQueue, manifestChanges));
    const change = { changedRecords: changesByType, affectsAllTypes: affectsAllTypes || isViewOutdated };
    isViewOutdated ||= isQueueChanged || changesByType.size > 0;
    if (isViewOutdated) replaceView(await replayQueue(nextQueue), change);
    else onChange(change);
  }

  const writeManifest = (manifestChanges) => writePlans([], replica.queue, manifestChanges);

  /** Reads the confirmed records again, from another generation when `manifestChanges` names one. */
  async function reopenConfirmed(manifestChanges) {
    const nextConfirmed = await openConfirmedRecords(documents, { ...replica.manifest, ...manifestChanges });
    await writeManifest(manifestChanges);
    replica.confirmed = nextConfirmed;
    isViewOutdated = true;
    replaceView(await replayQueue(replica.queue), { affectsAllTypes: true });
  }

  replica.view = await replayQueue(queue);
  return Object.assign(replica, {
    getActor,
    planQueue,
    writeQueue,
    appendToQueue,
    writeConfirmed,
    writeManifest,
    reopenConfirmed,
  });
}
