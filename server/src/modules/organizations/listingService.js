import { createPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { getListing } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './listingQueries.js';
import { assertSteward, lockOrganizationAsSteward } from './stewardService.js';

async function getListingAsSteward(transaction, viewer, listingId) {
  const listing = await getListing(transaction, viewer, listingId);
  // A listing without an organization has no stewards.
  assertSteward(listing.orgId !== null);
  await lockOrganizationAsSteward(transaction, viewer, listing.orgId);
  return listing;
}

export async function listOrgListings({ db }, viewer, orgId, query) {
  const rows = await queries.selectOrgListings(db, viewer, orgId, query);
  return createPage(rows, query.limit, (listing) => [listing.lastActivityAt, listing.id]);
}

export function hideListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const listing = await getListingAsSteward(transaction, viewer, listingId);
    const hiddenCount = await queries.hideListing(transaction.db, listing, context.clock.now());
    if (hiddenCount > 0 && listing.ownerId !== viewer.id) {
      // The notice names no steward, and leads to the organization because the listing is now 404.
      await createNotifications(transaction, {
        type: 'listing_hidden',
        recipientIds: [listing.ownerId],
        path: `organizations/${listing.orgId}`,
        params: { title: listing.title },
      });
    }
    return getListing(transaction, viewer, listingId);
  });
}

export function unhideListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    await getListingAsSteward(transaction, viewer, listingId);
    await queries.unhideListing(transaction.db, listingId);
    return getListing(transaction, viewer, listingId);
  });
}
