import * as z from 'zod';
import {
  coordinatePairCheck,
  coordinatesQuerySchema,
  createQueryNumberSchema,
  pageQuerySchema,
} from './common.js';

export const MAX_AREA_RADIUS_M = 16_000;

/** The center defaults to the member's home, and `radiusM` to their browse radius. */
export const areaQuerySchema = pageQuerySchema
  .extend({
    ...coordinatesQuerySchema.partial().shape,
    radiusM: createQueryNumberSchema(z.int().min(1).max(MAX_AREA_RADIUS_M)).optional(),
  })
  .check(coordinatePairCheck);

export const areaSchema = coordinatesQuerySchema.extend({
  radiusM: z.int().min(1).max(MAX_AREA_RADIUS_M),
});
