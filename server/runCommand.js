/** A failure that the operator can remedy. Its message is one line that names the setting at fault. */
export class StartupError extends Error {
  name = 'StartupError';
}

/** Runs an entry point. A `StartupError` is printed without a stack trace and ends the process with status 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Resolves to the name of the first stop signal. Later ones are ignored: npm forwards the terminal's a second time. */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
}
