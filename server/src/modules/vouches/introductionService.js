import { createPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { assertHasHome, getBrowseArea } from '../profiles/browseArea.js';
import { getOwnProfile, publishProfileUpdate } from '../profiles/service.js';
import * as queries from './introductionQueries.js';

/** Resolves to the viewer's own profile. */
export function saveIntroduction(context, viewer, introduction) {
  assertHasHome(viewer);

  return runInTransaction(context, async (transaction) => {
    const updatedCount = await queries.updateIntroduction(transaction.db, {
      profileId: viewer.id,
      introduction,
      now: context.clock.now(),
    });
    if (updatedCount === 0) {
      throw new ApiError(409, 'already_active');
    }
    const profile = await getOwnProfile(transaction, viewer);
    if (profile.username === null) {
      throw new ApiError(409, 'username_required');
    }
    publishProfileUpdate(transaction, viewer.id);
    return profile;
  });
}

export async function deleteIntroduction(context, profileId) {
  await queries.clearIntroduction(context.db, profileId);
  publishProfileUpdate(context, profileId);
}

export async function listIntroductions({ db }, viewer, query) {
  const rows = await queries.selectIntroductions(db, viewer, getBrowseArea(viewer), query);
  return createPage(rows, query.limit, ({ introducedAt, id }) => [introducedAt, id]);
}

/** Empty for a pending member, who may not list members. */
export async function listBoardIntroductions(context, viewer, limit) {
  if (viewer.status !== 'active') {
    return [];
  }
  return (await listIntroductions(context, viewer, { limit })).items;
}
