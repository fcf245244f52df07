import { idParamsSchema } from '@stoopside/domain/schemas/common';
import { createListingSchema, feedQuerySchema } from '@stoopside/domain/schemas/listings';
import { createPageSchema } from '../../http/serialization.js';
import { listingSchema, publicListingSchema } from './schemas.js';
import { createListing, getListing, listFeedListings, listPreviewListings } from './service.js';

export function registerListingRoutes(app, context) {
  app.get('/preview', {
    config: { access: 'public' },
    schema: {
      summary: 'List 10 recent community listings for a visitor',
      response: { 200: createPageSchema(publicListingSchema) },
    },
    handler: () => listPreviewListings(context),
  });

  app.get('/listings', {
    config: { access: 'pending' },
    schema: {
      summary: 'List nearby available listings by recent activity',
      querystring: feedQuerySchema,
      response: { 200: createPageSchema(listingSchema) },
    },
    handler: ({ viewer, query }) => listFeedListings(context, viewer, query),
  });

  app.post('/listings', {
    schema: {
      summary: 'Post a Give or an Ask',
      body: createListingSchema,
      response: { 201: listingSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createListing(context, viewer, body);
    },
  });

  app.get('/listings/:id', {
    config: { access: 'pending' },
    schema: { summary: 'Get a listing', params: idParamsSchema, response: { 200: listingSchema } },
    handler: ({ viewer, params }) => getListing(context, viewer, params.id),
  });
}
