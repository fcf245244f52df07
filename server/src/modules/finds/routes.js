import { areaQuerySchema } from '@stoopside/domain/schemas/areas';
import { coordinatesQuerySchema, idParamsSchema } from '@stoopside/domain/schemas/common';
import { createFindSchema } from '@stoopside/domain/schemas/finds';
import { createPageSchema } from '../../http/serialization.js';
import { directionsSchema } from '../places/schemas.js';
import { findSchema } from './schemas.js';
import { createFind, getFind, getFindDirections, listNearbyFinds } from './service.js';
import { confirmFind, markFindGone, restoreFind } from './stateService.js';

export function registerFindRoutes(app, context) {
  app.get('/finds', {
    config: { access: 'pending' },
    schema: {
      summary: 'List live finds by distance',
      querystring: areaQuerySchema,
      response: { 200: createPageSchema(findSchema) },
    },
    handler: ({ viewer, query }) => listNearbyFinds(context, viewer, query),
  });

  app.post('/finds', {
    schema: { summary: 'Pin a find', body: createFindSchema, response: { 201: findSchema } },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createFind(context, viewer, body);
    },
  });

  app.get('/finds/:id', {
    config: { access: 'pending' },
    schema: { summary: 'Get a find', params: idParamsSchema, response: { 200: findSchema } },
    handler: ({ viewer, params }) => getFind(context, viewer, params.id),
  });

  app.get('/finds/:id/directions', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get the straight-line distance and bearing to a find',
      params: idParamsSchema,
      querystring: coordinatesQuerySchema,
      response: { 200: directionsSchema },
    },
    handler: ({ viewer, params, query }) => getFindDirections(context, viewer, params.id, query),
  });

  app.post('/finds/:id/gone', {
    schema: {
      summary: "Mark one's own find gone, or report another member's as gone",
      params: idParamsSchema,
      response: { 200: findSchema },
    },
    handler: ({ viewer, params }) => markFindGone(context, viewer, params.id),
  });

  app.post('/finds/:id/restore', {
    schema: {
      summary: "Restore one's own gone find",
      params: idParamsSchema,
      response: { 200: findSchema },
    },
    handler: ({ viewer, params }) => restoreFind(context, viewer, params.id),
  });

  app.post('/finds/:id/confirm', {
    schema: {
      summary: 'Confirm that a find is still there',
      params: idParamsSchema,
      response: { 200: findSchema },
    },
    handler: ({ viewer, params }) => confirmFind(context, viewer, params.id),
  });
}
