import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

/** Relays a loopback port to the server of `databaseUrl`. To its clients, `stop()` then `start()` is a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = net.createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    start: () => once(proxy.listen(Number(url.port), '127.0.0.1'), 'listening'),
    async stop() {
      const closed = once(proxy.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
