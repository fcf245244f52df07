import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import {
  addOrgMemberSchema,
  memberSearchQuerySchema,
  orgMemberParamsSchema,
  updateOrgMemberSchema,
} from '@stoopside/domain/schemas/organizations';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';
import { addOrgMember, listOrgMembers, searchMemberCandidates } from './memberService.js';
import { removeOrgMember, setOrgMemberRole } from './roleService.js';
import { orgMemberSchema } from './schemas.js';

export function registerOrgMemberRoutes(app, context) {
  app.get('/organizations/:id/members', {
    schema: {
      summary: "List an organization's members, as one of them",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(orgMemberSchema) },
    },
    handler: ({ viewer, params, query }) => listOrgMembers(context, viewer, params.id, query),
  });

  app.get('/organizations/:id/member-candidates', {
    schema: {
      summary: 'Search by name for neighbors to add, as a steward',
      params: idParamsSchema,
      querystring: memberSearchQuerySchema,
      response: { 200: createPageSchema(profileSummarySchema) },
    },
    handler: ({ viewer, params, query }) =>
      searchMemberCandidates(context, viewer, params.id, query.q),
  });

  app.post('/organizations/:id/members', {
    schema: {
      summary: 'Add a member, as a steward',
      params: idParamsSchema,
      body: addOrgMemberSchema,
      response: { 201: orgMemberSchema },
    },
    handler({ viewer, params, body }, reply) {
      reply.code(201);
      return addOrgMember(context, viewer, { orgId: params.id, profileId: body.profileId });
    },
  });

  app.patch('/organizations/:id/members/:profileId', {
    schema: {
      summary: "Change a member's role, as a steward",
      params: orgMemberParamsSchema,
      body: updateOrgMemberSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params: { id: orgId, profileId }, body: { role } }, reply) {
      await setOrgMemberRole(context, viewer, { orgId, profileId, role });
      return reply.code(204).send();
    },
  });

  app.delete('/organizations/:id/members/:profileId', {
    schema: {
      summary: 'Leave an organization, or remove a member as a steward',
      params: orgMemberParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params: { id: orgId, profileId } }, reply) {
      await removeOrgMember(context, viewer, { orgId, profileId });
      return reply.code(204).send();
    },
  });
}
