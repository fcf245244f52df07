import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import { listingReferenceSchema } from '@stoopside/domain/schemas/listings';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { listDeckCards } from '../listings/service.js';
import { likeListing } from './likeService.js';
import { clearPasses, passListing, undoPass } from './passService.js';
import { deckCardSchema, likeSchema, passSchema } from './schemas.js';

export function registerDeckRoutes(app, context) {
  app.get('/deck', {
    config: { access: 'pending' },
    schema: {
      summary: "List the feed without the member's own, liked and passed listings",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(deckCardSchema) },
    },
    handler: ({ viewer, query }) => listDeckCards(context, viewer, query),
  });

  app.post('/likes', {
    schema: {
      summary: "Like a listing; a mutual like posts a message in the pair's chat",
      body: listingReferenceSchema,
      response: { 201: likeSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return likeListing(context, viewer, body.listingId);
    },
  });

  app.post('/passes', {
    config: { access: 'pending' },
    schema: { summary: 'Pass a card', body: listingReferenceSchema, response: { 201: passSchema } },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return passListing(context, viewer, body.listingId);
    },
  });

  app.delete('/passes/:listingId', {
    config: { access: 'pending' },
    schema: {
      summary: 'Undo a pass',
      params: listingReferenceSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params }, reply) {
      await undoPass(context, viewer, params.listingId);
      return reply.code(204).send();
    },
  });

  app.delete('/passes', {
    config: { access: 'pending' },
    schema: { summary: 'Return every passed card to the deck', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await clearPasses(context, viewer);
      return reply.code(204).send();
    },
  });
}
