import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to the listing, whose `owner` is the factory's profile and so has `api`. */
export async function createListing(server, { owner, ...fields } = {}) {
  owner ??= await createActiveProfile(server);
  const listing = await requireSuccess(
    owner.api.post('/listings', {
      kind: 'give',
      category: 'good',
      title: 'Step ladder',
      ...fields,
    }),
  );
  return { ...listing, owner };
}

export function closeListing({ id, owner }) {
  return requireSuccess(owner.api.post(`/listings/${id}/close`));
}

export async function createClosedListing(server, fields) {
  const listing = await createListing(server, fields);
  await closeListing(listing);
  return { ...listing, status: 'closed' };
}

/** Posts one listing per title, so that lists show them in the order of `titles`. */
export async function createOrderedListings(server, titles, { owner, ...fields } = {}) {
  owner ??= await createActiveProfile(server);
  const listings = [];
  for (const title of [...titles].reverse()) {
    server.clock.advance(1);
    listings.unshift(await createListing(server, { ...fields, owner, title }));
  }
  return listings;
}

export function createLike(member, listing) {
  return requireSuccess(member.api.post('/likes', { listingId: listing.id }));
}

export function createPass(member, listing) {
  return requireSuccess(member.api.post('/passes', { listingId: listing.id }));
}

export function createSave(member, listing) {
  return requireSuccess(member.api.post('/saves', { listingId: listing.id }));
}
