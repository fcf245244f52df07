// Quarantine moves a photo's files to a second random name, so a download needs no database query.
import { runInTransaction } from '../../db/transaction.js';
import { movePhotoFiles } from './files.js';
import * as queries from './quarantineQueries.js';

function updateQuarantineFlags(context) {
  return runInTransaction(context, async ({ db }) => {
    // Without the lock, a slower call could overwrite the flags with an older moderation state.
    await queries.lockQuarantine(db);
    await queries.updateQuarantineFlags(db);
  });
}

// A failure rolls the claim back, so the move stays pending.
function applyPendingMove(context, url) {
  return runInTransaction(context, async ({ db, mediaStore }) => {
    const upload = await queries.claimPendingMove(db, url);
    if (upload?.isQuarantined) {
      await movePhotoFiles(mediaStore, url, upload.quarantineUrl);
    } else if (upload) {
      await movePhotoFiles(mediaStore, upload.quarantineUrl, url);
    }
  });
}

/**
 * Quarantines the photos that moderation hides, and releases the others. Safe to repeat.
 * Call it outside a transaction, because a rollback cannot undo a move.
 */
export async function syncPhotoQuarantine(context) {
  await updateQuarantineFlags(context);
  for (const { url } of await queries.selectPendingMoves(context.db)) {
    await applyPendingMove(context, url);
  }
}
