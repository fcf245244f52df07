import * as z from 'zod';
import { PLACE_TYPES, STOCK_STATUSES } from '../places.js';
import { areaQuerySchema } from './areas.js';

const splitAtCommas = (value) => (typeof value === 'string' ? value.split(',') : value);

export const placesQuerySchema = areaQuerySchema.safeExtend({
  types: z.preprocess(splitAtCommas, z.array(z.enum(PLACE_TYPES))).default(PLACE_TYPES),
});

export const stockReportSchema = z.object({ status: z.enum(STOCK_STATUSES) });
