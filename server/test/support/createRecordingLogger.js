import { createLogger } from '../../logger.js';

/** Returns the production logger together with the `lines` that it has written. */
export function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger({ destination: { write: (line) => lines.push(line) } }) };
}
