import { getLastScheduledTime } from '@zafral/domain/alerts/schedule.js';
import { updateRecord } from '@zafral/domain/mutations/changes.js';
import { millisecondsInDay } from 'date-fns/constants';
import { runAlertJobForFarms } from '../../server/alerts/alertJob.js';
import { createPushService } from '../../server/push/createPushService.js';
import { commitChanges } from '../../server/records/commitChanges.js';
import { DEMO_TIME_ZONE } from './generatorContext.js';

/** Runs the alert job as of two mornings ago, acknowledges one alert per farm, and runs the job again now. */
export async function seedAlerts(dependencies, actor) {
  const { repositories, clock } = dependencies;
  const { orgId } = actor;
  const farms = await repositories.records.findRecords(orgId, 'farm', [{ orgId }]);
  const pushService = createPushService(repositories, clock);
  const runJobAt = (time) => runAlertJobForFarms({ ...dependencies, pushService, clock: { now: () => time } }, farms);

  await runJobAt(getLastScheduledTime(clock.now() - 2 * millisecondsInDay, DEMO_TIME_ZONE));
  await commitChanges(dependencies, actor, async ({ records }) => {
    const alerts = await records.findRecords(orgId, 'alert', [{ kind: 'overdue_task' }]);
    return farms
      .flatMap(({ id }) => alerts.find(({ farmId }) => farmId === id) ?? [])
      .map((alert) => updateRecord('alert', alert, { state: 'acknowledged' }));
  });
  await runJobAt(clock.now());
}
