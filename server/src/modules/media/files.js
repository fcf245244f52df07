import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getThumbnailUrl } from '@stoopside/domain/media';

// The source is deleted last, so an interrupted move loses nothing and can be repeated.
async function moveFile(mediaStore, sourceUrl, targetUrl) {
  const stream = await mediaStore.openFile(basename(sourceUrl));
  if (stream) {
    await mediaStore.saveFile(basename(targetUrl), await buffer(stream));
    await mediaStore.deleteFile(basename(sourceUrl));
  }
}

/** Moves a photo and its thumbnail. A file that is not at `sourceUrl` is skipped. */
export async function movePhotoFiles(mediaStore, sourceUrl, targetUrl) {
  await moveFile(mediaStore, sourceUrl, targetUrl);
  await moveFile(mediaStore, getThumbnailUrl(sourceUrl), getThumbnailUrl(targetUrl));
}

export async function deletePhotoFiles(mediaStore, url) {
  await Promise.all([
    mediaStore.deleteFile(basename(url)),
    mediaStore.deleteFile(basename(getThumbnailUrl(url))),
  ]);
}
