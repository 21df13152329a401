import { Transform } from 'node:stream';

const BEGIN_MESSAGE = Buffer.from('Q\0\0\0\x0aBEGIN\0');
const COMMIT_MESSAGE = Buffer.from('Q\0\0\0\x0bCOMMIT\0');

/**
 * Interrupts chosen transactions in the database proxy. A breakpoint is `{marker, phase, onHit}`. It applies to the
 * connection that sends the text `marker`, in the phase 'beforeWrite' (the marker's statement), 'beforeCommit' or
 * 'afterCommit' (the database has committed and its answer is withheld). The connection is cut once `onHit()` resolves.
 */
export function createTransactionBreakpoints() {
  const breakpoints = new Set();

  /** For `startDatabaseProxy`. */
  function createTransforms() {
    let breakpoint;
    let isCommitting = false;

    function readQueryPhase(chunk) {
      if (chunk.equals(BEGIN_MESSAGE) || !breakpoints.has(breakpoint)) breakpoint = undefined;
      breakpoint ??= [...breakpoints].find(({ marker }) => chunk.includes(marker));
      isCommitting = chunk.equals(COMMIT_MESSAGE);
      return isCommitting ? 'beforeCommit' : 'beforeWrite';
    }

    const createTransform = (readPhase) =>
      new Transform({
        transform(chunk, _encoding, callback) {
          const isHit = readPhase(chunk) === breakpoint?.phase && breakpoints.delete(breakpoint);
          if (isHit) breakpoint.onHit().then(() => callback(new Error('The connection is cut at a breakpoint')));
          else callback(null, chunk);
        },
      });

    return {
      toDatabase: createTransform(readQueryPhase),
      toClient: createTransform(() => isCommitting && 'afterCommit'),
    };
  }

  /** Keeps `breakpoint` set while `action` runs. */
  async function runWithBreakpoint(breakpoint, action) {
    breakpoints.add(breakpoint);
    return action().finally(() => breakpoints.delete(breakpoint));
  }

  return { createTransforms, runWithBreakpoint };
}
