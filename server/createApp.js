import compression from 'compression';
import cors from 'cors';
import express from 'express';

import { createAccountRouter, createAuthRouter } from './accounts/routes.js';
import { createCalendarRouter } from './calendar/routes.js';
import { createHarvestRouter } from './harvest/routes.js';
import { createExportRouter } from './exports/routes.js';
import { createAuthenticator } from './http/authenticate.js';
import { handleError } from './http/handleError.js';
import { HttpError } from './http/HttpError.js';
import { parseJsonBody } from './http/parseJsonBody.js';
import { createRequestLog } from './http/requestLog.js';
import { setSecurityHeaders } from './http/securityHeaders.js';
import { createWebAppRouter } from './http/webApp.js';
import { createImportRouter } from './imports/routes.js';
import { createOpenApiRouter } from './openapi/routes.js';
import { createPhotoRouter } from './photos/routes.js';
import { createPushRouter } from './push/routes.js';
import { createRecordRouter } from './records/routes.js';
import { createSyncRouter } from './sync/routes.js';
import { createWeatherRouter } from './weather/routes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/**
 * Creates the Express application. It keeps no state of its own.
 *
 * @param {{repositories, mailer, pushService, weatherSource, mediaStore, clock, logger, config}} dependencies
 *   `config` has the properties of `DEFAULT_CONFIG`.
 */
export function createApp(dependencies) {
  const { repositories, logger, config } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  // JSON replies are never cached, so hashing them for an ETag is wasted work. Files keep their own validators.
  app.set('etag', false);

  app.use(createRequestLog(logger), setSecurityHeaders, compression());
  if (config.allowedOrigins.length > 0) {
    const exposedHeaders = ['Content-Disposition', 'Retry-After'];
    app.use(cors({ origin: config.allowedOrigins, exposedHeaders, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  }

  app.get('/', (_request, response) => response.redirect('/app'));
  app.use('/app', createWebAppRouter(config.webDirectory));
  app.get('/health', async (_request, response) => {
    await repositories.checkHealth().catch((cause) => {
      throw new HttpError('service_unavailable', [], { cause });
    });
    response.json({ status: 'ok' });
  });
  app.use(createOpenApiRouter());
  app.use('/auth', createAuthRouter(dependencies));

  // Every route below needs a token, which is checked before any body is read.
  app.use(createAuthenticator(dependencies));

  app.use(createPhotoRouter(dependencies));
  app.use(createImportRouter(dependencies));
  // Routers that read multipart bodies go above this line.
  app.use(parseJsonBody);
  app.use(createSyncRouter(dependencies));
  app.use(createAccountRouter(dependencies));
  app.use(createPushRouter(dependencies));
  app.use(createWeatherRouter(dependencies));
  app.use(createCalendarRouter(dependencies));
  app.use(createHarvestRouter(dependencies));
  app.use(createExportRouter(dependencies));
  app.use(createRecordRouter(dependencies));

  app.use(() => {
    throw new HttpError('not_found');
  });
  app.use(handleError);
  return app;
}
