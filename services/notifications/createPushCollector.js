import { createMutex } from '../../db/mutex.js';
import { getNotifications, postDeviceToken } from '../api/pushApi.js';

const MAX_UNGROUPED_COUNT = 3;
const CACHE_KEY = 'pushes';

/** Returns `{id, title, body, href}` for each notification to show. The id of a push is that of its alert. */
function buildNotifications(pushes, t) {
  if (pushes.length <= MAX_UNGROUPED_COUNT) {
    return pushes.map(({ id, title, body }) => ({ id, title, body, href: `/alerts?alertId=${id}` }));
  }
  const titles = pushes.slice(0, MAX_UNGROUPED_COUNT).map(({ title }) => title);
  const body = [...titles, t('alerts:group.more', { count: pushes.length - titles.length })].join('\n');
  return [
    { id: `group-${pushes[0].id}`, title: t('alerts:group.title', { count: pushes.length }), body, href: '/alerts' },
  ];
}

/** Registers the device, fetches the member's new pushes and shows them as local notifications. */
export function createPushCollector({ notifications, store, httpClient, getTranslator }) {
  const runExclusively = createMutex();
  let isStopped = false;

  async function fetchPushes(startCursor) {
    const pushes = [];
    let cursor = startCursor;
    for (;;) {
      const { items, nextCursor } = await getNotifications(httpClient, cursor);
      if (!nextCursor) return { pushes, cursor };
      pushes.push(...items);
      cursor = nextCursor;
    }
  }

  /** Leaves out alerts that are acknowledged or resolved. One that has not synced yet is new. */
  async function showPushes(pushes) {
    if ((await notifications.getPermission()) !== 'granted') return;
    const alerts = await store.queryRecords('alert', { where: { id: pushes.map(({ id }) => id) } });
    const handledIds = new Set(alerts.filter(({ state }) => state !== 'open').map(({ id }) => id));
    const newPushes = pushes.filter(({ id }) => !handledIds.has(id));
    for (const notification of buildNotifications(newPushes, getTranslator())) {
      if (!isStopped) await notifications.show(notification);
    }
  }

  async function collectPushes() {
    if (isStopped) return;
    // The entry exists once the device is registered.
    const registration = await store.cache.get(CACHE_KEY);
    if (!registration) {
      await postDeviceToken(httpClient, { token: store.getDeviceId(), platform: notifications.platform });
      await store.cache.set(CACHE_KEY, { cursor: null });
    }
    const { pushes, cursor } = await fetchPushes(registration?.cursor);
    if (pushes.length === 0) return;
    await showPushes(pushes);
    // Stored last: after a crash a notification is shown again under the same id, which replaces it.
    if (!isStopped) await store.cache.set(CACHE_KEY, { cursor });
  }

  return {
    collectPushes: () => runExclusively(collectPushes),
    stop() {
      isStopped = true;
    },
  };
}
