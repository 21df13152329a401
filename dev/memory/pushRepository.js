/** The in-memory counterpart of `createPushRepository`, for the routes and the push service. Nothing expires. */
export function createMemoryPushRepository() {
  const deviceTokens = new Map();
  const notifications = new Map();

  return {
    async saveDeviceToken(device) {
      deviceTokens.set(`${device.userId}/${device.token}`, device);
    },

    async insertNotifications(pushes, now) {
      const sentAt = new Date(now).toISOString();
      for (const { id, userIds, title, body } of pushes) {
        for (const userId of userIds.filter((recipientId) => !notifications.has(`${recipientId}/${id}`))) {
          const sequenceNumber = notifications.size + 1;
          notifications.set(`${userId}/${id}`, { userId, sequenceNumber, id, title, body, sentAt });
        }
      }
    },

    listNotifications: async (userId, { after, maxRows }) =>
      [...notifications.values()]
        .filter((row) => row.userId === userId && row.sequenceNumber > after)
        .slice(0, maxRows),
  };
}
