import { createUpload } from './media.js';
import { createActiveProfile, DEFAULT_HOME } from './profiles.js';
import { requireSuccess } from './responses.js';

/** Resolves to a valid body for POST /finds, with one new upload unless `photoUrls` is given. */
export async function createFindBody(poster, fields = {}) {
  const photoUrls = fields.photoUrls ?? [await createUpload(poster)];
  return { title: 'Oak chair', ...DEFAULT_HOME, ...fields, photoUrls };
}

/** Resolves to the find, plus `poster`: the factory's profile, which has `api`. */
export async function createFind(server, { poster, ...fields } = {}) {
  poster ??= await createActiveProfile(server);
  const find = await requireSuccess(
    poster.api.post('/finds', await createFindBody(poster, fields)),
  );
  return { ...find, poster };
}
