import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import {
  createListingSchema,
  feedQuerySchema,
  ownListingsQuerySchema,
  updateListingSchema,
} from '@stoopside/domain/schemas/listings';
import { createPageSchema } from '../../http/serialization.js';
import { closeListing } from '../requests/closureService.js';
import { bumpListing, relistListing, updateListing } from './ownerService.js';
import { listingDetailSchema, listingSchema, publicListingSchema } from './schemas.js';
import {
  createListing,
  getListing,
  listFeedListings,
  listOwnListings,
  listPreviewListings,
  listProfileListings,
} from './service.js';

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
      response: { 201: listingDetailSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createListing(context, viewer, body);
    },
  });

  app.get('/listings/:id', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get a listing',
      params: idParamsSchema,
      response: { 200: listingDetailSchema },
    },
    handler: ({ viewer, params }) => getListing(context, viewer, params.id),
  });

  app.patch('/listings/:id', {
    schema: {
      summary: "Edit one of the member's own listings",
      params: idParamsSchema,
      body: updateListingSchema,
      response: { 200: listingDetailSchema },
    },
    handler: ({ viewer, params, body }) => updateListing(context, viewer, params.id, body),
  });

  app.post('/listings/:id/bump', {
    schema: {
      summary: 'Move an available listing back to the top, at most once in 24 hours',
      params: idParamsSchema,
      response: { 200: listingDetailSchema },
    },
    handler: ({ viewer, params }) => bumpListing(context, viewer, params.id),
  });

  app.post('/listings/:id/close', {
    schema: {
      summary: 'Close a listing and decline its pending requests',
      params: idParamsSchema,
      response: { 200: listingDetailSchema },
    },
    async handler({ viewer, params }) {
      await closeListing(context, viewer, params.id);
      return getListing(context, viewer, params.id);
    },
  });

  app.post('/listings/:id/relist', {
    schema: {
      summary: 'Make a closed listing available again',
      params: idParamsSchema,
      response: { 200: listingDetailSchema },
    },
    handler: ({ viewer, params }) => relistListing(context, viewer, params.id),
  });

  app.get('/me/listings', {
    config: { access: 'pending' },
    schema: {
      summary: "List the member's own listings by recent activity",
      querystring: ownListingsQuerySchema,
      response: { 200: createPageSchema(listingDetailSchema) },
    },
    handler: ({ viewer, query }) => listOwnListings(context, viewer, query),
  });

  app.get('/profiles/:id/listings', {
    config: { access: 'pending' },
    schema: {
      summary: "List a neighbor's available listings by recent activity",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listingSchema) },
    },
    handler: ({ viewer, params, query }) => listProfileListings(context, viewer, params.id, query),
  });
}
