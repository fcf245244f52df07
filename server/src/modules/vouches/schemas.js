import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { nearbyProfileSchema } from '../profiles/schemas.js';

export const vouchSchema = z.object({
  id: z.string(),
  voucherId: z.string(),
  newMemberId: z.string(),
  createdAt: timestampSchema,
});

/** Who is asking, and the viewer's own quota. */
export const vouchLinkSchema = z.object({
  profile: nearbyProfileSchema.extend({
    status: z.enum(['pending', 'active']),
    introduction: z.string().nullable(),
    isVouchedByViewer: z.boolean(),
    createdAt: timestampSchema,
  }),
  remainingCount: z.int(),
  nextAllowedAt: timestampSchema.nullable(),
});

/** A pending member who asked for a vouch. `id` is their profile's. */
export const introductionSchema = nearbyProfileSchema.extend({
  introduction: z.string(),
  introducedAt: timestampSchema,
  vouchToken: z.string(),
});
