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

  router.get('/{*route}', (request, response, next) => {
    // The service worker's scope ends in a slash, so the address without it would not load offline.
    if (request.originalUrl === request.baseUrl) return response.redirect(`${request.baseUrl}/`);
    if (!FILE_EXTENSION_PATTERN.test(request.path)) request.url = '/index.html';
    return next();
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
