import { fork } from 'node:child_process';

import { createRuleError, RuleError } from '@zafral/domain/errors.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
const DEFAULT_LIMITS = { heapMegabytes: 320, residentMegabytes: 500, timeoutSeconds: 60, idleMegabytes: 120 };

/** Returns `{child, exit}`. `exit` resolves to `{exitSignal}` when the process is killed, else to `{failure}`. */
function startWorker({ heapMegabytes, residentMegabytes }) {
  const child = fork(WORKER_URL, [String(residentMegabytes)], {
    execArgv: [`--max-old-space-size=${heapMegabytes}`, '--max-semi-space-size=8'],
    env: { TZ: 'UTC' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const exit = new Promise((resolve) => {
    child.on('error', (error) => resolve({ failure: error.stack }));
    child.on('exit', (code, exitSignal) => resolve(exitSignal ? { exitSignal } : { failure: `exit code ${code}` }));
  });
  // An idle worker does not keep the server running, and exits when the server does.
  child.unref();
  child.channel.unref();
  return { child, exit };
}

/** Resolves to the reply of the worker, or to its `exit`. The timeout and `signal` kill it. */
async function requestOutcome({ child, exit }, request, { timeoutSeconds, signal }) {
  const killWorker = () => child.kill('SIGKILL');
  const timeout = setTimeout(killWorker, timeoutSeconds * 1000);
  signal.addEventListener('abort', killWorker);
  try {
    return await Promise.race([exit, new Promise((resolve) => child.once('message', resolve).send(request))]);
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', killWorker);
  }
}

/**
 * Returns `parseInWorker(request, signal)`, whose calls must not overlap. It runs `parseFile` on `request.filePath`
 * with bounded memory and time, and resolves to its result, with the `chunkSizes` of `request.rowFilePath` for `rows`.
 *
 * The worker is a process: when a thread passes its `resourceLimits` inside one call, such as `JSON.parse`, V8 aborts
 * the whole server. Starting one takes longer than parsing most files, so it is reused until it dies or a file leaves
 * it with more than `idleMegabytes` resident.
 */
export function createParser(overrides) {
  const limits = { ...DEFAULT_LIMITS, ...overrides };
  const { residentMegabytes, timeoutSeconds, idleMegabytes } = limits;
  let worker;

  return async function parseInWorker(request, signal) {
    signal.throwIfAborted();
    if (!worker?.child.connected || worker.child.killed) worker = startWorker(limits);
    const outcome = await requestOutcome(worker, request, { timeoutSeconds, signal });
    if (outcome.exitSignal || outcome.failure || outcome.residentMegabytes > idleMegabytes) {
      worker.child.kill('SIGKILL');
      worker = startWorker(limits);
    }

    signal.throwIfAborted();
    if (outcome.parsedFile) return outcome.parsedFile;
    if (outcome.refusal) throw new RuleError(outcome.refusal);
    if (outcome.failure) throw new Error(`The import worker failed: ${outcome.failure}`);
    const message = `Parsing a file is limited to ${limits.heapMegabytes} MB of heap, ${residentMegabytes} MB of memory and ${timeoutSeconds} seconds`;
    throw createRuleError('file_too_complex', 'file', message);
  };
}
