import { getOrCreate } from '@zafral/domain/collections.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { SerializedDocument } from './createDocumentStore.js';

const MAX_FILLED_CHUNK_COUNT = 100;

/** A chunk that is about to be written. `texts`, joined by commas, is the JSON of `items` without the brackets. */
function createDraft(items = []) {
  const texts = items.length > 0 ? [JSON.stringify(items).slice(1, -1)] : [];
  return { items: [...items], texts, size: texts[0]?.length ?? 0 };
}

const serializeDraft = ({ items, texts, size }) =>
  items.length > 0 ? new SerializedDocument(`{"size":${size},"items":[${texts.join(',')}]}`) : null;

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
    const changedIndexes = new Set();
    const additions = [];
    for (const [id, item] of changes) {
      if (chunkIndexesById.has(id)) changedIndexes.add(chunkIndexesById.get(id));
      else if (item) additions.push({ item, text: JSON.stringify(item) });
    }

    const drafts = new Map();
    const getNextItem = (item) => (changes.has(item.id) ? changes.get(item.id) : item);
    for (const index of changedIndexes)
      drafts.set(index, createDraft(chunks[index].items.map(getNextItem).filter(Boolean)));

    // A large write makes larger chunks, so that it still fits in one atomic batch.
    const capacity = 2 * chunkSize + sumBy(additions, ({ text }) => text.length) / MAX_FILLED_CHUNK_COUNT;
    const getSize = (index) => (drafts.get(index) ?? chunks[index])?.size ?? 0;
    const findOpenChunk = (startIndex) => {
      let index = startIndex;
      while (getSize(index) >= chunkSize) index += 1;
      return index;
    };
    let openIndex = findOpenChunk(0);
    for (const { item, text } of additions) {
      if (getSize(openIndex) >= capacity) openIndex = findOpenChunk(openIndex);
      const draft = getOrCreate(drafts, openIndex, (index) => createDraft(chunks[index]?.items));
      draft.items.push(item);
      draft.texts.push(text);
      draft.size += text.length;
    }

    const nextChunks = [...chunks];
    for (const [index, { size, items }] of drafts) {
      nextChunks[index] = items.length > 0 ? { size, items } : null;
    }
    while (nextChunks.length > 0 && !nextChunks.at(-1)) nextChunks.pop();

    return {
      documents: [...drafts].map(([index, draft]) => [getChunkName(index), serializeDraft(draft)]),
      chunkCounts: { [name]: nextChunks.length },
      commit() {
        chunks.splice(0, chunks.length, ...nextChunks);
        for (const [id, item] of changes) if (!item) chunkIndexesById.delete(id);
        for (const [index, { items }] of drafts) for (const { id } of items) chunkIndexesById.set(id, index);
      },
    };
  }

  return { getItems: () => chunks.flatMap((chunk) => chunk?.items ?? []), planWrite };
}
