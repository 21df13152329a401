/**
 * A `PushService` that keeps its calls in `registrations` and `sends`, and reports each send to `onSend`. It passes
 * them on to `delegate`, when given, so that the app can collect them.
 */
export function createRecordingPushService({ delegate, onSend } = {}) {
  const registrations = [];
  const sends = [];

  return {
    registrations,
    sends,
    async register(token, device) {
      await delegate?.register(token, device);
      registrations.push({ token, ...device });
    },
    async send(userIds, title, body, options) {
      await delegate?.send(userIds, title, body, options);
      sends.push({ userIds, title, body, ...options });
      onSend?.(sends.at(-1));
    },
  };
}
