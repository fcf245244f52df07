import { SEARCH_TYPES } from '@stoopside/domain/schemas/search';
import * as z from 'zod';
import { createPageSchema, timestampSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';

const searchResultSchema = z.object({
  type: z.enum(SEARCH_TYPES),
  id: z.string(),
  title: z.string(),
  distanceM: z.int(),
  photoUrl: z.string().nullable(),
  // A listing's or an event's kind, or a place's type.
  subtype: z.string().nullable(),
  // A find's corner or an event's venue.
  locationLabel: z.string().nullable(),
  // When a listing was last active, a find was spotted or an event starts.
  time: timestampSchema.nullable(),
  timeZone: z.string().nullable(),
  listing: listingSchema.nullable(),
});

/** `isApproximate` says that nothing matched the query, so the items match a close spelling. */
export const searchPageSchema = createPageSchema(searchResultSchema).extend({
  isApproximate: z.boolean(),
});
