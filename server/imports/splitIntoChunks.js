const MAX_ITEM_COUNT = 500;
const MAX_GEOMETRY_LENGTH = 200_000;

/** Yields slices of `items` that are small enough to be handled without stalling other requests. */
export function* splitIntoChunks(items) {
  let start = 0;
  let geometryLength = 0;
  for (const [index, { geometryJson = '' }] of items.entries()) {
    geometryLength += geometryJson.length;
    const end = index + 1;
    if (end === items.length || end - start === MAX_ITEM_COUNT || geometryLength >= MAX_GEOMETRY_LENGTH) {
      yield items.slice(start, end);
      start = end;
      geometryLength = 0;
    }
  }
}
