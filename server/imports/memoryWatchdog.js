// A thread of the worker process, which it kills past `maxResidentBytes`. The heap limit does not count buffers, and
// the parsing thread is too busy to check.
import { workerData } from 'node:worker_threads';

const INTERVAL_MS = 25;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxResidentBytes) process.kill(process.pid, 'SIGKILL');
}, INTERVAL_MS);
