import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { createPageSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';
import { hideListing, listOrgListings, unhideListing } from './listingService.js';

export function registerOrgListingRoutes(app, context) {
  app.get('/organizations/:id/listings', {
    config: { access: 'pending' },
    schema: {
      summary: "List an organization's open listings by recent activity",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listingSchema) },
    },
    handler: ({ viewer, params, query }) => listOrgListings(context, viewer, params.id, query),
  });

  app.post('/listings/:id/hide', {
    schema: {
      summary: "Hide an organization's listing from all but its stewards",
      params: idParamsSchema,
      response: { 200: listingSchema },
    },
    handler: ({ viewer, params }) => hideListing(context, viewer, params.id),
  });

  app.post('/listings/:id/unhide', {
    schema: {
      summary: 'Restore a hidden listing, as a steward',
      params: idParamsSchema,
      response: { 200: listingSchema },
    },
    handler: ({ viewer, params }) => unhideListing(context, viewer, params.id),
  });
}
