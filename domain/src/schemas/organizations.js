import * as z from 'zod';
import { MAX_TITLE_LENGTH } from '../limits.js';
import { withMessage } from '../validationMessages.js';
import {
  createTextSchema,
  descriptionSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  photoUrlSchema,
  titleSchema,
} from './common.js';
import { dateSchema, timeZoneSchema } from './time.js';

export const ORG_ROLES = ['member', 'steward'];

/** Refuses an object that has only one of `lat` and `lng`. */
export const coordinatePairCheck = z.refine(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { ...withMessage('coordinates'), path: ['lat'] },
);

export const organizationFieldsSchema = z.object({
  name: titleSchema,
  description: descriptionSchema,
  logoUrl: photoUrlSchema.nullable().optional(),
  timeZone: timeZoneSchema,
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
});

export const createOrganizationSchema = organizationFieldsSchema
  .extend({ id: idSchema.optional(), description: descriptionSchema.default('') })
  .check(coordinatePairCheck);

export const updateOrganizationSchema = organizationFieldsSchema
  .partial()
  .check(coordinatePairCheck);

export const orgMemberParamsSchema = z.object({ id: idSchema, profileId: idSchema });
export const addOrgMemberSchema = z.object({ profileId: idSchema });
export const updateOrgMemberSchema = z.object({ role: z.enum(ORG_ROLES) });

export const nameSearchQuerySchema = z.object({
  q: createTextSchema({ min: 1, max: MAX_TITLE_LENGTH }),
});

/** A page of one organization's resources, or without `orgId` of those nearby. */
export const orgPageQuerySchema = pageQuerySchema.extend({ orgId: idSchema.optional() });

export const createOrgAskSchema = z.object({
  id: idSchema.optional(),
  orgId: idSchema,
  title: titleSchema,
  weekOf: dateSchema.optional(),
  repeats: z.boolean().default(false),
});
