import { getOrCreate } from '../collections.js';

const MAX_FILLED_CHUNK_COUNT = 100;

const measureItem = (item) => (item ? JSON.stringify(item).length : 0);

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

    function setItem(index, id, item, itemSize) {
      const draft = getOrCreate(drafts, index, () => ({
        size: chunks[index]?.size ?? 0,
        items: new Map(chunks[index]?.items.map((storedItem) => [storedItem.id, storedItem])),
      }));
      draft.size += itemSize - measureItem(draft.items.get(id));
      if (item) draft.items.set(id, item);
      else draft.items.delete(id);
    }

    const additions = [];
    for (const [id, item] of changes) {
      if (chunkIndexesById.has(id)) setItem(chunkIndexesById.get(id), id, item, measureItem(item));
      else if (item) additions.push({ item, size: measureItem(item) });
    }

    // A large write makes larger chunks, so that it still fits in one atomic batch.
    const capacity = 2 * chunkSize + additions.reduce((sum, { size }) => sum + size, 0) / MAX_FILLED_CHUNK_COUNT;
    const getSize = (index) => (drafts.get(index) ?? chunks[index])?.size ?? 0;
    const findOpenChunk = (startIndex) => {
      let index = startIndex;
      while (getSize(index) >= chunkSize) index += 1;
      return index;
    };
    let openIndex = findOpenChunk(0);
    for (const { item, size } of additions) {
      if (getSize(openIndex) >= capacity) openIndex = findOpenChunk(openIndex);
      setItem(openIndex, item.id, item, size);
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
