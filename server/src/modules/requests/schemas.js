import { REQUEST_STATUSES } from '@stoopside/domain/exchangeRequests';
import { LISTING_KINDS } from '@stoopside/domain/schemas/listings';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';
import { profileSummarySchema } from '../profiles/schemas.js';

/** The listing as it is now, or null if the viewer may not see it anymore. */
const currentListingSchema = listingSchema
  .pick({
    id: true,
    kind: true,
    category: true,
    title: true,
    photoUrls: true,
    isLoan: true,
    status: true,
  })
  .nullable();

const pickupSchema = z.object({
  version: z.int(),
  proposerId: z.string(),
  times: z.array(timestampSchema),
  spot: z.string(),
  confirmedTime: timestampSchema.nullable(),
});

export const exchangeRequestSchema = z.object({
  id: z.string(),
  chatId: z.string(),
  status: z.enum(REQUEST_STATUSES),
  requesterId: z.string(),
  requester: profileSummarySchema,
  ownerId: z.string(),
  owner: profileSummarySchema,
  listingId: z.string().nullable(),
  listingKind: z.enum(LISTING_KINDS),
  listingTitle: z.string(),
  listing: currentListingSchema,
  offeredListingId: z.string().nullable(),
  offeredListingTitle: z.string().nullable(),
  offeredListing: currentListingSchema,
  isGift: z.boolean(),
  note: z.string(),
  terms: z.string(),
  termsVersion: z.int(),
  returnDueAt: timestampSchema.nullable(),
  pickup: pickupSchema.nullable(),
  hasReviewed: z.boolean(),
  thankYou: z.string().nullable(),
  // For the owner of a called-off exchange: the oldest request that is still pending.
  nextRequest: z
    .object({ id: z.string(), chatId: z.string(), requester: profileSummarySchema })
    .nullable(),
  acceptedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
