import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runFaultInjection } from './runFaultInjection.js';

const PROGRESS_INTERVAL = 10_000;
const OUTCOME_LABELS = {
  applied: 'applied',
  superseded: 'shown as superseded',
  rejected: 'shown as rejected',
  replaced: "replaced by the same user's later save",
  redundant: 'already true on the server',
};

const { values } = parseArgs({ options: { mutations: { type: 'string' }, seed: { type: 'string' } } });
const countSchema = z.coerce.number().int().nonnegative();
const { mutations, seed } = z
  .object({ mutations: countSchema.default(100_000), seed: countSchema.default(randomInt(2 ** 31)) })
  .parse(values);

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

console.log(`Fault injection with --mutations ${mutations} --seed ${seed}`);
const figures = await runFaultInjection({ mutationCount: mutations, seed, onProgress: printProgress });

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
