import { test } from 'node:test';
import fc from 'fast-check';

const { PROPERTY_SEED = 1, PROPERTY_SCALE = 1 } = process.env;

/** Options of fast-check for `runCount` cases. `PROPERTY_SEED` and `PROPERTY_SCALE` give other cases, and more of them. */
export const createPropertyOptions = (runCount) => ({
  seed: Number(PROPERTY_SEED),
  numRuns: runCount * Number(PROPERTY_SCALE),
});

/** `definition` is the arbitraries and then the predicate, as `fc.property` takes them. */
export const testProperty = (name, ...definition) =>
  test(name, () => fc.assert(fc.property(...definition), createPropertyOptions(200)));
