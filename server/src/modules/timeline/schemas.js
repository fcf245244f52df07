import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

/** `title` is null for a trade's return that only the terms describe. */
const timelineItemSchema = z.object({ title: z.string().nullable(), isLoan: z.boolean() });

/** One completed request. A gift has either `given` or `received`; a trade has both. */
export const timelineEntrySchema = z.object({
  id: z.string(),
  given: timelineItemSchema.nullable(),
  received: timelineItemSchema.nullable(),
  terms: z.string(),
  otherProfile: profileSummarySchema.nullable(),
  thankYou: z.string().nullable(),
  completedAt: timestampSchema,
});
