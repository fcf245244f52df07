import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import * as queries from './deletionQueries.js';
import { deletePhotoFiles } from './files.js';
import { selectMediaColumns } from './queries.js';

export const DELETE_MEDIA_FILES_JOB = 'delete-media-files';

// Long enough for a phone that uploaded a photo and went offline before it sent the listing.
const UNATTACHED_UPLOAD_LIFETIME_MS = 7 * DAY_MS;

// A job deletes the files, so that a rollback keeps them and a storage failure is retried.
async function enqueueFileDeletion(transaction, uploads) {
  const urls = uploads.flatMap(({ url, quarantineUrl }) => [url, quarantineUrl]).filter(Boolean);
  if (urls.length > 0) {
    await enqueueJob(transaction, DELETE_MEDIA_FILES_JOB, { urls });
  }
}

export async function deleteMediaFiles({ mediaStore }, { urls }) {
  for (const url of urls) {
    await deletePhotoFiles(mediaStore, url);
  }
}

export function deleteOwnerUploads(context, ownerId) {
  return runInTransaction(context, async (transaction) => {
    const uploads = await queries.deleteOwnerUploads(transaction.db, ownerId);
    await enqueueFileDeletion(transaction, uploads);
  });
}

export function deleteUnattachedUploads(context) {
  const createdBefore = addDuration(context.clock.now(), -UNATTACHED_UPLOAD_LIFETIME_MS);

  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await disableStatementTimeout(transaction);
    const mediaColumns = await selectMediaColumns(db);
    const candidates = await queries.lockUnattachedUploads(db, mediaColumns, createdBefore);
    const candidateUrls = candidates.map(({ url }) => url);
    // The second statement sees an attachment that committed while the first one ran.
    const uploads = await queries.deleteUnattachedUploads(db, mediaColumns, candidateUrls);
    await enqueueFileDeletion(transaction, uploads);
  });
}
