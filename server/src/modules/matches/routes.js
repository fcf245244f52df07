import { matchQuerySchema } from '@stoopside/domain/schemas/search';
import { createPageSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';
import { swapSuggestionSchema } from './schemas.js';
import { listSwapSuggestions, listTitleMatches } from './service.js';

export function registerMatchRoutes(app, context) {
  app.get('/matches', {
    schema: {
      summary: 'List nearby listings of the opposite kind that match a title',
      querystring: matchQuerySchema,
      response: { 200: createPageSchema(listingSchema) },
    },
    handler: ({ viewer, query }) => listTitleMatches(context, viewer, query),
  });

  app.get('/swap-suggestions', {
    schema: {
      summary: 'List neighbors who give what you ask for and ask for what you give',
      response: { 200: createPageSchema(swapSuggestionSchema) },
    },
    handler: ({ viewer }) => listSwapSuggestions(context, viewer),
  });
}
