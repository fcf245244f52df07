import * as z from 'zod';
import { listingSchema } from '../listings/schemas.js';

/** `listing` is the neighbor's Give to request, and `offeredListing` the viewer's Give in return. */
export const swapSuggestionSchema = z.object({
  id: z.string(),
  listing: listingSchema,
  offeredListing: listingSchema.pick({ id: true, category: true, title: true, photoUrls: true }),
});
