const MAX_PHOTO_SIDE_PX = 2048;
const MAX_PHOTO_BYTES = 600_000;

const JPEG_QUALITIES = [0.75, 0.6, 0.45, 0.3, 0.2];
const DOWNSCALE_FACTOR = 0.75;

/**
 * Resolves to the JPEG bytes of the highest quality under MAX_PHOTO_BYTES, at most MAX_PHOTO_SIDE_PX on the long side.
 * `encode({width, height, quality})` resolves to bytes. The size drops further only when no quality fits.
 */
export async function encodeWithinLimit(sourceSize, encode) {
  const longSidePx = Math.max(sourceSize.width, sourceSize.height);
  for (let scale = Math.min(1, MAX_PHOTO_SIDE_PX / longSidePx); ; scale *= DOWNSCALE_FACTOR) {
    const width = Math.max(1, Math.round(sourceSize.width * scale));
    const height = Math.max(1, Math.round(sourceSize.height * scale));
    for (const quality of JPEG_QUALITIES) {
      const bytes = await encode({ width, height, quality });
      if (bytes.byteLength < MAX_PHOTO_BYTES) return bytes;
    }
  }
}
