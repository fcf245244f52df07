import { createListingPage } from '../listings/service.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import * as queries from './queries.js';

const MAX_SWAP_SUGGESTION_COUNT = 5;

export async function listTitleMatches({ db }, viewer, { kind, title, cursor, limit }) {
  const { terms } = await queries.selectMatchTerms(db, title);
  const rows = await queries.selectMatches(db, viewer, {
    area: getBrowseArea(viewer),
    kind: kind === 'give' ? 'ask' : 'give',
    terms,
    cursor,
    limit,
  });
  return createListingPage(rows, limit);
}

export async function listSwapSuggestions({ db }, viewer) {
  const area = getBrowseArea(viewer);
  const rows = await queries.selectSwaps(db, viewer, area, MAX_SWAP_SUGGESTION_COUNT);
  const items = rows.map(({ offeredListing, ...listing }) => ({
    id: `${listing.id}:${offeredListing.id}`,
    listing,
    offeredListing,
  }));
  return { items, nextCursor: null };
}
