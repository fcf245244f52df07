import * as z from 'zod';
import { isLendable } from '../listingRules.js';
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
/** The stored statuses. The API also reports 'hidden', while a steward hides the listing. */
export const LISTING_STATUSES = ['available', 'in_progress', 'closed'];

const fieldSchemas = {
  kind: z.enum(LISTING_KINDS),
  category: z.enum(LISTING_CATEGORIES),
  title: titleSchema,
  description: descriptionSchema,
  photoUrls: photoUrlsSchema,
  orgId: idSchema.nullable(),
  visibility: z.enum(LISTING_VISIBILITIES),
  isLoan: z.boolean(),
};

export const createListingSchema = z
  .object({
    id: idSchema.optional(),
    ...fieldSchemas,
    description: fieldSchemas.description.default(''),
    photoUrls: fieldSchemas.photoUrls.default([]),
    orgId: fieldSchemas.orgId.default(null),
    visibility: fieldSchemas.visibility.default('community'),
    isLoan: fieldSchemas.isLoan.default(false),
  })
  .refine(({ visibility, orgId }) => visibility === 'community' || orgId !== null, {
    ...withMessage('membersOnlyNeedsOrganization'),
    path: ['visibility'],
  })
  .refine((listing) => !listing.isLoan || isLendable(listing), {
    ...withMessage('loanNeedsGood'),
    path: ['isLoan'],
  });

/** The listing that results from these changes must also satisfy createListingSchema. */
export const updateListingSchema = z.object(fieldSchemas).partial();

/** The body of a like, pass or save, and the params of the routes that undo one. */
export const listingReferenceSchema = z.object({ listingId: idSchema });

export const feedQuerySchema = pageQuerySchema.extend({
  kind: fieldSchemas.kind.optional(),
  category: fieldSchemas.category.optional(),
});

export const ownListingsQuerySchema = pageQuerySchema.extend({
  kind: fieldSchemas.kind.optional(),
  status: z.enum(LISTING_STATUSES).optional(),
});
