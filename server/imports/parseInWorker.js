import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createRuleError, RuleError } from '@zafral/domain/errors.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
const WORKER_LIMITS = { heapMegabytes: 320, timeoutSeconds: 60 };

/**
 * Runs `parseFile` on `request.filePath` in a worker with a bounded heap and time.
 *
 * The worker is a process: when a thread passes its `resourceLimits` inside one call, such as `JSON.parse`, V8 aborts
 * the whole server.
 */
export async function parseInWorker(request, { signal, ...limits } = {}) {
  const { heapMegabytes, timeoutSeconds } = { ...WORKER_LIMITS, ...limits };
  const worker = fork(WORKER_URL, {
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    env: { TZ: 'UTC' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: timeoutSeconds * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  const rows = [];
  let outcome = {};
  worker.on('message', (message) => {
    if (message.rows) rows.push(...message.rows);
    else outcome = message;
  });
  worker.send(request);
  const [exitCode, exitSignal] = await once(worker, 'close');

  if (outcome.summary) return { ...outcome.summary, rows };
  if (outcome.refusal) throw new RuleError(outcome.refusal);
  if (!exitSignal) throw new Error(`The import worker failed: ${outcome.failure ?? `exit code ${exitCode}`}`);
  const message = `Parsing a file is limited to ${heapMegabytes} MB of heap and ${timeoutSeconds} seconds`;
  throw createRuleError('file_too_complex', 'file', message);
}
