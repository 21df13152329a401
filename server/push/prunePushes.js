export const NOTIFICATION_RETENTION_MS = 30 * 24 * 3_600_000;
export const MAX_DEVICES_PER_USER = 20;

/** Deletes old pushes, and all but the latest device tokens of each user. */
export const prunePushes = ({ repositories, clock }) =>
  repositories.pushes.deleteExpiredRows({
    notificationCutoff: clock.now() - NOTIFICATION_RETENTION_MS,
    maxDevicesPerUser: MAX_DEVICES_PER_USER,
  });
