import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { createEventSchema, updateEventSchema } from '@stoopside/domain/schemas/events';
import { orgPageQuerySchema } from '@stoopside/domain/schemas/organizations';
import { createPageSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';
import { addAttendee, listAttendees, removeAttendee } from './attendeeService.js';
import { eventSchema } from './schemas.js';
import { getEvent, listEvents } from './service.js';
import { cancelEvent, createEvent, updateEvent } from './stewardService.js';

export function registerEventRoutes(app, context) {
  app.get('/events', {
    config: { access: 'pending' },
    schema: {
      summary: "List nearby events, or one organization's: upcoming first, then past",
      querystring: orgPageQuerySchema,
      response: { 200: createPageSchema(eventSchema) },
    },
    handler: ({ viewer, query }) => listEvents(context, viewer, query),
  });

  app.post('/events', {
    schema: {
      summary: 'Create an event, as a steward',
      body: createEventSchema,
      response: { 201: eventSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return createEvent(context, viewer, body);
    },
  });

  app.get('/events/:id', {
    config: { access: 'pending' },
    schema: { summary: 'Get an event', params: idParamsSchema, response: { 200: eventSchema } },
    handler: ({ viewer, params }) => getEvent(context, viewer, params.id),
  });

  app.patch('/events/:id', {
    schema: {
      summary: 'Edit an event and notify its attendees, as a steward',
      params: idParamsSchema,
      body: updateEventSchema,
      response: { 200: eventSchema },
    },
    handler: ({ viewer, params, body }) => updateEvent(context, viewer, params.id, body),
  });

  app.post('/events/:id/cancel', {
    schema: {
      summary: 'Cancel an event and notify its attendees, as a steward',
      params: idParamsSchema,
      response: { 200: eventSchema },
    },
    handler: ({ viewer, params }) => cancelEvent(context, viewer, params.id),
  });

  app.get('/events/:id/attendees', {
    schema: {
      summary: 'List who is going, as a steward',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(profileSummarySchema) },
    },
    handler: ({ viewer, params, query }) => listAttendees(context, viewer, params.id, query),
  });

  app.post('/events/:id/attendees', {
    schema: {
      summary: 'Mark oneself as going',
      params: idParamsSchema,
      response: { 201: eventSchema },
    },
    handler({ viewer, params }, reply) {
      reply.code(201);
      return addAttendee(context, viewer, params.id);
    },
  });

  app.delete('/events/:id/attendees', {
    schema: {
      summary: 'Withdraw from an event',
      params: idParamsSchema,
      response: { 200: eventSchema },
    },
    handler: ({ viewer, params }) => removeAttendee(context, viewer, params.id),
  });
}
