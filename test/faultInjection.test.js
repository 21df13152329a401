import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@zafral/domain/numbers.js';
import { runFaultInjection } from './faults/runFaultInjection.js';

const MUTATION_COUNT = 1000;

test('20 devices and two servers lose and duplicate nothing under every kind of fault', async () => {
  const { mutationCount, outcomeCounts } = await runFaultInjection({
    mutationCount: MUTATION_COUNT,
    maxActionCount: 30,
    seed: 1,
  });
  assert.ok(mutationCount >= MUTATION_COUNT);
  assert.equal(sumBy(Object.values(outcomeCounts), Number), mutationCount);
});
