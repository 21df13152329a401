import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;
// With these, Expo needs neither a network nor a display.
const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

const isResponding = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts Expo's dev server in this terminal. `exited` resolves to its exit code. */
export function startExpo({ port, hostname, isLan, apiUrl }) {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', port, isLan ? '--lan' : '--localhost'], {
    stdio: 'inherit',
    env: { ...EXPO_VARIABLES, ...process.env, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);

  return {
    exited,

    /** Resolves to true when the dev server answers, or to false when it has exited. */
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        if (await isResponding(`http://localhost:${port}/status`)) return true;
        await delay(POLL_INTERVAL_MS);
      }
      return false;
    },

    stop: () => child.kill('SIGTERM'),
  };
}
