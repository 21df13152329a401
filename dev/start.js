import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { readVariable } from '../server/config.js';
import { StartupError, runCommand, waitForStopSignal } from '../server/runCommand.js';
import { startServer } from '../server/startServer.js';
import { DEMO_LOGINS } from './demo/logins.js';
import { seedDemo } from './demo/seedDemo.js';
import { openDevEnvironment } from './openDevEnvironment.js';
import { startExpo } from './startExpo.js';

const PARENT_PID = process.ppid;
const PARENT_POLL_INTERVAL_MS = 500;

function parseOptions() {
  try {
    return parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  } catch (error) {
    throw new StartupError(`${error.message}. Usage: npm run dev [-- --lan]`);
  }
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new StartupError('This computer is on no local network. Connect it, or leave out --lan.');
  return address;
}

/** npm runs this script in a shell, which ends on SIGTERM without passing the signal on. */
async function waitForParentExit() {
  while (process.ppid === PARENT_PID) await delay(PARENT_POLL_INTERVAL_MS, undefined, { ref: false });
}

function printSummary({ appUrl, apiUrl }) {
  const logins = DEMO_LOGINS.map(({ role, email, password }) => `  ${role.padEnd(12)}${email.padEnd(32)}${password}`);
  console.log(`\nZafral is running.\n\n  App  ${appUrl}\n  API  ${apiUrl}\n\nTest logins:\n\n${logins.join('\n')}\n`);
  console.log('Mail, with its sign-in codes, is printed here. Ctrl+C stops everything.\n');
}

await runCommand(async () => {
  const { lan: isLan } = parseOptions();
  const hostname = isLan ? findLanAddress() : 'localhost';
  const expoPort = await getPort({ port: portNumbers(8081, 8099) });
  const { dependencies, close } = await openDevEnvironment({
    host: isLan ? undefined : '127.0.0.1',
    port: process.env.PORT ? readVariable(process.env, 'PORT') : await getPort({ port: portNumbers(3000, 3019) }),
    allowedOrigins: [hostname, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${expoPort}`),
  });
  await seedDemo(dependencies);

  const server = await startServer(dependencies);
  const apiUrl = `http://${hostname}:${server.port}`;
  const expo = startExpo({ port: expoPort, hostname, isLan, apiUrl });
  // Expo receives Ctrl+C itself while it reads the keyboard, so its exit is what ends this process.
  Promise.race([waitForStopSignal(), waitForParentExit()]).then(expo.stop);
  process.on('exit', expo.stop);

  if (await expo.waitUntilReady()) printSummary({ appUrl: `http://${hostname}:${expoPort}`, apiUrl });
  process.exitCode = (await expo.exited) ?? 0;
  await server.stop();
  await close();
});
