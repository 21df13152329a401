import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const SERVER_OPTIONS = {
  // Longer than the 60 seconds for which common load balancers keep an idle connection.
  keepAliveTimeout: 65_000,
  // A 50 MB import takes nine minutes at 750 kbit/s.
  requestTimeout: 15 * 60_000,
};

/**
 * Serves `app` over HTTPS when `tls` is given, else over HTTP. `close()` refuses new connections and resolves when
 * the requests in flight have finished, or after `SHUTDOWN_TIMEOUT_MS`.
 */
export async function serveApp(app, { host, port, tls }) {
  const server = tls ? https.createServer({ ...SERVER_OPTIONS, ...tls }) : http.createServer(SERVER_OPTIONS);
  let inFlightCount = 0;

  function closeConnectionsIfDrained() {
    if (!server.listening && inFlightCount === 0) server.closeAllConnections();
  }

  server.on('request', (request, response) => {
    inFlightCount += 1;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.once('close', () => {
      inFlightCount -= 1;
      closeConnectionsIfDrained();
    });
    app(request, response);
  });
  await once(server.listen({ host, port }), 'listening');

  const boundPort = server.address().port;
  return {
    port: boundPort,
    url: `${tls ? 'https' : 'http'}://${host ?? 'localhost'}:${boundPort}`,
    async close() {
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      const closed = once(server.close(), 'close');
      closeConnectionsIfDrained();
      await closed;
      clearTimeout(timeout);
    },
  };
}
