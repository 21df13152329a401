import { getOrCreate } from '@zafral/domain/collections.js';
import { sumBy } from '@zafral/domain/numbers.js';

const MAX_FILLED_CHUNK_COUNT = 100;

const measureSize = (value) => JSON.stringify(value).length;

/**
 * Reads a collection of items (objects with an `id`) that is stored in chunks, so that a write replaces only the chunks
 * that it changes. A chunk under `chunkSize` characters takes new items until it has twice that size.
 */
export async function openChunkedCollection({ documents, name, chunkCount, chunkSize }) {
  const getChunkName = (index) => `${name}/${index}`;
  const chunks = await documents.readMany(Array.from({ length: chunkCount }, (_, index) => getChunkName(index)));
  const chunkIndexesById = new Map();
  chunks.forEach((chunk, index) => chunk?.items.forEach((item) => chunkIndexesById.set(item.id, index)));

  /** Plans the write of `changes` (id to item, or to null for a removal). Call `commit` once it is on disk. */
  function planWrite(changes) {
    const drafts = new Map();

    const getDraft = (index) =>
      getOrCreate(drafts, index, () => ({
        size: chunks[index]?.size ?? 0,
        items: new Map(chunks[index]?.items.map((item) => [item.id, item])),
      }));

    const additions = [];
    for (const [id, item] of changes) {
      const index = chunkIndexesById.get(id);
      if (index !== undefined && item) getDraft(index).items.set(id, item);
      else if (index !== undefined) getDraft(index).items.delete(id);
      else if (item) additions.push({ item, size: measureSize(item) });
    }
    for (const draft of drafts.values()) draft.size = measureSize([...draft.items.values()]);

    // A large write makes larger chunks, so that it still fits in one atomic batch.
    const capacity = 2 * chunkSize + sumBy(additions, ({ size }) => size) / MAX_FILLED_CHUNK_COUNT;
    const getSize = (index) => (drafts.get(index) ?? chunks[index])?.size ?? 0;
    const findOpenChunk = (startIndex) => {
      let index = startIndex;
      while (getSize(index) >= chunkSize) index += 1;
      return index;
    };
    let openIndex = findOpenChunk(0);
    for (const { item, size } of additions) {
      if (getSize(openIndex) >= capacity) openIndex = findOpenChunk(openIndex);
      const draft = getDraft(openIndex);
      draft.items.set(item.id, item);
      draft.size += size;
    }

    const nextChunks = [...chunks];
    for (const [index, { size, items }] of drafts) {
      nextChunks[index] = items.size > 0 ? { size, items: [...items.values()] } : null;
    }
    while (nextChunks.length > 0 && !nextChunks.at(-1)) nextChunks.pop();

    return {
      documents: [...drafts.keys()].map((index) => [getChunkName(index), nextChunks[index] ?? null]),
      chunkCounts: { [name]: nextChunks.length },
      commit() {
        chunks.splice(0, chunks.length, ...nextChunks);
        for (const [id, item] of changes) if (!item) chunkIndexesById.delete(id);
        for (const [index, { items }] of drafts) for (const id of items.keys()) chunkIndexesById.set(id, index);
      },
    };
  }

  return { getItems: () => chunks.flatMap((chunk) => chunk?.items ?? []), planWrite };
}
