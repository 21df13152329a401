import { runAlertJob } from './alertJob.js';

/** Runs the job for every farm, prints its counts as the last line, and sets the exit status to 1 on any failure. */
export async function runAlertCommand(dependencies) {
  const { failureCount, ...counts } = await runAlertJob(dependencies);
  console.log(JSON.stringify(counts));
  if (failureCount > 0) process.exitCode = 1;
}
