// Runs in the service worker.

async function openHref(href) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(self.registration.scope + href);
  client.postMessage({ notificationHref: href });
  return client.focused ? client : client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openHref(event.notification.data.href));
});
