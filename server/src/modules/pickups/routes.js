import { idParamsSchema } from '@stoopside/domain/schemas/common';
import { confirmPickupSchema, proposePickupSchema } from '@stoopside/domain/schemas/requests';
import { exchangeRequestSchema } from '../requests/schemas.js';
import { confirmPickup, proposePickup } from './service.js';

export function registerPickupRoutes(app, context) {
  app.put('/requests/:id/pickup', {
    schema: {
      summary: 'Propose up to three pickup times and a spot for an accepted exchange',
      params: idParamsSchema,
      body: proposePickupSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params, body }) => proposePickup(context, viewer, params.id, body),
  });

  app.post('/requests/:id/pickup/confirm', {
    schema: {
      summary: 'Pick one of the times that the other party proposed',
      params: idParamsSchema,
      body: confirmPickupSchema,
      response: { 200: exchangeRequestSchema },
    },
    handler: ({ viewer, params, body }) => confirmPickup(context, viewer, params.id, body),
  });
}
