import { PLACE_TYPES, STOCK_STATUSES } from '@stoopside/domain/places';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

export const placeSchema = z.object({
  id: z.string(),
  type: z.enum(PLACE_TYPES),
  name: z.string(),
  notes: z.string(),
  lat: z.number(),
  lng: z.number(),
  distanceM: z.int().nullable(),
  stockStatus: z.enum(STOCK_STATUSES).nullable(),
  stockReportedAt: timestampSchema.nullable(),
});

export const directionsSchema = z.object({ distanceM: z.int(), bearingDegrees: z.int() });
