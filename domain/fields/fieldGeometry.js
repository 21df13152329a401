import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { createRuleError } from '../errors.js';
import { toHectares } from '../geometry/area.js';
import { MAX_VERTEX_COUNT, validateGeometry } from '../geometry/boundary.js';
import { sumBy } from '../numbers.js';
import { latitudeSchema, longitudeSchema, withCode } from '../records/schemaParts.js';

// Closing vertices and repeats do not count against the limit, so a request may have more positions than vertices.
const MAX_POSITION_COUNT = 2 * MAX_VERTEX_COUNT;
const TOO_MANY_VERTICES = withCode('too_many_vertices', `A field is limited to ${MAX_VERTEX_COUNT} vertices`, {
  maximum: MAX_VERTEX_COUNT,
});

const countItems = (value) => (Array.isArray(value) ? value.length : 0);
const countNestedItems = (value) => (Array.isArray(value) ? sumBy(value, (item) => countItems(item) || 1) : 0);

/** Counts the positions before `schema` checks each of them, so an oversized geometry is refused quickly. */
const limitPositions = (schema, countPositions) =>
  z
    .preprocess((value, context) => {
      if (countPositions(value) > MAX_POSITION_COUNT) context.addIssue({ code: 'custom', ...TOO_MANY_VERTICES });
      return value;
    }, schema)
    .default([]);

const ringSchema = z.array(z.tuple([longitudeSchema, latitudeSchema]));
const ringListSchema = limitPositions(z.array(ringSchema), countNestedItems);

export const geometryShape = {
  boundary: limitPositions(ringSchema, countItems),
  additionalOuterRings: ringListSchema,
  innerRings: ringListSchema,
};

/** Returns the normalised rings of `field` and their `areaHa`, or throws a RuleError that locates the defect. */
export function prepareGeometry(field, previous) {
  if (previous && Object.keys(geometryShape).every((property) => isEqual(field[property], previous[property])))
    return {};
  const { defect, geometry, areaM2 } = validateGeometry(field);
  if (defect) {
    const { code, path, position } = defect;
    const detail =
      code === 'too_many_vertices' ? `the limit is ${MAX_VERTEX_COUNT} vertices` : `at [${position ?? ''}]`;
    throw createRuleError(code, path, `${path} is invalid: ${code}, ${detail}`, {
      position,
      maximum: MAX_VERTEX_COUNT,
    });
  }
  return Object.assign(geometry, { areaHa: toHectares(areaM2) });
}
