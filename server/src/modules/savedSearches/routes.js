import { idParamsSchema } from '@stoopside/domain/schemas/common';
import { createSavedSearchSchema } from '@stoopside/domain/schemas/search';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { savedSearchSchema } from './schemas.js';
import { createSavedSearch, deleteSavedSearch, listSavedSearches } from './service.js';

export function registerSavedSearchRoutes(app, context) {
  app.get('/saved-searches', {
    schema: {
      summary: 'List your saved searches',
      response: { 200: createPageSchema(savedSearchSchema) },
    },
    handler: ({ viewer }) => listSavedSearches(context, viewer),
  });

  app.post('/saved-searches', {
    schema: {
      summary: 'Save a search, to be notified of new listings and finds that match it',
      body: createSavedSearchSchema,
      response: { 201: savedSearchSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createSavedSearch(context, viewer, body);
    },
  });

  app.delete('/saved-searches/:id', {
    schema: {
      summary: 'Delete a saved search',
      params: idParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params }, reply) {
      await deleteSavedSearch(context, viewer, params.id);
      return reply.code(204).send();
    },
  });
}
