// Chromium itself logs this for a request that fails or gets an error status.
const NETWORK_FAILURE_PREFIX = 'Failed to load resource:';

/** Calls `onError(description)` for each console error, uncaught exception and request to another origin in `context`. */
export function watchBrowserErrors(context, baseUrl, onError) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_FAILURE_PREFIX))
      onError(`Console error: ${message.text()}`);
  });
  context.on('weberror', (webError) => onError(`Uncaught exception: ${webError.error().stack || webError.error()}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== baseUrl) onError(`Request to another origin: ${url}`);
  });
}
