import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createRuleError } from '../errors.js';
import { computeAreaHa } from '../geometry/area.js';
import { findGeometryDefect, MAX_VERTEX_COUNT, normalizeRing } from '../geometry/boundary.js';
import { createListSchema, latitudeSchema, longitudeSchema } from '../records/schemaParts.js';

// One more than the limit, since a closing vertex does not count.
const ringSchema = createListSchema(z.tuple([longitudeSchema, latitudeSchema]), MAX_VERTEX_COUNT + 1);
const ringListSchema = createListSchema(ringSchema, Math.floor(MAX_VERTEX_COUNT / 3));

export const geometryShape = { boundary: ringSchema, additionalOuterRings: ringListSchema, innerRings: ringListSchema };

/** Returns the normalised rings of `field` and their `areaHa`, or throws a RuleError that locates the defect. */
export function prepareGeometry(field, previous) {
  if (previous && Object.keys(geometryShape).every((property) => isEqual(field[property], previous[property])))
    return {};
  const geometry = {
    boundary: normalizeRing(field.boundary),
    additionalOuterRings: field.additionalOuterRings.map((ring) => normalizeRing(ring)),
    innerRings: field.innerRings.map((ring) => normalizeRing(ring)),
  };
  const defect = findGeometryDefect(geometry);
  if (defect) {
    const { code, path, position } = defect;
    const detail =
      code === 'too_many_vertices' ? `the limit is ${MAX_VERTEX_COUNT} vertices` : `at [${position ?? ''}]`;
    throw createRuleError(code, path, `${path} is invalid: ${code}, ${detail}`, {
      position,
      maximum: MAX_VERTEX_COUNT,
    });
  }
  return { ...geometry, areaHa: computeAreaHa(geometry) };
}
