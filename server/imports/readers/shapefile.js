import { parseDbf, parseShp } from 'shpjs';

import { createProjection } from './projection.js';
import { decodeText, detectEncoding } from './text.js';

const DBF_HEADER_LENGTH_OFFSET = 8;

/** A blank DBF date is read as an invalid Date, or as one before 1900. */
function formatValue(value) {
  if (!(value instanceof Date)) return value;
  return value.getFullYear() >= 1900 ? `${value.getFullYear()}-${value.getMonth() + 1}-${value.getDate()}` : null;
}

// The .cpg part is often missing or wrong, so the encoding is taken from the records.
const readAttributes = (dbf) => parseDbf(dbf, detectEncoding(dbf.subarray(dbf.readUInt16LE(DBF_HEADER_LENGTH_OFFSET))));

/** `shp`, `dbf` and `prj` are the bytes of those parts. The last two may be undefined. */
export function readShapefile({ shp, dbf, prj }, { name }) {
  const attributes = dbf ? readAttributes(dbf) : [];
  const features = parseShp(shp).map((geometry, index) => ({
    geometry,
    properties: Object.fromEntries(
      Object.entries(attributes[index] ?? {}).map(([key, value]) => [key, formatValue(value)]),
    ),
  }));
  const definition = prj && decodeText(prj).trim();
  return [{ name, features, projectPosition: definition ? createProjection(definition) : undefined }];
}
