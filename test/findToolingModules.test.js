import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findToolingModules } from '../scripts/findToolingModules.js';

test('development modules are found by absolute and by root-relative path', () => {
  const toolingSources = ['/dev/demo/logins.js', '/srv/zafral/dev/fakes/createFakeDevice.js', 'test/app/setup.js'];
  const productionSources = ['/services/device/createDevice.js', '/node_modules/expo/dev/index.js', '__prelude__'];
  const sourceMap = { sources: [...productionSources, ...toolingSources] };
  assert.deepEqual(findToolingModules(sourceMap, '/srv/zafral'), toolingSources);
});
