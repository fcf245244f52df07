import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

/** It never names the poster, because people pin finds outside their own door. */
export const findSchema = z.object({
  id: z.string(),
  title: z.string(),
  photoUrls: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
  cornerLabel: z.string(),
  spottedAt: timestampSchema,
  expiresAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
  goneAt: timestampSchema.nullable(),
  isReportedGone: z.boolean(),
  distanceM: z.int().nullable(),
  isMine: z.boolean(),
});
