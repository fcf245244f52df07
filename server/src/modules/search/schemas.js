import { PLACE_TYPES } from '@stoopside/domain/places';
import { EVENT_KINDS } from '@stoopside/domain/schemas/events';
import { SEARCH_TYPES } from '@stoopside/domain/schemas/search';
import * as z from 'zod';
import { createPageSchema, timestampSchema } from '../../http/serialization.js';
import { listingSchema } from '../listings/schemas.js';

/** A result of the type 'listing' has every field of a listing. The optional fields serve the others. */
const searchResultSchema = listingSchema.partial().extend({
  type: z.enum(SEARCH_TYPES),
  id: z.string(),
  title: z.string(),
  distanceM: z.int(),
  photoUrl: z.string().nullable().optional(),
  locationLabel: z.string().optional(),
  expiresAt: timestampSchema.optional(),
  eventKind: z.enum(EVENT_KINDS).optional(),
  startsAt: timestampSchema.optional(),
  startsAtLocal: z.string().optional(),
  timeZone: z.string().optional(),
  placeType: z.enum(PLACE_TYPES).optional(),
});

/** `isApproximate` says that nothing matched the query, so the items match a close spelling. */
export const searchPageSchema = createPageSchema(searchResultSchema).extend({
  isApproximate: z.boolean(),
});
