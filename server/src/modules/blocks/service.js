import { createPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { redactProfile } from '../profiles/redactProfile.js';
import { cancelOpenRequests } from '../requests/closureService.js';
import * as queries from './queries.js';

// Otherwise a blocked member could read their blocker's current profile by blocking in return.
function redactEarlierBlocker(block) {
  return block.hasEarlierReverseBlock ? { ...block, profile: redactProfile(block.profile) } : block;
}

/** Every read applies the block in both directions, through isProfileVisibleTo. */
export function blockProfile(context, viewer, profileId) {
  if (profileId === viewer.id) {
    throw new ApiError(400, 'cannot_block_self');
  }
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await cancelOpenRequests(transaction, { profileId: viewer.id, otherProfileId: profileId });
    await queries.insertBlock(db, { blockerId: viewer.id, blockedId: profileId, now: clock.now() });
    return redactEarlierBlocker(requireFound(await queries.selectBlock(db, viewer.id, profileId)));
  });
}

export async function unblockProfile({ db }, viewer, profileId) {
  await queries.deleteBlock(db, viewer.id, profileId);
}

export async function listBlocks({ db }, viewer, query) {
  const rows = await queries.selectBlocks(db, viewer.id, query);
  const blocks = rows.map(redactEarlierBlocker);
  return createPage(blocks, query.limit, (block) => [block.createdAt, block.profileId]);
}
