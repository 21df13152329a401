import { randomUUID } from 'node:crypto';

import DataLoader from 'dataloader';

/** The production `PushService`. It has no vendor: it stores each push, and devices collect from GET /notifications. */
export function createPushService(repositories, clock) {
  async function storePushes(pushes) {
    await repositories.runTransaction((transaction) => transaction.pushes.insertNotifications(pushes, clock.now()));
    return pushes;
  }
  // Concurrent sends share one transaction, so the query count does not grow with the number of alerts.
  const batcher = new DataLoader(storePushes, { cache: false });

  return {
    register: (token, { userId, platform }) =>
      repositories.pushes.saveDeviceToken({ userId, token, platform }, clock.now()),

    /** The push of an alert takes `alertId` as its id, and reaches a user once however often it is sent. */
    async send(userIds, title, body, { alertId = null } = {}) {
      await batcher.load({ id: alertId ?? randomUUID(), alertId, userIds, title, body });
    },
  };
}
