import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMemoryServer } from '../dev/memory/createMemoryServer.js';
import { LAND_TYPE_NAMES, storeSamples } from '../server/test/support/recordRequests.js';
import { createHttpClient } from '../services/api/createHttpClient.js';
import { downloadExport } from '../services/api/exportApi.js';

const server = await createMemoryServer();
after(server.stop);

test('a download resolves to the bytes of the file, and a refusal keeps its code', async () => {
  const owner = await server.signUpOwner();
  const ids = await storeSamples(server, owner, [...LAND_TYPE_NAMES, 'task']);
  const httpClient = createHttpClient({ baseUrl: server.url, getToken: () => owner.token });
  const requestTasks = (farmId) =>
    downloadExport(
      httpClient,
      farmId,
      { name: 'tasks', format: 'csv', language: 'en', from: null },
      { onProgress() {} },
    );

  assert.match(new TextDecoder().decode(await requestTasks(ids.farm)), /\r\n2024-03-10,Plot 0,Field 0,Task 0,/);
  await assert.rejects(requestTasks(ids.plot), { status: 404, code: 'not_found' });
});
