import { z } from 'zod';

import { describeOperation } from '../openapi/describeOperation.js';
import { deviceTokenSchema, notificationQuerySchema } from './routes.js';

const notificationSchema = z.object({ id: z.uuid(), title: z.string(), body: z.string(), sentAt: z.iso.datetime() });

export const describePushPaths = () => ({
  '/device-tokens': {
    post: describeOperation({
      id: 'registerDevice',
      tag: 'notifications',
      summary: 'Register a device of this user',
      body: deviceTokenSchema,
      responses: { 204: null },
    }),
  },
  '/notifications': {
    get: describeOperation({
      id: 'listNotifications',
      tag: 'notifications',
      summary: "List the pushes to this user, oldest first; an alert's push has the id of that alert",
      query: notificationQuerySchema,
      responses: { 200: z.object({ items: z.array(notificationSchema), nextCursor: z.string().nullable() }) },
    }),
  },
});
