import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createRuleError } from '../errors.js';
import { computeAreaHa } from '../geometry/area.js';
import { findGeometryDefect, normalizeRing } from '../geometry/boundary.js';
import { sumBy } from '../numbers.js';
import { createListSchema, latitudeSchema, longitudeSchema, MAX_FIELD_VERTEX_COUNT } from '../records/schemaParts.js';

// One more than the limit, since a closing vertex does not count.
const ringSchema = createListSchema(z.tuple([longitudeSchema, latitudeSchema]), MAX_FIELD_VERTEX_COUNT + 1);
const ringListSchema = createListSchema(ringSchema, Math.floor(MAX_FIELD_VERTEX_COUNT / 3));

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
  const vertexCount = sumBy(
    [geometry.boundary, ...geometry.additionalOuterRings, ...geometry.innerRings],
    (ring) => ring.length,
  );
  if (vertexCount > MAX_FIELD_VERTEX_COUNT) {
    const message = `The field has ${vertexCount} vertices; the limit is ${MAX_FIELD_VERTEX_COUNT}`;
    throw createRuleError('too_many_vertices', 'boundary', message, { maximum: MAX_FIELD_VERTEX_COUNT });
  }
  const defect = findGeometryDefect(geometry);
  if (defect) {
    const { code, path, position } = defect;
    throw createRuleError(code, path, `${path} is not a valid ring: ${code}${position ? ` at [${position}]` : ''}`, {
      position,
    });
  }
  return { ...geometry, areaHa: computeAreaHa(geometry) };
}
