import { createPage } from '../../db/pagination.js';
import { requireFound } from '../../errors.js';
import { selectListingRequests, selectRequestDetail } from './detailQueries.js';
import { requireVisibleListing } from './guards.js';

export async function getExchangeRequest({ db }, viewer, requestId) {
  return requireFound(await selectRequestDetail(db, viewer, requestId));
}

/** The owner receives every request on the listing, and another member only their own. */
export async function listListingRequests(context, viewer, listingId, query) {
  await requireVisibleListing(context, listingId, viewer.id);
  const rows = await selectListingRequests(context.db, viewer, listingId, query);
  return createPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}
