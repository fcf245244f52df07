import * as z from 'zod';
import {
  coordinatePairCheck,
  createTextSchema,
  descriptionSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  photoUrlSchema,
  titleSchema,
} from './common.js';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './search.js';
import { dateSchema, timeZoneSchema } from './time.js';

export const ORG_ROLES = ['member', 'steward'];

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

export const memberSearchQuerySchema = z.object({
  q: createTextSchema({ min: MIN_QUERY_LENGTH, max: MAX_QUERY_LENGTH }),
});

export const timeZoneSearchQuerySchema = z.object({
  q: createTextSchema({ min: 1, max: MAX_QUERY_LENGTH }),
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
