import * as z from 'zod';
import { withMessage } from '../validationMessages.js';
import {
  descriptionSchema,
  idSchema,
  pageQuerySchema,
  photoUrlsSchema,
  titleSchema,
} from './common.js';

export const LISTING_KINDS = ['give', 'ask'];
export const LISTING_CATEGORIES = ['skill', 'service', 'good', 'gift'];
export const LISTING_VISIBILITIES = ['community', 'members_only'];

export const createListingSchema = z
  .object({
    id: idSchema.optional(),
    kind: z.enum(LISTING_KINDS),
    category: z.enum(LISTING_CATEGORIES),
    title: titleSchema,
    description: descriptionSchema.default(''),
    photoUrls: photoUrlsSchema.default([]),
    orgId: idSchema.nullable().default(null),
    visibility: z.enum(LISTING_VISIBILITIES).default('community'),
    isLoan: z.boolean().default(false),
  })
  .refine(({ visibility, orgId }) => visibility === 'community' || orgId !== null, {
    ...withMessage('membersOnlyNeedsOrganization'),
    path: ['visibility'],
  })
  .refine(({ isLoan, kind, category }) => !isLoan || (kind === 'give' && category === 'good'), {
    ...withMessage('loanNeedsGood'),
    path: ['isLoan'],
  });

export const feedQuerySchema = pageQuerySchema.extend({
  kind: z.enum(LISTING_KINDS).optional(),
  category: z.enum(LISTING_CATEGORIES).optional(),
});
