import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

export const createdSaveSchema = z.object({ listingId: z.string() });

export const listingSaveSchema = z.object({
  profile: profileSummarySchema,
  createdAt: timestampSchema,
});
