import { Cron } from 'croner';

/**
 * Runs each job at start and then on its cron `pattern` (UTC), never overlapping itself. Every replica runs every
 * job, so `run(dependencies)` must be safe to run concurrently. `stop()` resolves when no job is running.
 *
 * @param {{name: string, pattern: string, run: (dependencies: object) => Promise<unknown>}[]} jobs
 */
export function scheduleJobs(jobs, dependencies) {
  const lastRuns = new Map();

  async function runJob({ name, run }) {
    try {
      await run(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, job: name }, 'job failed');
    }
  }

  const schedules = jobs.map(
    (job) =>
      new Cron(job.pattern, { protect: true, timezone: 'UTC' }, () => {
        lastRuns.set(job, runJob(job));
        return lastRuns.get(job);
      }),
  );
  for (const schedule of schedules) schedule.trigger();

  return {
    async stop() {
      for (const schedule of schedules) schedule.stop();
      await Promise.all(lastRuns.values());
    },
  };
}
