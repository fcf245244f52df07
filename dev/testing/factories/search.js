import { createListing } from './listings.js';
import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to the page that GET /search returns. `params` are its other query parameters. */
export function searchAs(viewer, q, params) {
  return requireSuccess(viewer.api.get(`/search?${new URLSearchParams({ q, ...params })}`));
}

export async function listSearchTitles(viewer, q, params) {
  const { items } = await searchAs(viewer, q, params);
  return items.map(({ title }) => title);
}

export function createSavedSearch(member, query) {
  return requireSuccess(member.api.post('/saved-searches', { query }));
}

/** Two members, each of whom gives what the other asks for. Resolves to them and the four listings. */
export async function createSwapPair(server) {
  const member = await createActiveProfile(server);
  const neighbor = await createActiveProfile(server);
  return {
    member,
    neighbor,
    memberGive: await createListing(server, { owner: member, title: 'Step ladder' }),
    memberAsk: await createListing(server, { owner: member, kind: 'ask', title: 'Need a tent' }),
    neighborGive: await createListing(server, { owner: neighbor, title: 'Camping tent' }),
    neighborAsk: await createListing(server, { owner: neighbor, kind: 'ask', title: 'A ladder' }),
  };
}
