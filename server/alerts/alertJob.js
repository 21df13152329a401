import { getLastScheduledTime } from '@zafral/domain/alerts/schedule.js';

import { sendPendingPushes } from './sendPendingPushes.js';
import { updateFarmAlerts } from './updateFarmAlerts.js';

/**
 * Runs the job for `farms`, and returns `{openedAlertCount, resolvedAlertCount, pushCount, failureCount}`. A farm or a
 * push that fails is logged and stays due; it does not stop the others.
 */
export async function runAlertJobForFarms(dependencies, farms) {
  const { logger } = dependencies;
  const totals = { openedAlertCount: 0, resolvedAlertCount: 0 };
  let failedFarmCount = 0;
  for (const farm of farms) {
    try {
      const counts = await updateFarmAlerts(dependencies, farm);
      for (const name of Object.keys(totals)) totals[name] += counts[name];
    } catch (error) {
      failedFarmCount += 1;
      logger.error({ err: error, farmId: farm.id }, 'alert job failed for a farm');
    }
  }
  const { pushCount, errors } = await sendPendingPushes(dependencies);
  for (const error of errors) logger.error({ err: error }, 'push failed');
  return { ...totals, pushCount, failureCount: failedFarmCount + errors.length };
}

/** Runs the job for every farm, whatever its local time. */
export const runAlertJob = async (dependencies) =>
  runAlertJobForFarms(dependencies, await dependencies.repositories.alertJob.listFarms());

/** Runs the job for the farms that have had no run since their last 06:00, which makes up a missed run too. */
export async function runScheduledAlertJob(dependencies) {
  const now = dependencies.clock.now();
  const dueFarms = (await dependencies.repositories.alertJob.listFarms())
    .map((farm) => ({ ...farm, scheduledTime: getLastScheduledTime(now, farm.timeZone) }))
    .filter(({ checkedAt, scheduledTime }) => checkedAt < scheduledTime);
  return runAlertJobForFarms(dependencies, dueFarms);
}
