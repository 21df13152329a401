import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';
import { getEntryKey, getRecordKey, isDelete } from '../queue/entries.js';
import { createLayer } from './createLayer.js';
import { createRecordReader } from './createRecordReader.js';

const UUID_VERSION_INDEX = 14;

/** Only a name-based id (UUID version 5) can be created twice, so no other new id is looked up in history. */
const createsRandomId = ({ operation, recordId }) => operation === 'create' && recordId[UUID_VERSION_INDEX] !== '5';

export function toReplayMutation({ mutation, fileKey, status }) {
  if (!fileKey) return mutation;
  const uploadState = status === 'rejected' ? 'failed' : 'pending';
  return { ...mutation, record: { ...mutation.record, storageKey: null, fileKey, uploadState } };
}

/**
 * Lays `queue` over the `confirmed` records. Pending entries are replayed with all their consequences. A held entry
 * shows only its own record, so that the user can correct it while it counts towards no total and no rule.
 */
export async function buildView({ confirmed, queue, actor, now, previousView }) {
  const pendingLayer = createLayer();
  const heldLayer = createLayer();

  /** Evaluates mutations against the view, and against `extraLayers` above it. Writes nothing. */
  function evaluateBatch({ extraLayers = [], ...batch }) {
    const reader = createRecordReader(confirmed, [...extraLayers, heldLayer, pendingLayer]);
    const ruleReader = createRecordReader(confirmed, [...extraLayers, pendingLayer]);
    const newIds = new Set(batch.mutations.filter(createsRandomId).map(({ recordId }) => recordId));

    async function loadRecords(typeName, filters) {
      if (Object.keys(filters[0]).join() !== 'id') return ruleReader.findByFilters(typeName, filters);
      const ids = filters.map(({ id }) => id);
      return [
        ...ids.filter((id) => newIds.has(id)).flatMap((id) => reader.getRecord(typeName, id) ?? []),
        ...(await reader.queryRecords(typeName, { where: { id: ids.filter((id) => !newIds.has(id)) } })),
      ];
    }
    return evaluateMutations({ ...batch, loadRecords });
  }

  const replayEntries = (entries) =>
    evaluateBatch({ mutations: entries.map(toReplayMutation), source: 'replay', actor, now });
  const isHeld = (entry) => queue.rootIds.has(entry.id);

  const pendingEntries = queue.entries.filter((entry) => entry.status === 'pending' && !isHeld(entry));
  pendingLayer.addEvaluation(await replayEntries(pendingEntries), previousView?.pendingLayer);

  const heldEntries = queue.entries.filter((entry) => isHeld(entry) && !isDelete(entry));
  const heldKeys = new Set(heldEntries.map(getEntryKey));
  const { writes } = await replayEntries(heldEntries);
  const ownWrites = writes.filter(({ recordType, record }) => heldKeys.has(getRecordKey(recordType, record.id)));
  heldLayer.addEvaluation({ writes: ownWrites, deletions: [] }, previousView?.heldLayer);

  return { ...createRecordReader(confirmed, [heldLayer, pendingLayer]), pendingLayer, heldLayer, evaluateBatch };
}
