import { readFileSync } from 'node:fs';

const DEFAULT_PHOTO = readFileSync(new URL('fixtures/photo.jpg', import.meta.url));

/** Returns the body of POST /media. */
export function createPhotoForm(content = DEFAULT_PHOTO) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.jpg');
  return form;
}
