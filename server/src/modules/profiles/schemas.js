import * as z from 'zod';
import { timestampSchema } from '../../http/serialization.js';

/** What any member may see of another. The names are null once the account is deleted. */
export const profileSummarySchema = z.object({
  id: z.string(),
  username: z.string().nullable(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
});

/** `distanceM` is null while either member has no home corner. */
export const nearbyProfileSchema = profileSummarySchema.extend({
  interests: z.array(z.string()),
  distanceM: z.int().nullable(),
});

export const profileSchema = nearbyProfileSchema.extend({
  status: z.enum(['pending', 'active']),
  sharedInterests: z.array(z.string()),
  voucher: profileSummarySchema.nullable(),
  givenCount: z.int(),
  receivedCount: z.int(),
  neighborCount: z.int(),
  wouldAgainCount: z.int(),
  createdAt: timestampSchema,
});

export const ownProfileSchema = profileSummarySchema.extend({
  email: z.string(),
  status: z.enum(['pending', 'active']),
  isModerator: z.boolean(),
  isSuspended: z.boolean(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string(),
  interests: z.array(z.string()),
  acceptsRules: z.boolean(),
  vouchedBy: z.string().nullable(),
  voucher: profileSummarySchema.nullable(),
  vouchToken: z.string().nullable(),
  introduction: z.string().nullable(),
  stoopAlerts: z.boolean(),
  alertRadiusM: z.int(),
  browseRadiusM: z.int(),
  isDiscoverable: z.boolean(),
  emailFallback: z.boolean(),
  mutedCategories: z.array(z.string()),
  locale: z.string(),
  createdAt: timestampSchema,
});
