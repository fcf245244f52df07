import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import { deviceTokenSchema } from '@stoopside/domain/schemas/notifications';
import * as z from 'zod';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { notificationSchema } from './schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  registerDeviceToken,
} from './service.js';

export function registerNotificationRoutes(app, context) {
  app.get('/notifications', {
    config: { access: 'pending' },
    schema: {
      summary: 'List your notifications, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(notificationSchema) },
    },
    handler: ({ viewer, query }) => listNotifications(context, viewer, query),
  });

  app.get('/notifications/unread-count', {
    config: { access: 'pending' },
    schema: {
      summary: 'Count your unread notifications, up to 99',
      response: { 200: z.object({ count: z.int() }) },
    },
    handler: ({ viewer }) => countUnreadNotifications(context, viewer),
  });

  app.post('/notifications/read', {
    config: { access: 'pending' },
    schema: { summary: 'Mark all your notifications read', response: NO_CONTENT_RESPONSE },
    async handler({ viewer }, reply) {
      await markAllNotificationsRead(context, viewer);
      return reply.code(204).send();
    },
  });

  app.post('/notifications/:id/read', {
    config: { access: 'pending' },
    schema: {
      summary: 'Mark one notification read',
      params: idParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params }, reply) {
      await markNotificationRead(context, viewer, params.id);
      return reply.code(204).send();
    },
  });

  app.post('/device-tokens', {
    config: { access: 'pending' },
    schema: {
      summary: 'Register this device for pushes',
      body: deviceTokenSchema,
      response: { 201: deviceTokenSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return registerDeviceToken(context, viewer, body);
    },
  });
}
