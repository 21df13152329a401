import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename, symlink, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY_POINT = fileURLToPath(new URL('../../server/start.js', import.meta.url));
const MAX_START_ATTEMPT_COUNT = 5;

/**
 * Runs the production server as a process. `url` is null while it is down. It reaches `mediaDirectory` through the
 * symbolic link `environment.MEDIA_DIR`. `onDefect(error)` receives each 500 and each exit that the test did not cause.
 */
export async function startReplica({ environment, mediaDirectory, onDefect }) {
  let child;
  let exitPromise;

  /** Like a service manager, it repeats a failed start: a busy machine can exceed the server's connection timeout. */
  async function startProcess(attemptCount = 1) {
    child = spawn(process.execPath, [ENTRY_POINT], { env: environment, stdio: ['ignore', 'pipe', 'inherit'] });
    exitPromise = once(child, 'exit').then(([code, signal]) => {
      if (replica.url) onDefect(new Error(`A server exited by itself (${signal ?? code})`));
    });
    const urlPromise = new Promise((resolve) => {
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
        if (line.includes('"internal_error"')) onDefect(new Error(`A server replied 500: ${line}`));
      });
    });
    replica.url = (await Promise.race([urlPromise, exitPromise])) ?? null;
    if (replica.url) return;
    if (attemptCount < MAX_START_ATTEMPT_COUNT) await startProcess(attemptCount + 1);
    else onDefect(new Error(`A server did not start in ${attemptCount} attempts`));
  }

  async function killProcess(signal) {
    replica.url = null;
    child.kill(signal);
    await exitPromise;
  }

  async function linkMedia(targetPath) {
    await symlink(targetPath, `${environment.MEDIA_DIR}.next`);
    await rename(`${environment.MEDIA_DIR}.next`, environment.MEDIA_DIR);
  }

  const replica = {
    url: null,
    startPromise: null,

    /** Resolves when the process is dead. Its successor listens once `startPromise` resolves. */
    async killAndRestart() {
      const killPromise = killProcess('SIGKILL');
      replica.startPromise = killPromise.then(startProcess);
      await killPromise;
    },

    /** Points the media directory at a file while `action` runs, which fails writes for root too, unlike a file mode. */
    async runWithoutMedia(action) {
      await writeFile(`${environment.MEDIA_DIR}.file`, '');
      await linkMedia(`${environment.MEDIA_DIR}.file`);
      return action().finally(() => linkMedia(mediaDirectory));
    },

    async stop() {
      await replica.startPromise;
      await killProcess('SIGTERM');
    },
  };

  await linkMedia(mediaDirectory);
  await startProcess();
  return replica;
}
