import {
  createMessageSchema,
  openChatSchema,
  readChatSchema,
} from '@stoopside/domain/schemas/chats';
import { idParamsSchema, pageQuerySchema } from '@stoopside/domain/schemas/common';
import * as z from 'zod';
import { createPageSchema, NO_CONTENT_RESPONSE } from '../../http/serialization.js';
import { listMessages, sendMessage } from './messageService.js';
import { chatDetailSchema, chatSchema, messageSchema, threadMessageSchema } from './schemas.js';
import { countUnreadChats, getChat, listChats, markChatRead, openChat } from './service.js';

export function registerChatRoutes(app, context) {
  app.get('/chats', {
    config: { access: 'pending' },
    schema: {
      summary: 'List your chats by latest message',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(chatSchema) },
    },
    handler: ({ viewer, query }) => listChats(context, viewer, query),
  });

  app.get('/chats/unread-count', {
    schema: {
      summary: 'Count your unread chats',
      response: { 200: z.object({ count: z.int() }) },
    },
    handler: ({ viewer }) => countUnreadChats(context, viewer),
  });

  app.post('/chats', {
    schema: {
      summary: 'Open your chat with a member, creating it if needed',
      body: openChatSchema,
      response: { 201: chatDetailSchema },
    },
    handler({ viewer, body }, reply) {
      reply.code(201);
      return openChat(context, viewer, body.profileId);
    },
  });

  app.get('/chats/:id', {
    schema: { summary: 'Get a chat', params: idParamsSchema, response: { 200: chatDetailSchema } },
    handler: ({ viewer, params }) => getChat(context, viewer, params.id),
  });

  app.get('/chats/:id/messages', {
    schema: {
      summary: "List a chat's messages, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(threadMessageSchema) },
    },
    handler: ({ viewer, params, query }) => listMessages(context, viewer, params.id, query),
  });

  app.post('/chats/:id/messages', {
    schema: {
      summary: 'Send a message without a socket',
      params: idParamsSchema,
      body: createMessageSchema,
      response: { 201: messageSchema },
    },
    handler({ viewer, params, body }, reply) {
      reply.code(201);
      return sendMessage(context, viewer, { ...body, chatId: params.id });
    },
  });

  app.post('/chats/:id/read', {
    schema: {
      summary: 'Mark a chat and its notifications read',
      params: idParamsSchema,
      body: readChatSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({ viewer, params, body }, reply) {
      await markChatRead(context, viewer, params.id, body);
      return reply.code(204).send();
    },
  });
}
