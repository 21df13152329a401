const CHUNK_LIMITS = { maxRowCount: 500, maxGeometryLength: 100_000 };
const BATCH_LIMITS = { maxRowCount: 100, maxGeometryLength: 20_000 };

function* splitItems(items, getRow, { maxRowCount, maxGeometryLength }) {
  let group = [];
  let geometryLength = 0;
  for (const item of items) {
    geometryLength += getRow(item).geometryJson?.length ?? 0;
    if (group.push(item) < maxRowCount && geometryLength < maxGeometryLength) continue;
    yield group;
    group = [];
    geometryLength = 0;
  }
  if (group.length > 0) yield group;
}

/** Yields chunks: the rows that one query looks up and one statement stores. */
export const splitIntoChunks = (rows) => splitItems(rows, (row) => row, CHUNK_LIMITS);

/** Yields batches: the plans that the write engine evaluates in one turn of the event loop. */
export const splitPlans = (plans) => splitItems(plans, ({ row }) => row, BATCH_LIMITS);
