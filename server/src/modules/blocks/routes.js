import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import { blockSchema } from '@stoopside/domain/schemas/safety';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { profileBlockSchema } from './schemas.js';
import { blockProfile, listBlocks, unblockProfile } from './service.js';

export function registerBlockRoutes(app, context) {
  app.get('/blocks', {
    config: { access: 'pending' },
    schema: {
      summary: 'List the members whom you have blocked',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(profileBlockSchema) },
    },
    handler: ({ viewer, query }) => listBlocks(context, viewer, query),
  });

  app.post('/blocks', {
    config: { access: 'pending' },
    schema: {
      summary: 'Block a member silently, in both directions',
      body: blockSchema,
      response: { 201: profileBlockSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return blockProfile(context, viewer, body.profileId);
    },
  });

  app.delete('/blocks/:profileId', {
    config: { access: 'pending' },
    schema: { summary: 'Unblock a member', params: blockSchema, response: NO_CONTENT_RESPONSE },
    async handler({ viewer, params }, reply) {
      await unblockProfile(context, viewer, params.profileId);
      return reply.code(204).send();
    },
  });
}
