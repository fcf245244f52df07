import { EVENT_KINDS } from '@stoopside/domain/schemas/events';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

/**
 * `startsAtLocal` and `endsAtLocal` are wall-clock text in `timeZone`, which the app shows as is.
 * `hostId` is the steward who created the event, unless the viewer may not see their profile.
 * `hostName` is the organization's name, or the host that an import gave.
 */
export const eventSchema = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  title: z.string(),
  description: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
  startsAtLocal: z.string(),
  endsAtLocal: z.string(),
  placeText: z.string(),
  lat: z.number(),
  lng: z.number(),
  distanceM: z.int().nullable(),
  flyerUrl: z.string().nullable(),
  orgId: z.string().nullable(),
  orgLogoUrl: z.string().nullable(),
  hostId: z.string().nullable(),
  hostName: z.string().nullable(),
  isPast: z.boolean(),
  isCancelled: z.boolean(),
  goingCount: z.int(),
  isGoing: z.boolean(),
  canManage: z.boolean(),
});
