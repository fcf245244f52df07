import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

/** `goingPreview` holds the latest three who are in. It is empty unless the viewer is a steward. */
export const orgAskSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  orgLogoUrl: z.string().nullable(),
  title: z.string(),
  weekOf: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  repeats: z.boolean(),
  isPast: z.boolean(),
  goingCount: z.int(),
  goingPreview: z.array(profileSummarySchema),
  isGoing: z.boolean(),
  canManage: z.boolean(),
  createdAt: timestampSchema,
});
