import { ORG_ROLES } from '@stoopside/domain/schemas/organizations';
import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';
import { profileSummarySchema } from '../profiles/schemas.js';

/** `role` is the viewer's, or null for a non-member. */
export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  logoUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  distanceM: z.int().nullable(),
  memberCount: z.int(),
  role: z.enum(ORG_ROLES).nullable(),
  createdAt: timestampSchema,
});

export const organizationDetailSchema = organizationSchema.extend({
  stewardCount: z.int(),
  currentWeekOf: z.string(),
});

/** The names are null for a member whose profile the viewer may not see. */
export const orgMemberSchema = profileSummarySchema.extend({ role: z.enum(ORG_ROLES) });

export const timeZoneOptionSchema = z.object({ id: z.string() });
