import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';
import { profileSummarySchema } from '../profiles/schemas.js';

export const messageSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  senderId: z.string(),
  kind: z.string(),
  body: z.string(),
  photoUrl: z.string().nullable(),
  isRemoved: z.boolean(),
  requestId: z.string().nullable(),
  listingId: z.string().nullable(),
  createdAt: timestampSchema,
});

const attachedListingSchema = listingSchema
  .pick({
    id: true,
    ownerId: true,
    kind: true,
    category: true,
    title: true,
    photoUrls: true,
    status: true,
  })
  .nullable();

/** A listing is null if the message has none, or if the viewer may not see it. */
export const threadMessageSchema = messageSchema.extend({
  listing: attachedListingSchema,
  otherListing: attachedListingSchema,
});

export const chatSchema = z.object({
  id: z.string(),
  memberA: z.string(),
  memberB: z.string(),
  otherProfile: profileSummarySchema,
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
  closesAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  isUnread: z.boolean(),
  isReadOnly: z.boolean(),
  requestState: z.enum(['received', 'accepted', 'sent']).nullable(),
});

export const chatDetailSchema = chatSchema.extend({
  distanceM: z.int().nullable(),
  isOtherProfileDeleted: z.boolean(),
  otherLastReadAt: timestampSchema.nullable(),
});
