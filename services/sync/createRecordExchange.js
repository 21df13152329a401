import { MAX_BATCH_MUTATION_COUNT, postSync, serializeBatch } from './syncRequest.js';

/** Returns `exchangeRecords(signal)`, which sends the queue and applies replies until neither side has more. */
export function createRecordExchange({ store, httpClient, compress, clock, onReply }) {
  return async function exchangeRecords(signal) {
    let maxCount = MAX_BATCH_MUTATION_COUNT;

    while (!signal.aborted) {
      const { deviceId, cursor, mutations: queuedMutations } = await store.sync.readOutbox();
      const { mutations, tablesText } = serializeBatch(queuedMutations, maxCount);
      let reply;
      try {
        reply = await postSync({ httpClient, compress, clock }, { deviceId, cursor, mutations, tablesText, signal });
      } catch (error) {
        // A proxy can have a lower body limit than the server.
        if (error.status !== 413 || mutations.length === 0) throw error;
        if (mutations.length === 1) await store.sync.rejectEntry(mutations[0].mutationId, error);
        maxCount = mutations.length === 1 ? MAX_BATCH_MUTATION_COUNT : Math.ceil(mutations.length / 2);
        continue;
      }
      if (signal.aborted) return;
      onReply();

      if (reply.resetRequired) {
        await store.sync.beginReset();
        continue;
      }
      await store.sync.applyReply(reply);
      if (reply.hasMore) continue;
      await store.sync.finishReset();
      if (!store.sync.hasSendableMutations()) return;
    }
  };
}
