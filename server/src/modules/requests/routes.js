import { idParamsSchema } from '@stoopside/domain/schemas/common';
import {
  acceptRequestSchema,
  createRequestSchema,
  listingRequestsQuerySchema,
  updateTermsSchema,
} from '@stoopside/domain/schemas/requests';
import { createPageSchema } from '../../http/serialization.js';
import { createExchangeRequest } from './creationService.js';
import { exchangeRequestSchema } from './schemas.js';
import { getExchangeRequest, listListingRequests } from './service.js';
import { updateRequestTerms } from './termsService.js';
import {
  acceptExchangeRequest,
  cancelExchangeRequest,
  completeExchangeRequest,
  declineExchangeRequest,
} from './transitionService.js';

export function registerRequestRoutes(app, context) {
  app.post('/requests', {
    schema: {
      summary: 'Request a listing',
      body: createRequestSchema,
      response: { 201: exchangeRequestSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createExchangeRequest(context, viewer, body);
    },
  });

  app.get('/requests/:id', {
    schema: {
      summary: 'Get a request, as one of its two parties',
      params: idParamsSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params }) => getExchangeRequest(context, viewer, params.id),
  });

  app.get('/listings/:id/requests', {
    schema: {
      summary: "List a listing's requests, oldest first: all for its owner, else the member's own",
      params: idParamsSchema,
      querystring: listingRequestsQuerySchema,
      response: { 200: createPageSchema(exchangeRequestSchema) },
    },
    handler: ({ viewer, params, query }) => listListingRequests(context, viewer, params.id, query),
  });

  app.patch('/requests/:id', {
    schema: {
      summary: 'Edit the terms of a pending request',
      params: idParamsSchema,
      body: updateTermsSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params, body }) => updateRequestTerms(context, viewer, params.id, body),
  });

  app.post('/requests/:id/accept', {
    schema: {
      summary: 'Accept a request and freeze its terms',
      params: idParamsSchema,
      body: acceptRequestSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params, body }) => acceptExchangeRequest(context, viewer, params.id, body),
  });

  app.post('/requests/:id/decline', {
    schema: {
      summary: 'Decline a pending request',
      params: idParamsSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params }) => declineExchangeRequest(context, viewer, params.id),
  });

  app.post('/requests/:id/cancel', {
    schema: {
      summary: 'Cancel a pending request, or call off an accepted exchange',
      params: idParamsSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params }) => cancelExchangeRequest(context, viewer, params.id),
  });

  app.post('/requests/:id/complete', {
    schema: {
      summary: 'Mark an exchange done, or a loan returned',
      params: idParamsSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params }) => completeExchangeRequest(context, viewer, params.id),
  });
}
