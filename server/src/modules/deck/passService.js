import { getListing } from '../listings/service.js';
import * as queries from './queries.js';

export async function passListing(context, viewer, listingId) {
  const listing = await getListing(context, viewer, listingId);
  await queries.insertPass(context.db, {
    profileId: viewer.id,
    listingId: listing.id,
    now: context.clock.now(),
  });
  return { listingId };
}

export async function undoPass({ db }, viewer, listingId) {
  await queries.deletePass(db, viewer.id, listingId);
}

export async function clearPasses({ db }, viewer) {
  await queries.deleteProfilePasses(db, viewer.id);
}
