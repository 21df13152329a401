import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { createTemporaryDatabase } from '../dev/database.js';
import { startTemporaryServer } from '../dev/startTemporaryServer.js';
import { openDatabase } from '../server/database/openDatabase.js';
import { createLogger } from '../server/logger.js';
import { createMediaStore } from '../server/photos/createMediaStore.js';
import { createClient, startTestServer } from '../server/test/support/startTestServer.js';
import { createTestDevice } from './support/createTestDevice.js';
import { INSPECTED_AT, buildInspectionValues, createSyncedTeam } from './support/farmFixtures.js';

const operationsPage = await readFile(new URL('../docs/operations.md', import.meta.url), 'utf8');

/** Runs the first shell block under `heading` of the operations page. */
function runDocumentedCommands(heading, variables) {
  const [, script] = operationsPage.split(`\n## ${heading}\n`)[1].match(/```sh\n([^]*?)```/);
  return promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...variables } });
}

async function listInspections(device) {
  const inspections = await device.store.queryRecords('inspection', {});
  return inspections.toSorted((first, second) => first.notes.localeCompare(second.notes));
}

async function startRestoredServer(context, backupDirectory) {
  const { url, drop } = await createTemporaryDatabase();
  const cleanups = [drop];
  context.after(async () => {
    for (const runCleanup of cleanups.toReversed()) await runCleanup();
  });
  const mediaDirectory = await mkdtemp(path.join(backupDirectory, 'restored-'));
  await runDocumentedCommands('Restore', { BACKUP_DIR: backupDirectory, DATABASE_URL: url, MEDIA_DIR: mediaDirectory });

  const database = await openDatabase(url, createLogger({ level: 'error' }));
  const server = await startTemporaryServer(database.repositories, { mediaStore: createMediaStore(mediaDirectory) });
  cleanups.push(database.close, server.stop);
  return server;
}

test('after a restore by the documented commands, devices converge with their queues intact', async (context) => {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'zafral-backup-'));
  const server = await startTestServer();
  context.after(() => Promise.all([server.stop(), rm(backupDirectory, { recursive: true })]));
  const { owner, technician, field } = await createSyncedTeam(server);
  const saveInspection = (device, notes) => device.createRecord('inspection', buildInspectionValues(field, { notes }));

  const inspection = await saveInspection(technician, '1 in the backup');
  await technician.sync();
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  const photo = { id: randomUUID(), inspectionId: inspection.id, takenAt: INSPECTED_AT };
  await server.createClient(technician.session).post('/photos').field(photo).attach('file', image, 'a.jpg').expect(201);
  await runDocumentedCommands('Backup', {
    BACKUP_DIR: backupDirectory,
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIR: server.mediaDirectory,
  });

  await saveInspection(technician, '2 synced after the backup');
  await saveInspection(owner, '3 synced after the backup by the owner');
  for (const device of [technician, owner, technician]) await device.sync();
  await saveInspection(technician, '4 still queued');
  await owner.updateRecord('field', owner.store.getRecord('field', field.id), { name: 'Queued name' });

  const restoredServer = await startRestoredServer(context, backupDirectory);
  const devices = await Promise.all(
    [technician, owner].map(({ session, storage }) => createTestDevice(restoredServer, session, { storage })),
  );
  assert.deepEqual(
    devices.map((device) => device.getStatus().pendingCount),
    [1, 1],
  );
  const newDevice = await createTestDevice(restoredServer, owner.session);
  for (const device of [...devices, ...devices, newDevice]) await device.sync();

  const expectedInspections = await listInspections(newDevice);
  assert.deepEqual(
    expectedInspections.map(({ notes }) => notes[0]),
    ['1', '2', '3', '4'],
  );
  for (const device of devices) {
    assert.deepEqual(await listInspections(device), expectedInspections);
    assert.equal(device.store.getRecord('field', field.id).name, 'Queued name');
    assert.deepEqual([device.getStatus().pendingCount, device.getStatus().rejectedCount], [0, 0]);
  }
  await createClient(restoredServer.url, owner.session).get(`/photos/${photo.id}/file`).expect(200);
});
