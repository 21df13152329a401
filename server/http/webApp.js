import { Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';

import { HttpError } from './HttpError.js';

const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}[.@][^/\\]*$/;
const FILE_EXTENSION_PATTERN = /\.\w+$/;

function setCacheHeaders(response, filePath) {
  const isImmutable = HASHED_FILE_PATTERN.test(filePath);
  response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build in `webDirectory`, preferring a file's precompressed `.br` or `.gz` sibling. */
export function createWebAppRouter(webDirectory) {
  const router = Router();

  // A path with no file extension is one of the app's own routes.
  router.get('/{*route}', (request, _response, next) => {
    if (!FILE_EXTENSION_PATTERN.test(request.path)) request.url = '/index.html';
    next();
  });
  // The default scope of a service worker ends in a slash, which would leave out /app itself.
  router.get('/sw.js', (request, response, next) => {
    response.set('Service-Worker-Allowed', request.baseUrl);
    next();
  });
  router.use(
    serveCompressedFiles(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { setHeaders: setCacheHeaders, redirect: false },
    }),
  );
  router.use(() => {
    throw new HttpError('not_found', [], { message: 'The file is not in the web build (npm run build).' });
  });

  return router;
}
