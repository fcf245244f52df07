import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { idSchema } from '@stoopside/domain/schemas/common';
import { SEARCH_TYPES } from '@stoopside/domain/schemas/search';
import * as z from 'zod';
import { createPage, decodeCursor } from '../../db/pagination.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import * as queries from './queries.js';

// A common word fills a page from the first window, so its older matches are never read.
const ACTIVITY_WINDOWS_MS = [DAY_MS, 10 * DAY_MS, null];
const MAX_SORT_VALUE = Date.UTC(9999, 0);

function toListingResult(listing) {
  const { id, title, distanceM, photoUrls, kind, lastActivityAt } = listing;
  return {
    type: 'listing',
    id,
    title,
    distanceM,
    photoUrl: photoUrls[0] ?? null,
    subtype: kind,
    locationLabel: null,
    time: lastActivityAt,
    timeZone: null,
    listing,
    sortValue: lastActivityAt.getTime(),
  };
}

async function searchListings(db, viewer, search) {
  if (search.type && search.type !== 'listing') {
    return [];
  }
  const results = [];
  for (const windowMs of ACTIVITY_WINDOWS_MS) {
    const listings = await queries.selectMatchingListings(db, viewer, {
      ...search,
      activeSince: windowMs && addDuration(search.now, -windowMs),
      after: results.at(-1) ?? search.after,
      limit: search.limit - results.length,
    });
    results.push(...listings.map(toListingResult));
    if (results.length === search.limit) {
      break;
    }
  }
  return results;
}

async function searchOtherTypes(db, viewer, search) {
  if (search.kind || search.type === 'listing') {
    return [];
  }
  const types = search.type ? [search.type] : SEARCH_TYPES.filter((type) => type !== 'listing');
  const rows = await queries.selectNearestMatches(db, { ...search, types });
  return rows.map((row) => ({ ...row, listing: null, sortValue: row.distanceM }));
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
    results.push(...stageResults.map((result) => ({ ...result, stageIndex })));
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
