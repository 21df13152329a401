import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRecordedNames } from '../inspections/findingLists.js';

test('recorded names come most frequent first, with spellings merged and listed names as keys', () => {
  const inspections = [['itchgrass', 'Pasto león'], ['pasto leon', 'Coquito'], ['purple_nutsedge']].map((names) => ({
    weeds: names.map((species) => ({ species })),
  }));
  assert.deepEqual(listRecordedNames(inspections, 'weeds'), ['Pasto león', 'purple_nutsedge', 'itchgrass']);
});
