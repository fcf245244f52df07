import { pageQuerySchema } from '@stoopside/domain/schemas/common';
import {
  deviceTokenSchema,
  readNotificationsSchema,
} from '@stoopside/domain/schemas/notifications';
import * as z from 'zod';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { notificationSchema } from './schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationsReadByPath,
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
    schema: {
      summary: 'Mark your notifications read: those that open `path`, or all of them',
      body: readNotificationsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, body }, reply) {
      await (body.path
        ? markNotificationsReadByPath(context, viewer.id, body.path)
        : markAllNotificationsRead(context, viewer.id));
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
