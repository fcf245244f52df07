import { requireSuccess } from './responses.js';

/** Resolves to the URL of a new upload that `owner` may attach. */
export async function createUpload(owner, content) {
  const { url } = await requireSuccess(owner.api.uploadPhoto(content));
  return url;
}
