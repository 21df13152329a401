import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { pickWritableValues } from '@zafral/domain/mutations/changes.js';
import { getEntryKey } from '../../db/queue/entries.js';
import { expandResult } from '../../services/sync/syncRequest.js';

const hasSameEffect = (first, second) =>
  getEntryKey({ mutation: first }) === getEntryKey({ mutation: second }) &&
  isDeepStrictEqual(first.record, second.record);

function isAccountedFor(mutation, { status, hasConflict, record }) {
  if (status !== 'superseded') return status === 'applied';
  return hasConflict || (record && isDeepStrictEqual(pickWritableValues(mutation.recordType, record), mutation.record));
}

/** Tracks the last save of each record on `device`, to prove that it reached the server or is shown to the user. */
export function createSaveLedger(device) {
  const unsettledByKey = new Map();
  const listEntries = () => device.getStatus().queue.entries;

  return {
    /** Runs a user's action. What it removes from the queue is withdrawn; what it adds must be accounted for. */
    async trackAction(action) {
      const previousEntries = listEntries();
      await action();
      const subtractEntries = (entries, others) => entries.filter(({ id }) => !others.some((other) => other.id === id));
      for (const entry of subtractEntries(previousEntries, listEntries())) unsettledByKey.delete(getEntryKey(entry));
      for (const entry of subtractEntries(listEntries(), previousEntries))
        unsettledByKey.set(getEntryKey(entry), entry.mutation);
    },

    /** A request interceptor that reads the server's results, whether or not the device receives them. */
    async trackRequest(send, { body }) {
      const response = await send();
      const { mutations } = JSON.parse(typeof body === 'string' ? body : gunzipSync(body));
      response.data.results.forEach((sentResult, index) => {
        const result = expandResult(sentResult, mutations[index]);
        const key = getEntryKey({ mutation: mutations[index] });
        const saved = unsettledByKey.get(key);
        if (!saved || !hasSameEffect(saved, mutations[index])) return;
        if (
          saved.operation === 'delete' ? result.status !== 'rejected' || !result.record : isAccountedFor(saved, result)
        )
          unsettledByKey.delete(key);
      });
      return response;
    },

    listLostSaves: () =>
      [...unsettledByKey.values()].filter(
        (saved) => !listEntries().some(({ mutation }) => hasSameEffect(saved, mutation)),
      ),
  };
}
