import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { createListingPage, getListing } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import { redactProfile } from '../profiles/redactProfile.js';
import * as queries from './listingQueries.js';

function redactBlockedOwner(listing) {
  if (listing.isOwnerVisible) {
    return listing;
  }
  return { ...listing, owner: redactProfile(listing.owner), distanceM: null };
}

/** Throws 404 if the viewer may not see the listing, and 403 if they are not its steward. */
async function getListingAsSteward(context, viewer, listingId) {
  const listing = await queries.selectManagedListing(context.db, viewer, listingId);
  if (!listing) {
    await getListing(context, viewer, listingId);
    throw new ApiError(403, 'not_org_steward');
  }
  return redactBlockedOwner(listing);
}

export async function listOrgListings({ db }, viewer, orgId, query) {
  const rows = await queries.selectOrgListings(db, viewer, orgId, query);
  return createListingPage(rows.map(redactBlockedOwner), query.limit);
}

export function hideListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const listing = await getListingAsSteward(transaction, viewer, listingId);
    const hiddenCount = await queries.hideListing(transaction.db, listing, context.clock.now());
    if (hiddenCount > 0 && listing.ownerId !== viewer.id) {
      // It has no actor, and its path is the organization's because the listing now returns 404.
      await createNotifications(transaction, {
        type: 'listing_hidden',
        recipientIds: [listing.ownerId],
        path: `organizations/${listing.orgId}`,
        params: { title: listing.title },
      });
    }
    return getListingAsSteward(transaction, viewer, listingId);
  });
}

export function unhideListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    await getListingAsSteward(transaction, viewer, listingId);
    await queries.unhideListing(transaction.db, listingId);
    return getListingAsSteward(transaction, viewer, listingId);
  });
}
