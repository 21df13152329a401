// exifr's smallest build has no tag dictionary, so it returns numeric tag ids.
const TAG_IDS = {
  gps: { GPSLatitudeRef: 0x01, GPSLatitude: 0x02, GPSLongitudeRef: 0x03, GPSLongitude: 0x04 },
  exif: { DateTimeOriginal: 0x9003, OffsetTimeOriginal: 0x9011 },
};
const PARSE_OPTIONS = { mergeOutput: false, translateKeys: false, translateValues: false, reviveValues: false };

/** Resolves to the position and time tags of `file` by EXIF name. A file without readable metadata has none. */
export async function readExif(file) {
  // Imported on use: the module reads `navigator.userAgent` when it loads, which a phone does not define.
  const { parse } = await import('exifr/dist/mini.esm.js');
  const [{ value: blocks }] = await Promise.allSettled([parse(await file.arrayBuffer(), PARSE_OPTIONS)]);
  return Object.fromEntries(
    Object.entries(TAG_IDS).flatMap(([blockName, tagIds]) =>
      Object.entries(tagIds).map(([tagName, tagId]) => [tagName, blocks?.[blockName]?.[tagId]]),
    ),
  );
}
