import * as z from 'zod';
import { nearbyProfileSchema } from '../profiles/schemas.js';

export const similarProfileSchema = nearbyProfileSchema.extend({
  sharedInterests: z.array(z.string()),
});
