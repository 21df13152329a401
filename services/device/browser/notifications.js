// Notifications go through the service worker, as Chrome on Android requires; public/notification-click.js takes taps.

const toPermission = (state) => (state === 'default' ? 'undetermined' : state);

/** Resolves to undefined on the development server, and on an iPhone unless the page is on the Home Screen. */
const getRegistration = async () => ('Notification' in window ? navigator.serviceWorker?.getRegistration() : undefined);

export const notifications = {
  platform: 'web',
  getPermission: async () => ((await getRegistration()) ? toPermission(Notification.permission) : 'unsupported'),
  requestPermission: async () => toPermission(await Notification.requestPermission()),

  async show({ id, title, body, href }) {
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, {
      body,
      tag: id,
      data: { href },
      icon: `${registration.scope}/icon-192.png`,
    });
  },

  async dismissAll() {
    const registration = await getRegistration();
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
  },

  subscribeToTaps(listener) {
    const handleMessage = ({ data }) => data?.notificationHref && listener(data.notificationHref);
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', handleMessage);
  },
};
