import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import {
  createVouchSchema,
  saveIntroductionSchema,
  vouchTokenParamsSchema,
} from '@stoopside/domain/schemas/vouches';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { ownProfileSchema } from '../profiles/schemas.js';
import { deleteIntroduction, listIntroductions, saveIntroduction } from './introductionService.js';
import { introductionSchema, vouchLinkSchema, vouchSchema } from './schemas.js';
import { createVouch, getVouchLink } from './service.js';

export function registerVouchRoutes(app, context) {
  app.get('/vouch-links/:token', {
    schema: {
      summary: 'See who a vouch link belongs to, and how many vouches you have left',
      params: vouchTokenParamsSchema,
      response: { 200: vouchLinkSchema },
    },
    handler: ({ viewer, params }) => getVouchLink(context, viewer, params.token),
  });

  app.post('/vouches', {
    schema: {
      summary: 'Vouch for a pending member',
      body: createVouchSchema,
      response: { 201: vouchSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createVouch(context, viewer, body);
    },
  });

  app.get('/introductions', {
    schema: {
      summary: 'List nearby pending members who ask for a vouch, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(introductionSchema) },
    },
    handler: ({ viewer, query }) => listIntroductions(context, viewer, query),
  });

  app.put('/me/introduction', {
    config: { access: 'pending' },
    schema: {
      summary: 'Ask nearby members for a vouch',
      body: saveIntroductionSchema,
      response: { 200: ownProfileSchema },
    },
    handler: ({ viewer, body }) => saveIntroduction(context, viewer, body.introduction),
  });

  app.delete('/me/introduction', {
    config: { access: 'pending' },
    schema: { summary: 'Withdraw your introduction', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await deleteIntroduction(context, viewer.id);
      return reply.code(204).send();
    },
  });
}
