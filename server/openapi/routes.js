import { Router } from 'express';

import { buildDocument } from './buildDocument.js';

export function createOpenApiRouter() {
  let documentText;
  return Router().get('/openapi.json', (_request, response) => {
    documentText ??= JSON.stringify(buildDocument());
    response.type('json').send(documentText);
  });
}
