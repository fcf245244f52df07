import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { withMessage } from '../validationMessages.js';
import { createTextSchema, idSchema, photoUrlSchema } from './common.js';

export const openChatSchema = z.object({ profileId: idSchema });

/** Without `messageId`, the chat is read up to its newest message. */
export const readChatSchema = z.object({ messageId: idSchema.optional() });

export const messageBodySchema = createTextSchema({ max: MAX_MESSAGE_LENGTH });

export const createMessageSchema = z
  .object({
    id: idSchema.optional(),
    body: messageBodySchema.default(''),
    photoUrl: photoUrlSchema.nullable().default(null),
    listingId: idSchema.nullable().default(null),
  })
  .refine(({ body, photoUrl }) => body !== '' || photoUrl !== null, {
    ...withMessage('required'),
    path: ['body'],
  });

export const sendMessageEventSchema = createMessageSchema.safeExtend({ chatId: idSchema });
