import { parseWithSchema } from '@zafral/domain/errors.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { idSchema } from '@zafral/domain/records/schemaParts.js';
import { Router } from 'express';
import { z } from 'zod';

import { createUploadParser } from '../http/parseUpload.js';
import { requireRecord } from '../records/requireRecord.js';
import { storePhoto } from './storePhoto.js';

const MAX_PHOTO_MEGABYTES = 25;
const { shape: photoShape } = RECORD_TYPES.photo.schema;

// A multipart value is text, and FormData writes null as "null".
const parseCoordinate = (text = '') => (/^\s*(null)?\s*$/.test(text) ? null : Number(text));
const createCoordinateSchema = (schema) => z.string().optional().transform(parseCoordinate).pipe(schema);

export const photoUploadSchema = z.object({
  id: idSchema.optional(),
  ...photoShape,
  lat: createCoordinateSchema(photoShape.lat),
  lng: createCoordinateSchema(photoShape.lng),
});
export const fileQuerySchema = z.object({ size: z.enum(['thumbnail']).optional() });

// The file of a photo never changes. The media directory may lie under a directory whose name starts with a dot.
const FILE_OPTIONS = { dotfiles: 'allow', headers: { 'Cache-Control': 'private, max-age=31536000, immutable' } };

export function createPhotoRouter(dependencies) {
  const { repositories, mediaStore } = dependencies;
  const router = Router();

  router.post('/photos', createUploadParser(MAX_PHOTO_MEGABYTES), async ({ actor, body, file }, response) => {
    const values = parseWithSchema(photoUploadSchema, body);
    const { photo, isCreated } = await storePhoto(dependencies, actor, values, file.buffer);
    response.status(isCreated ? 201 : 200).json(photo);
  });

  router.get('/photos/:id/file', async ({ actor, params, query }, response) => {
    const { storageKey } = await requireRecord(repositories, actor, 'photo', params.id);
    const { size } = parseWithSchema(fileQuerySchema, query);
    response.vary('Authorization').sendFile(mediaStore.getFilePath(storageKey, size), FILE_OPTIONS);
  });

  return router;
}
