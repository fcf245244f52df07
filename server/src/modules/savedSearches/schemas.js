import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

export const savedSearchSchema = z.object({
  id: z.string(),
  query: z.string(),
  createdAt: timestampSchema,
});
