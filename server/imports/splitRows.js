import { countVertices } from '@zafral/domain/imports/packedPolygons.js';

const CHUNK_LIMITS = { maxRowCount: 500, maxVertexCount: 2000 };
const BATCH_LIMITS = { maxRowCount: 50, maxVertexCount: 400 };

function* splitItems(items, getRow, { maxRowCount, maxVertexCount }) {
  let group = [];
  let vertexCount = 0;
  for (const item of items) {
    vertexCount += countVertices(getRow(item).polygons ?? []);
    if (group.push(item) < maxRowCount && vertexCount < maxVertexCount) continue;
    yield group;
    group = [];
    vertexCount = 0;
  }
  if (group.length > 0) yield group;
}

/** Yields chunks: the rows that one query looks up and one statement stores. */
export const splitIntoChunks = (rows) => splitItems(rows, (row) => row, CHUNK_LIMITS);

/** Yields batches: the plans that the write engine evaluates in one turn of the event loop. */
export const splitPlans = (plans) => splitItems(plans, ({ row }) => row, BATCH_LIMITS);
