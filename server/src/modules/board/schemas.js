import * as z from 'zod';
import { createPageSchema } from '../../http/serialization.js';
import { eventSchema } from '../events/schemas.js';
import { findSchema } from '../finds/schemas.js';
import { listingSchema } from '../listings/schemas.js';
import { similarProfileSchema } from '../neighbors/schemas.js';
import { orgAskSchema } from '../orgAsks/schemas.js';
import { organizationSchema } from '../organizations/schemas.js';
import { introductionSchema } from '../vouches/schemas.js';

/** `items` are listings. The other arrays are present only on the first page. */
export const boardSchema = createPageSchema(listingSchema).extend({
  finds: z.array(findSchema).optional(),
  orgAsks: z.array(orgAskSchema).optional(),
  events: z.array(eventSchema).optional(),
  neighbors: z.array(similarProfileSchema).optional(),
  introductions: z.array(introductionSchema).optional(),
  organizations: z.array(organizationSchema).optional(),
});
