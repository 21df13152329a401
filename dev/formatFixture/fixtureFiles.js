import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';

export const FIXTURES_DIRECTORY = fileURLToPath(new URL('../../test/fixtures', import.meta.url));
export const FIXTURE_NAME_PATTERN = /^format-\d+$/;

/**
 * Replaces the fixture `name`. `dump` is SQL; `device` is `{token, storage, files}` with the files in base64; `expected`
 * is what the release that wrote them read back.
 */
export async function writeFixture(name, { dump, mediaDirectory, device, expected }) {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const writeJson = (fileName, value) =>
    writeFile(path.join(directory, fileName), brotliCompressSync(JSON.stringify(value)));
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'database.sql.gz'), gzipSync(dump, { level: 9 }));
  await writeJson('device.json.br', device);
  await writeJson('expected.json.br', expected);
  await cp(mediaDirectory, path.join(directory, 'media'), { recursive: true });
}

export async function readFixture(name) {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  const readText = async (fileName, decompress) =>
    decompress(await readFile(path.join(directory, fileName))).toString();
  return {
    dump: await readText('database.sql.gz', gunzipSync),
    device: JSON.parse(await readText('device.json.br', brotliDecompressSync)),
    expected: JSON.parse(await readText('expected.json.br', brotliDecompressSync)),
    mediaDirectory: path.join(directory, 'media'),
  };
}
