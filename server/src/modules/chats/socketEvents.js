import { sendMessageEventSchema } from '@stoopside/domain/schemas/chats';
import { sendMessage } from './messageService.js';

export const chatSocketEvents = [
  {
    name: 'message:send',
    schema: sendMessageEventSchema,
    handle: async (context, viewer, input) => ({
      message: await sendMessage(context, viewer, input),
    }),
  },
];
