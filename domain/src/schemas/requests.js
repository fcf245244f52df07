import * as z from 'zod';
import { createTextSchema, idSchema, noteSchema, pageQuerySchema } from './common.js';

export const MAX_PICKUP_TIME_COUNT = 3;
export const MAX_PICKUP_SPOT_LENGTH = 160;

const versionSchema = z.int32().min(0);
const instantSchema = z.iso.datetime({ offset: true });

export const createRequestSchema = z.object({
  id: idSchema.optional(),
  listingId: idSchema,
  note: noteSchema.default(''),
  terms: noteSchema.default(''),
  offeredListingId: idSchema.nullable().default(null),
  returnDueAt: instantSchema.nullable().default(null),
});

export const updateTermsSchema = z.object({
  terms: noteSchema,
  returnDueAt: instantSchema.nullish(),
});

export const acceptRequestSchema = z.object({ termsVersion: versionSchema });

export const listingRequestsQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'ended']).optional(),
});

export const createReviewSchema = z.object({
  requestId: idSchema,
  wouldAgain: z.boolean(),
  thankYou: noteSchema.nullish(),
});

export const proposePickupSchema = z.object({
  times: z.array(instantSchema).min(1).max(MAX_PICKUP_TIME_COUNT),
  spot: createTextSchema({ min: 1, max: MAX_PICKUP_SPOT_LENGTH }),
});

export const confirmPickupSchema = z.object({ version: versionSchema, time: instantSchema });
