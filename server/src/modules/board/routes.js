import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import { boardSchema } from './schemas.js';
import { getBoardPage } from './service.js';

export function registerBoardRoutes(app, context) {
  app.get('/board', {
    config: { access: 'pending' },
    schema: {
      summary: 'List nearby listings, and on the first page everything else that is happening',
      querystring: pageQuerySchema,
      response: { 200: boardSchema },
    },
    handler: ({ viewer, query }) => getBoardPage(context, viewer, query),
  });
}
