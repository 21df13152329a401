import { once } from 'node:events';
import net from 'node:net';
import { PassThrough, pipeline } from 'node:stream';

import pg from 'pg';

const createPassThroughs = () => ({ toDatabase: new PassThrough(), toClient: new PassThrough() });

/**
 * Relays a loopback port to the server of `databaseUrl`. To its clients, `stop()` then `start()` is a restart.
 * `createTransforms()` returns the two streams that one connection passes through; an error in either cuts it.
 */
export async function startDatabaseProxy(databaseUrl, createTransforms = createPassThroughs) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = net.createServer({ noDelay: true }, (socket) => {
    const { toDatabase, toClient } = createTransforms();
    const databaseSocket = net.connect({ ...target, noDelay: true });
    sockets.add(socket);
    pipeline(socket, toDatabase, databaseSocket, toClient, socket, () => sockets.delete(socket));
  });
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    cutConnections,
    start: () => once(proxy.listen(Number(url.port), '127.0.0.1'), 'listening'),
    async stop() {
      const closed = once(proxy.close(), 'close');
      cutConnections();
      await closed;
    },
  };
}
