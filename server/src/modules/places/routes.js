import { coordinatesQuerySchema, idParamsSchema } from '@stoopside/domain/schemas/common';
import { placesQuerySchema, stockReportSchema } from '@stoopside/domain/schemas/places';
import { createPageSchema } from '../../http/serialization.js';
import { directionsSchema, placeSchema } from './schemas.js';
import { getPlace, getPlaceDirections, listNearbyPlaces, reportStockStatus } from './service.js';

export function registerPlaceRoutes(app, context) {
  app.get('/places', {
    config: { access: 'pending' },
    schema: {
      summary: 'List gardens, fridges, free libraries, free stores and shelves by distance',
      querystring: placesQuerySchema,
      response: { 200: createPageSchema(placeSchema) },
    },
    handler: ({ viewer, query }) => listNearbyPlaces(context, viewer, query),
  });

  app.get('/places/:id', {
    config: { access: 'pending' },
    schema: { summary: 'Get a place', params: idParamsSchema, response: { 200: placeSchema } },
    handler: ({ viewer, params }) => getPlace(context, viewer, params.id),
  });

  app.get('/places/:id/directions', {
    config: { access: 'pending' },
    schema: {
      summary: 'Get the straight-line distance and bearing to a place',
      params: idParamsSchema,
      querystring: coordinatesQuerySchema,
      response: { 200: directionsSchema },
    },
    handler: ({ viewer, params, query }) => getPlaceDirections(context, viewer, params.id, query),
  });

  app.post('/places/:id/status', {
    schema: {
      summary: 'Report a fridge or shelf as stocked, low or empty',
      params: idParamsSchema,
      body: stockReportSchema,
      response: { 200: placeSchema },
    },
    handler: ({ viewer, params, body }) =>
      reportStockStatus(context, viewer, params.id, body.status),
  });
}
