import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { listingReferenceSchema } from '@stoopside/domain/schemas/listings';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';
import { createdSaveSchema, listingSaveSchema } from './schemas.js';
import { listListingSaves, listSavedListings, saveListing, unsaveListing } from './service.js';

export function registerSaveRoutes(app, context) {
  app.get('/saves', {
    config: { access: 'pending' },
    schema: {
      summary: 'List the listings that the member saved, latest save first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listingSchema) },
    },
    handler: ({ viewer, query }) => listSavedListings(context, viewer, query),
  });

  app.post('/saves', {
    config: { access: 'pending' },
    schema: {
      summary: 'Save a listing',
      body: listingReferenceSchema,
      response: { 201: createdSaveSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return saveListing(context, viewer, body.listingId);
    },
  });

  app.delete('/saves/:listingId', {
    config: { access: 'pending' },
    schema: {
      summary: 'Remove a listing from Saved',
      params: listingReferenceSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params }, reply) {
      await unsaveListing(context, viewer, params.listingId);
      return reply.code(204).send();
    },
  });

  app.get('/listings/:id/saves', {
    schema: {
      summary: "List who saved one of the member's own listings",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listingSaveSchema) },
    },
    handler: ({ viewer, params, query }) => listListingSaves(context, viewer, params.id, query),
  });
}
