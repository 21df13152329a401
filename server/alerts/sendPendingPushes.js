import { groupBy } from '@zafral/domain/collections.js';

export const PUSH_LEASE_MS = 60_000;

/**
 * Sends each queued push to the active members of its organisation, and returns `{pushCount, errors}`. A push whose
 * send fails, or whose process ends, is sent again after its lease; `PushService` ignores a repeated `alertId`.
 */
export async function sendPendingPushes({ repositories: { alertJob, records }, pushService, clock }) {
  const pushes = await alertJob.leasePushes(clock.now(), clock.now() + PUSH_LEASE_MS);
  const errors = new Set();
  let pushCount = 0;

  for (const [orgId, organizationPushes] of groupBy(pushes, (push) => push.orgId)) {
    const userIds = (await records.findRecords(orgId, 'member', [{ status: 'active' }])).map(({ id }) => id);
    const sentAlertIds = [];
    const sendPush = async ({ alertId, title, body }) => {
      try {
        await pushService.send(userIds, title, body, { alertId });
        sentAlertIds.push(alertId);
      } catch (error) {
        errors.add(error);
      }
    };
    await Promise.all(organizationPushes.map(sendPush));
    await alertJob.dequeuePushes(orgId, sentAlertIds);
    pushCount += sentAlertIds.length;
  }
  return { pushCount, errors: [...errors] };
}
