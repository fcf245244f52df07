import { listSharedInterests } from '@stoopside/domain/sharedInterests';
import { createPage } from '../../db/pagination.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import { selectSimilarProfiles } from './queries.js';

export async function listSimilarProfiles({ db }, viewer, query) {
  const rows = await selectSimilarProfiles(db, viewer, getBrowseArea(viewer), query);
  const profiles = rows.map((row) => ({
    sharedInterests: listSharedInterests(row.interests, viewer.interests),
    ...row,
  }));
  return createPage(profiles, query.limit, ({ sharedCount, distanceM, id }) => [
    sharedCount,
    distanceM,
    id,
  ]);
}

/** Empty for a pending member, who may not list members. */
export async function listBoardNeighbors(context, viewer, limit) {
  if (viewer.status !== 'active') {
    return [];
  }
  return (await listSimilarProfiles(context, viewer, { limit })).items;
}
