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
