import { createApp } from './createApp.js';
import { serveApp } from './http/serveApp.js';
import { JOBS } from './jobs/jobs.js';
import { scheduleJobs } from './jobs/scheduleJobs.js';
import { StartupError } from './runCommand.js';

/**
 * Serves `createApp(dependencies)` and schedules `jobs`. The production, dev and test entry points differ only in the
 * dependencies that they pass. `stop()` resolves when the requests and jobs in flight have finished.
 */
export async function startServer(dependencies, jobs = JOBS) {
  const { config } = dependencies;
  const { url, port, close } = await serveApp(createApp(dependencies), config).catch((error) => {
    throw new StartupError(`PORT is unusable: cannot listen on ${config.port} (${error.code}). Set another PORT.`);
  });
  const scheduler = scheduleJobs(jobs, dependencies);

  return {
    url,
    port,
    async stop() {
      await Promise.all([close(), scheduler.stop()]);
    },
  };
}
