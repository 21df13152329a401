import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { waitForStopSignal } from '../../server/runCommand.js';
import { runFaultInjection } from './runFaultInjection.js';

const PROGRESS_INTERVAL = 5000;
const OUTCOME_LABELS = {
  applied: 'applied',
  superseded: 'shown as superseded',
  rejected: 'shown as rejected',
  replaced: "replaced by the same user's later save",
  redundant: 'already true on the server',
};

const countSchema = z.coerce.number().int().positive();
const optionShape = {
  mutations: countSchema.default(100_000),
  actions: countSchema.default(200),
  seed: countSchema.default(randomInt(1, 2 ** 31)),
};
const { values } = parseArgs({
  options: Object.fromEntries(Object.keys(optionShape).map((name) => [name, { type: 'string' }])),
});
const { mutations, actions, seed } = z.object(optionShape).parse(values);

const formatCount = (count) => count.toLocaleString('en-US').padStart(9);

function printCounts(title, entries) {
  console.log(`\n${title}`);
  for (const [label, count] of entries) console.log(`${formatCount(count)}  ${label}`);
}

let nextProgressCount = PROGRESS_INTERVAL;
function printProgress(mutationCount) {
  if (mutationCount < nextProgressCount) return;
  nextProgressCount += PROGRESS_INTERVAL;
  console.log(`${formatCount(mutationCount)}  mutations after ${Math.round(process.uptime())} s`);
}

console.log(`Fault injection with --mutations ${mutations} --actions ${actions} --seed ${seed}`);
// An interrupted run still stops its servers and drops its database.
const abortController = new AbortController();
waitForStopSignal().then((name) => abortController.abort(new Error(`Interrupted by ${name}`)));
const figures = await runFaultInjection({
  mutationCount: mutations,
  maxActionCount: actions,
  seed,
  signal: abortController.signal,
  onProgress: printProgress,
});

printCounts('Mutations', [
  ['confirmed to a user', figures.mutationCount],
  ...Object.entries(figures.outcomeCounts).map(([outcome, count]) => [OUTCOME_LABELS[outcome], count]),
]);
printCounts('Faults injected', Object.entries(figures.faultCounts));
printCounts('Totals', [
  ['requests', figures.requestCount],
  ['records equal on the server and on every device', figures.recordCount],
  ['photos opened', figures.photoCount],
  ['seconds', Math.round(process.uptime())],
]);
