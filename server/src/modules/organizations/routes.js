import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import {
  createOrganizationSchema,
  timeZoneSearchQuerySchema,
  updateOrganizationSchema,
} from '@stoopside/domain/schemas/organizations';
import { createPageSchema } from '../../http/serialization.js';
import { registerOrgListingRoutes } from './listingRoutes.js';
import { registerOrgMemberRoutes } from './memberRoutes.js';
import { organizationDetailSchema, organizationSchema, timeZoneOptionSchema } from './schemas.js';
import {
  createOrganization,
  getOrganization,
  listNearbyOrganizations,
  listOwnOrganizations,
  updateOrganization,
} from './service.js';
import { searchTimeZones } from './timeZoneSearch.js';

export function registerOrganizationRoutes(app, context) {
  app.get('/organizations', {
    config: { access: 'pending' },
    schema: {
      summary: 'List nearby organizations by distance',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(organizationSchema) },
    },
    handler: ({ viewer, query }) => listNearbyOrganizations(context, viewer, query),
  });

  app.get('/me/organizations', {
    config: { access: 'pending' },
    schema: {
      summary: 'List all the organizations that the member belongs to',
      response: { 200: createPageSchema(organizationSchema) },
    },
    handler: ({ viewer }) => listOwnOrganizations(context, viewer),
  });

  app.post('/organizations', {
    schema: {
      summary: 'Create an organization and become its steward',
      body: createOrganizationSchema,
      response: { 201: organizationDetailSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createOrganization(context, viewer, body);
    },
  });

  app.get('/organizations/:id', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get an organization',
      params: idParamsSchema,
      response: { 200: organizationDetailSchema },
    },
    handler: ({ viewer, params }) => getOrganization(context, viewer, params.id),
  });

  app.patch('/organizations/:id', {
    schema: {
      summary: 'Edit an organization, as its steward',
      params: idParamsSchema,
      body: updateOrganizationSchema,
      response: { 200: organizationDetailSchema },
    },
    handler: ({ viewer, params, body }) => updateOrganization(context, viewer, params.id, body),
  });

  app.get('/time-zones', {
    schema: {
      summary: 'Search IANA time zones by name',
      querystring: timeZoneSearchQuerySchema,
      response: { 200: createPageSchema(timeZoneOptionSchema) },
    },
    handler: ({ query }) => searchTimeZones(query.q),
  });

  registerOrgMemberRoutes(app, context);
  registerOrgListingRoutes(app, context);
}
