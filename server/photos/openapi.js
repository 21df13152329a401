import { describeOperation, idParamsSchema, referToSchema } from '../openapi/describeOperation.js';
import { fileQuerySchema, photoUploadSchema } from './routes.js';

export const describePhotoPaths = () => ({
  '/photos': {
    post: describeOperation({
      id: 'uploadPhoto',
      tag: 'photos',
      summary: 'Upload a photo; the same id again stores nothing',
      upload: photoUploadSchema,
      responses: { 200: referToSchema('photo'), 201: referToSchema('photo') },
    }),
  },
  '/photos/{id}/file': {
    get: describeOperation({
      id: 'getPhotoFile',
      tag: 'photos',
      summary: 'Get the image or its thumbnail',
      params: idParamsSchema,
      query: fileQuerySchema,
      responses: { 200: ['image/jpeg', 'image/png', 'image/webp'] },
    }),
  },
});
