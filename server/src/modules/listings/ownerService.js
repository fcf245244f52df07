import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { createListingSchema } from '@stoopside/domain/schemas/listings';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { parseInput } from '../../http/validation.js';
import { enqueueListingMatching } from '../matches/enqueueMatching.js';
import { assertOwnUploads } from '../media/service.js';
import { assertOrgMember, lockMembership } from '../organizations/access.js';
import * as queries from './ownerQueries.js';
import { getListing } from './service.js';

const BUMP_INTERVAL_MS = DAY_MS;
// These decide who gives, whether terms are needed and whether the item comes back.
const EXCHANGE_DEFINING_FIELDS = ['kind', 'category', 'isLoan'];

export async function getOwnListing(context, viewer, listingId) {
  const listing = await getListing(context, viewer, listingId);
  if (listing.ownerId !== viewer.id) {
    throw new ApiError(403, 'forbidden');
  }
  return listing;
}

async function lockOwnListing(transaction, viewer, listingId) {
  await queries.lockListing(transaction.db, listingId, viewer.id);
  return getOwnListing(transaction, viewer, listingId);
}

// Otherwise an edit or a relist would be a bump without a limit.
function getActivityTimeAfterChange({ lastActivityAt }, now) {
  return now - lastActivityAt > BUMP_INTERVAL_MS ? now : lastActivityAt;
}

async function assertEditAllowed(transaction, viewer, listing, editedListing) {
  if (listing.status === 'hidden') {
    throw new ApiError(409, 'edit_hidden_listing');
  }
  if (editedListing.orgId) {
    await assertOrgMember(transaction, viewer, editedListing.orgId);
  }
  const changesExchange = EXCHANGE_DEFINING_FIELDS.some(
    (field) => editedListing[field] !== listing[field],
  );
  if (changesExchange && (await queries.selectOpenRequest(transaction.db, listing.id))) {
    throw new ApiError(409, 'edit_requested_listing');
  }
}

export function updateListing(context, viewer, listingId, changes) {
  return runInTransaction(context, async (transaction) => {
    if (changes.orgId) {
      await lockMembership(transaction, viewer.id, changes.orgId);
    }
    const listing = await lockOwnListing(transaction, viewer, listingId);
    const editedListing = parseInput(createListingSchema, { ...listing, ...changes });
    await assertEditAllowed(transaction, viewer, listing, editedListing);
    await assertOwnUploads(transaction, viewer, changes.photoUrls ?? []);

    const lastActivityAt = getActivityTimeAfterChange(listing, context.clock.now());
    await queries.updateListingFields(transaction.db, editedListing, lastActivityAt);
    return getListing(transaction, viewer, listingId);
  });
}

export function bumpListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const listing = await lockOwnListing(transaction, viewer, listingId);
    if (listing.status !== 'available') {
      throw new ApiError(409, 'bump_unavailable_listing');
    }
    const now = context.clock.now();
    const { lastBumpedAt } = await queries.selectLastBump(transaction.db, listingId);
    if (lastBumpedAt && now - lastBumpedAt < BUMP_INTERVAL_MS) {
      const nextAllowedAt = addDuration(lastBumpedAt, BUMP_INTERVAL_MS);
      throw new ApiError(409, 'bump_too_soon', { nextAllowedAt });
    }

    await queries.updateToBumped(transaction.db, listingId, now);
    return { ...listing, lastActivityAt: now };
  });
}

/** Has no effect on a listing that is already available, so a repeated call succeeds. */
export function relistListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const listing = await lockOwnListing(transaction, viewer, listingId);
    if (listing.status === 'available') {
      return listing;
    }
    if (listing.status !== 'closed') {
      throw new ApiError(409, 'relist_open_listing');
    }
    if (listing.orgId) {
      await assertOrgMember(transaction, viewer, listing.orgId);
    }

    const lastActivityAt = getActivityTimeAfterChange(listing, context.clock.now());
    await queries.updateToAvailable(transaction.db, listingId, lastActivityAt);
    await enqueueListingMatching(transaction, listingId);
    return { ...listing, status: 'available', lastActivityAt };
  });
}
