import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { idSchema } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

import { describeOperation, idParamsSchema, referToSchema } from '../openapi/describeOperation.js';
import { planRequestSchema } from './routes.js';

// A suggestion is computed, so it lacks the properties that describe a write.
const itemSchema = RECORD_TYPES.calendarItem.recordSchema.partial({
  version: true,
  editedAt: true,
  authorId: true,
  editorId: true,
});

const CALENDAR_OPERATION = {
  tag: 'calendar',
  params: idParamsSchema,
  responses: { 200: z.object({ items: z.array(itemSchema) }) },
};

const DECISION_OPERATION = {
  tag: 'calendar',
  params: idParamsSchema.extend({ itemId: idSchema }),
  responses: { 200: referToSchema('calendarItem') },
};

export const describeCalendarPaths = () => ({
  '/fields/{id}/calendar': {
    get: describeOperation({
      ...CALENDAR_OPERATION,
      id: 'getFieldCalendar',
      summary: "List a field's suggested and decided activities",
    }),
    post: describeOperation({
      ...CALENDAR_OPERATION,
      id: 'planFieldCalendar',
      summary: "Set a field's template and planned cut date",
      body: planRequestSchema,
    }),
  },
  '/fields/{id}/calendar/{itemId}/accept': {
    post: describeOperation({
      ...DECISION_OPERATION,
      id: 'acceptCalendarItem',
      summary: 'Turn an activity into a task; a repeat creates no second task',
    }),
  },
  '/fields/{id}/calendar/{itemId}/dismiss': {
    post: describeOperation({ ...DECISION_OPERATION, id: 'dismissCalendarItem', summary: 'Dismiss an activity' }),
  },
});
