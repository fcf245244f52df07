import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import { createPageSchema } from '../../http/serialization.js';
import { timelineEntrySchema } from './schemas.js';
import { listTimelineEntries } from './service.js';

export function registerTimelineRoutes(app, context) {
  app.get('/me/timeline', {
    config: { access: 'pending' },
    schema: {
      summary: 'List what you have given and received, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(timelineEntrySchema) },
    },
    handler: ({ viewer, query }) => listTimelineEntries(context, viewer, query),
  });
}
