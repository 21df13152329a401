import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';

import { OPTION_SCHEMAS } from '@zafral/domain/imports/options.js';

import { createParser } from '../imports/createParser.js';
import { createFeature, createGeoJson, createSquare } from './support/importFiles.js';

const MAP = createGeoJson([createFeature({ name: 'A' }, createSquare())]);
const DENSE_JSON = `[${'{},'.repeat(2_000_000)}{}]`;

const directory = mkdtempSync(path.join(tmpdir(), 'zafral-parser-'));
after(() => rmSync(directory, { recursive: true }));

let workers;
subscribe('child_process', (event) => workers.push(event.process));
beforeEach(() => {
  workers = [];
});

function parseText(parseInWorker, text, signal = new AbortController().signal) {
  const [filePath, rowFilePath] = ['upload', 'rows'].map((name) => path.join(directory, name));
  writeFileSync(filePath, text);
  const options = OPTION_SCHEMAS.fields.parse({});
  return parseInWorker({ kind: 'fields', filePath, rowFilePath, fileName: 'map.json', options }, signal);
}

const assertMapParses = async (parseInWorker) =>
  assert.deepEqual((await parseText(parseInWorker, MAP)).columnNames, ['name']);

test('one worker parses successive files, refused ones included', async () => {
  const parseInWorker = createParser();
  await assertMapParses(parseInWorker);
  await assert.rejects(parseText(parseInWorker, '%PDF'), { code: 'unsupported_media_type' });
  await assertMapParses(parseInWorker);
  assert.equal(workers.length, 1);
});

test('a worker that has grown past idleMegabytes is replaced', async () => {
  await assertMapParses(createParser({ idleMegabytes: 1 }));
  assert.deepEqual(
    workers.map(({ killed }) => killed),
    [true, false],
  );
});

test('a file that exhausts the heap is refused, and the next one is parsed', async () => {
  const parseInWorker = createParser({ heapMegabytes: 32 });
  await assert.rejects(parseText(parseInWorker, DENSE_JSON), { code: 'file_too_complex' });
  await assertMapParses(parseInWorker);
});

test('a file that exhausts the resident memory is refused', async () => {
  const parseInWorker = createParser({ residentMegabytes: 100 });
  await assert.rejects(parseText(parseInWorker, DENSE_JSON), { code: 'file_too_complex' });
});

test('a file that passes the timeout is refused, and the next one is parsed', async ({ mock }) => {
  const parseInWorker = createParser();
  mock.timers.enable({ apis: ['setTimeout'] });
  const outcome = parseText(parseInWorker, MAP);
  workers[0].ref();
  mock.timers.tick(60_000);
  await assert.rejects(outcome, { code: 'file_too_complex' });
  mock.timers.reset();
  await assertMapParses(parseInWorker);
});

test('an abort kills the worker, and the next file is parsed', async () => {
  const parseInWorker = createParser();
  const controller = new AbortController();
  const outcome = parseText(parseInWorker, MAP, controller.signal);
  controller.abort();
  await assert.rejects(outcome, { name: 'AbortError' });
  assert.equal(workers[0].signalCode, 'SIGKILL');
  await assertMapParses(parseInWorker);
});
