import { searchQuerySchema } from '@stoopside/domain/schemas/search';
import { searchPageSchema } from './schemas.js';
import { searchNearby } from './service.js';

export function registerSearchRoutes(app, context) {
  app.get('/search', {
    config: { access: 'pending' },
    schema: {
      summary: 'Search nearby listings, finds, events, places and organizations',
      querystring: searchQuerySchema,
      response: { 200: searchPageSchema },
    },
    handler: ({ viewer, query }) => searchNearby(context, viewer, query),
  });
}
