import * as z from 'zod';

/** Sent only to the reviewer. */
export const reviewSchema = z.object({
  requestId: z.string(),
  reviewerId: z.string(),
  wouldAgain: z.boolean(),
  thankYou: z.string().nullable(),
});
