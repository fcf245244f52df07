import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

export const notificationSchema = z.object({
  id: z.string(),
  type: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  actor: profileSummarySchema.nullable(),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
