import * as z from 'zod';
import { MAX_TITLE_LENGTH } from '../limits.js';
import { createTextSchema, idSchema, pageQuerySchema, titleSchema } from './common.js';
import { LISTING_KINDS } from './listings.js';

export const SEARCH_TYPES = ['listing', 'find', 'event', 'place', 'organization'];
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = MAX_TITLE_LENGTH;
export const MAX_SAVED_SEARCH_COUNT = 10;

/** `kind` narrows the results to listings of that kind. */
export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema({ max: MAX_QUERY_LENGTH }),
  type: z.enum(SEARCH_TYPES).optional(),
  kind: z.enum(LISTING_KINDS).optional(),
});

export const createSavedSearchSchema = z.object({
  id: idSchema.optional(),
  query: createTextSchema({ min: MIN_QUERY_LENGTH, max: MAX_QUERY_LENGTH }),
});

/** `kind` and `title` are those of the listing being written; matches have the opposite kind. */
export const matchQuerySchema = pageQuerySchema.extend({
  kind: z.enum(LISTING_KINDS),
  title: titleSchema,
});
