import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import { createPageSchema } from '../../http/serialization.js';
import { similarProfileSchema } from './schemas.js';
import { listSimilarProfiles } from './service.js';

export function registerNeighborRoutes(app, context) {
  app.get('/neighbors', {
    schema: {
      summary: 'List nearby members by the number of interests that they share with you',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(similarProfileSchema) },
    },
    handler: ({ viewer, query }) => listSimilarProfiles(context, viewer, query),
  });
}
