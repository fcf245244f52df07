import * as z from 'zod';
import { MAX_LOCATION_LABEL_LENGTH } from '../limits.js';
import {
  coordinatePairCheck,
  createTextSchema,
  descriptionSchema,
  idSchema,
  latSchema,
  lngSchema,
  photoUrlSchema,
  titleSchema,
} from './common.js';
import { dateTimeSchema, timeZoneSchema } from './time.js';

export const EVENT_KINDS = ['event', 'workshop', 'skill_share'];

export const eventFieldsSchema = z.object({
  kind: z.enum(EVENT_KINDS),
  title: titleSchema,
  description: descriptionSchema,
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema,
  placeText: createTextSchema({ min: 1, max: MAX_LOCATION_LABEL_LENGTH }),
  flyerUrl: photoUrlSchema.nullable().optional(),
  timeZone: timeZoneSchema.optional(),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
});

/** `timeZone`, `lat` and `lng` default to the organization's. */
export const createEventSchema = eventFieldsSchema
  .extend({
    id: idSchema.optional(),
    orgId: idSchema,
    kind: z.enum(EVENT_KINDS).default('event'),
    description: descriptionSchema.default(''),
  })
  .check(coordinatePairCheck);

export const updateEventSchema = eventFieldsSchema.partial().check(coordinatePairCheck);
