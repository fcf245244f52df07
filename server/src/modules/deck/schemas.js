import * as z from 'zod';
import { listingSchema } from '../listings/schemas.js';

export const deckCardSchema = listingSchema.extend({ sharedInterests: z.array(z.string()) });

export const likeSchema = z.object({
  listingId: z.string(),
  // The chat that this like posted the mutual-like message to.
  mutualLikeChatId: z.string().nullable(),
});

export const passSchema = z.object({ listingId: z.string() });
