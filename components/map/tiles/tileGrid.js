/** The side of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;
/** At larger scales the coastline's error, a few kilometres, would put coastal farms in the sea. */
export const MIN_TILE_METERS_PER_PIXEL = 150;
const MIN_TILE_SIZE_PX = 512;

/** Lists the tiles that cover the drawn area of `viewport`, each with its `left`, `top` and `size` in view pixels. */
export function listDrawnTiles({ camera, width, height, drawnArea }) {
  const zoom = Math.max(0, Math.floor(Math.log2(camera.scale / MIN_TILE_SIZE_PX)));
  const tileCount = 2 ** zoom;
  const size = camera.scale / tileCount;
  const originX = width / 2 - camera.x * camera.scale;
  const originY = height / 2 - camera.y * camera.scale;
  const firstRow = Math.max(0, Math.floor((drawnArea.top - originY) / size));
  const firstIndex = Math.floor((drawnArea.left - originX) / size);
  const tiles = [];
  for (let row = firstRow; row < tileCount && originY + row * size < drawnArea.bottom; row += 1) {
    for (let index = firstIndex; originX + index * size < drawnArea.right; index += 1) {
      const column = ((index % tileCount) + tileCount) % tileCount;
      tiles.push({ zoom, column, row, left: originX + index * size, top: originY + row * size, size });
    }
  }
  return tiles;
}
