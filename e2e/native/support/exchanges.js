import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { openThread } from './chatActions';

/** Resolves to `{ owner, requester, listing }` for the request factories: Marcus asks Rosa. */
export async function createParties(server, listingFields) {
  const owner = await createActiveProfile(server, { displayName: 'Rosa M.' });
  const requester = await createActiveProfile(server, { displayName: 'Marcus T.' });
  return { owner, requester, listing: await createListing(server, { ...listingFields, owner }) };
}

export function openRequestThread(phone, exchangeRequest, member) {
  return openThread(phone, { id: exchangeRequest.chatId }, member);
}

export async function fetchListingStatus({ id, owner }) {
  return (await owner.api.get(`/listings/${id}`)).body.status;
}
