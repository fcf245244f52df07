import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { createOrgAskSchema, orgPageQuerySchema } from '@stoopside/domain/schemas/organizations';
import { createPageSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';
import { orgAskSchema } from './schemas.js';
import {
  addOrgAskResponse,
  createOrgAsk,
  endOrgAsk,
  getOrgAsk,
  listOrgAskRespondents,
  listOrgAsks,
  removeOrgAskResponse,
} from './service.js';

export function registerOrgAskRoutes(app, context) {
  app.get('/org-asks', {
    config: { access: 'pending' },
    schema: {
      summary: "List this week's asks nearby, or one organization's open asks",
      querystring: orgPageQuerySchema,
      response: { 200: createPageSchema(orgAskSchema) },
    },
    handler: ({ viewer, query }) => listOrgAsks(context, viewer, query),
  });

  app.post('/org-asks', {
    schema: {
      summary: 'Post a weekly ask, as a steward',
      body: createOrgAskSchema,
      response: { 201: orgAskSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createOrgAsk(context, viewer, body);
    },
  });

  app.get('/org-asks/:id', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get a weekly ask',
      params: idParamsSchema,
      response: { 200: orgAskSchema },
    },
    handler: ({ viewer, params }) => getOrgAsk(context, viewer, params.id),
  });

  app.post('/org-asks/:id/end', {
    schema: {
      summary: 'End a weekly ask and stop it from repeating, as a steward',
      params: idParamsSchema,
      response: { 200: orgAskSchema },
    },
    handler: ({ viewer, params }) => endOrgAsk(context, viewer, params.id),
  });

  app.get('/org-asks/:id/responses', {
    schema: {
      summary: 'List who is in, as a steward',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(profileSummarySchema) },
    },
    handler: ({ viewer, params, query }) =>
      listOrgAskRespondents(context, viewer, params.id, query),
  });

  app.post('/org-asks/:id/responses', {
    schema: {
      summary: 'Answer a weekly ask with "I\'m in"',
      params: idParamsSchema,
      response: { 201: orgAskSchema },
    },
    handler({ viewer, params }, reply) {
      reply.code(201);
      return addOrgAskResponse(context, viewer, params.id);
    },
  });

  app.delete('/org-asks/:id/responses', {
    schema: {
      summary: 'Withdraw from a weekly ask',
      params: idParamsSchema,
      response: { 200: orgAskSchema },
    },
    handler: ({ viewer, params }) => removeOrgAskResponse(context, viewer, params.id),
  });
}
