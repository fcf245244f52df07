import { createPage } from '../../db/pagination.js';
import { ApiError } from '../../errors.js';
import { getOwnListing } from '../listings/ownerService.js';
import { getListing } from '../listings/service.js';
import * as queries from './queries.js';

export async function saveListing(context, viewer, listingId) {
  const listing = await getListing(context, viewer, listingId);
  if (listing.ownerId === viewer.id) {
    throw new ApiError(409, 'save_own_listing');
  }
  await queries.insertSave(context.db, {
    profileId: viewer.id,
    listingId,
    now: context.clock.now(),
  });
  return { listingId };
}

export async function unsaveListing({ db }, viewer, listingId) {
  await queries.deleteSave(db, viewer.id, listingId);
}

export async function listSavedListings({ db }, viewer, query) {
  const rows = await queries.selectSavedListings(db, viewer, query);
  return createPage(rows, query.limit, (listing) => [listing.savedAt, listing.id]);
}

export async function listListingSaves(context, viewer, listingId, query) {
  await getOwnListing(context, viewer, listingId);
  const rows = await queries.selectListingSaves(context.db, viewer, listingId, query);
  return createPage(rows, query.limit, (save) => [save.createdAt, save.profile.id]);
}
