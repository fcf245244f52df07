import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

export const profileBlockSchema = z.object({
  profileId: z.string(),
  profile: profileSummarySchema,
  createdAt: timestampSchema,
});
