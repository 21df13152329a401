import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { findToolingModules } from './findToolingModules.js';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Returns the absolute path of every file under `directory`. */
export async function listFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

/**
 * Exports the production bundles of `platforms`, with source maps, and returns the source maps' paths. Throws when a
 * bundle contains development or test code.
 */
export async function exportApp({ platforms, outputDirectory, extraArguments = [] }) {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  const expo = spawn(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...platformArguments,
      '--output-dir',
      outputDirectory,
      ...extraArguments,
      '--source-maps',
      'external',
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const [exitCode, signal] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export failed for ${platforms.join(', ')} with ${signal ?? exitCode}.`);

  const sourceMapPaths = (await listFiles(outputDirectory)).filter((filePath) => filePath.endsWith('.map'));
  if (sourceMapPaths.length < platforms.length) {
    throw new Error(`Expected a source map per platform in ${outputDirectory}; found ${sourceMapPaths.length}.`);
  }
  for (const sourceMapPath of sourceMapPaths) {
    const modules = findToolingModules(JSON.parse(await readFile(sourceMapPath, 'utf8')), PROJECT_DIRECTORY);
    if (modules.length > 0) throw new Error(`${sourceMapPath} lists development modules: ${modules.join(', ')}`);
  }
  return sourceMapPaths;
}
