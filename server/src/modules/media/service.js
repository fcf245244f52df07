import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { getThumbnailUrl } from '@stoopside/domain/media';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { encodePhoto } from './photoEncoder.js';
import * as queries from './queries.js';

const UPLOAD_LIMIT = { code: 'upload_limit', max: 100, windowMs: DAY_MS };

export async function storePhoto(context, viewer, uploadPath) {
  const { db, clock, config, mediaStore } = context;
  await consumeRateLimit(context, UPLOAD_LIMIT, viewer.id);
  const { photo, thumbnail } = await encodePhoto(uploadPath);

  const fileName = `${randomUUID()}.jpg`;
  const url = `${config.publicUrl}/media/${fileName}`;
  // The row comes first, so that the cleanup job finds the files of an interrupted upload.
  await queries.insertUpload(db, { url, ownerId: viewer.id, now: clock.now() });
  await Promise.all([
    mediaStore.saveFile(fileName, photo),
    mediaStore.saveFile(getThumbnailUrl(fileName), thumbnail),
  ]);
  return { url };
}

/** Every write that accepts photo URLs must call this. */
export async function assertOwnUploads({ db }, viewer, urls) {
  if (urls.length === 0) {
    return;
  }
  const uploads = await queries.selectOwnUploads(db, viewer.id, urls);
  if (uploads.length < new Set(urls).size) {
    throw new ApiError(400, 'unknown_photo');
  }
}

/** Stored photo URLs are absolute, so they are rewritten once after PUBLIC_URL changes. */
export async function updateMediaOrigin(context) {
  const upload = await queries.selectAnyUpload(context.db);
  const storedOrigin = upload && new URL(upload.url).origin;
  const { publicUrl } = context.config;
  if (!storedOrigin || storedOrigin === publicUrl) {
    return;
  }
  await runInTransaction(context, async (transaction) => {
    await disableStatementTimeout(transaction);
    for (const column of await queries.selectMediaColumns(transaction.db)) {
      await queries.replaceInColumn(transaction.db, column, `${storedOrigin}/`, `${publicUrl}/`);
    }
  });
}
