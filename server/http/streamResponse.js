import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/**
 * Sends the iterable that `createChunks(signal)` resolves to, as fast as the client reads it. `signal` aborts when the
 * client disconnects or reads nothing for `IDLE_TIMEOUT_MS`. A failure rejects and leaves `response` to `handleError`.
 */
export async function streamResponse(response, createChunks) {
  const disconnection = new AbortController();
  const { signal } = disconnection;
  response.once('close', () => disconnection.abort());
  if (response.closed) disconnection.abort();
  try {
    const body = Readable.from(await createChunks(signal), { objectMode: false });
    response.setTimeout(IDLE_TIMEOUT_MS);
    await pipeline(body, response, { end: false, signal });
    response.end();
  } catch (error) {
    // A client that has disconnected needs no reply, and is no failure of the server.
    if (!signal.aborted || error.name !== 'AbortError') throw error;
  }
}
