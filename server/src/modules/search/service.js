import { idSchema } from '@stoopside/domain/schemas/common';
import * as z from 'zod';
import { createPage, decodeCursor } from '../../db/pagination.js';
import { convertToWallClock } from '../organizations/timeZones.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import * as listingQueries from './listingQueries.js';
import * as queries from './queries.js';

// From this many matches, scanning the newest listings fills a page sooner than sorting the matches.
export const COMMON_MATCH_COUNT = 1500;
const MAX_SORT_VALUE = Date.UTC(9999, 0);

async function searchListings(db, viewer, search) {
  if (search.type && search.type !== 'listing') {
    return [];
  }
  const { matchCount } = await listingQueries.countMatches(db, search, COMMON_MATCH_COUNT);
  if (matchCount === 0) {
    return [];
  }
  const listings =
    matchCount < COMMON_MATCH_COUNT
      ? await listingQueries.selectRareMatches(db, viewer, search)
      : await listingQueries.selectCommonMatches(db, viewer, search);
  return listings.map((listing) => ({
    type: 'listing',
    sortValue: listing.lastActivityAt.getTime(),
    ...listing,
  }));
}

async function searchOtherTypes(db, viewer, search) {
  if (search.kind || search.type === 'listing') {
    return [];
  }
  const rows = await queries.selectNearestMatches(db, search);
  return rows.map(({ details, ...row }) => ({
    sortValue: row.distanceM,
    startsAtLocal: details.startsAt && convertToWallClock(details.startsAt, details.timeZone),
    ...row,
    ...details,
  }));
}

/** Results come in this order. A stage runs only while the page is not full. */
const STAGES = [
  { matchType: 'title', listResults: searchListings },
  { matchType: 'title', listResults: searchOtherTypes },
  { matchType: 'text', listResults: searchListings },
  { matchType: 'text', listResults: searchOtherTypes },
  { matchType: 'spelling', listResults: searchListings },
  { matchType: 'spelling', listResults: searchOtherTypes },
];
const SPELLING_STAGE_INDEX = STAGES.findIndex(({ matchType }) => matchType === 'spelling');

const cursorSchema = z.object({
  stageIndex: z.int().min(0).lt(STAGES.length),
  sortValue: z.int().min(0).max(MAX_SORT_VALUE),
  id: idSchema,
});

async function runStages(db, viewer, search, cursor) {
  const results = [];
  for (let stageIndex = cursor?.stageIndex ?? 0; stageIndex < STAGES.length; stageIndex += 1) {
    const after = stageIndex === cursor?.stageIndex ? cursor : null;
    const hasEarlierResults = results.length > 0 || cursor?.stageIndex < stageIndex;
    const limit = search.limit - results.length;
    if (limit === 0 || (stageIndex === SPELLING_STAGE_INDEX && hasEarlierResults)) {
      break;
    }
    const { matchType, listResults } = STAGES[stageIndex];
    const stageResults = await listResults(db, viewer, { ...search, matchType, after, limit });
    results.push(...stageResults.map((result) => ({ stageIndex, ...result })));
  }
  return results;
}

export async function searchNearby({ db, clock }, viewer, { q, type, kind, cursor, limit }) {
  const area = getBrowseArea(viewer);
  const textQueries = await queries.selectTextQueries(db, q);
  const search = { ...textQueries, area, type, kind, now: clock.now(), limit: limit + 1 };
  const results = textQueries.wordQuery
    ? await runStages(db, viewer, search, cursor && decodeCursor(cursor, cursorSchema))
    : [];
  return {
    ...createPage(results, limit, ({ stageIndex, sortValue, id }) => ({
      stageIndex,
      sortValue,
      id,
    })),
    isApproximate: results.some(({ stageIndex }) => stageIndex >= SPELLING_STAGE_INDEX),
  };
}
