import {
  LISTING_CATEGORIES,
  LISTING_KINDS,
  LISTING_STATUSES,
  LISTING_VISIBILITIES,
} from '@stoopside/domain/schemas/listings';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

/** All that a visitor may see. */
export const publicListingSchema = z.object({
  id: z.string(),
  kind: z.enum(LISTING_KINDS),
  category: z.enum(LISTING_CATEGORIES),
  title: z.string(),
  photoUrls: z.array(z.string()),
  lastActivityAt: timestampSchema,
  createdAt: timestampSchema,
});

export const listingSchema = publicListingSchema.extend({
  description: z.string(),
  visibility: z.enum(LISTING_VISIBILITIES),
  isLoan: z.boolean(),
  status: z.enum([...LISTING_STATUSES, 'hidden']),
  ownerId: z.string(),
  owner: profileSummarySchema,
  orgId: z.string().nullable(),
  orgName: z.string().nullable(),
  distanceM: z.int().nullable(),
  isSaved: z.boolean(),
});

export const listingDetailSchema = listingSchema.extend({
  isLiked: z.boolean(),
  // Null for everyone but the owner.
  lastCheckinAt: timestampSchema.nullable(),
  saveCount: z.int().nullable(),
});
