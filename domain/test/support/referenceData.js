// Real field boundaries, which are not part of the repository.
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const REFERENCE_SKIP_REASON = !process.env.FIELD_DATA_DIR && 'FIELD_DATA_DIR is not set';

export const readReferenceFile = (fileName) => readFileSync(path.join(process.env.FIELD_DATA_DIR, fileName));

/** Returns the `{areaM2, areaHa}` that GeographicLib computes for each feature of `fileName`, in file order. */
export const readReferenceAreas = (fileName) =>
  String(readReferenceFile('reference_areas.tsv'))
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((cells) => cells[0] === fileName)
    .map((cells) => ({ areaM2: Number(cells[5]), areaHa: Math.round(cells[5] / 100) / 100 }));
