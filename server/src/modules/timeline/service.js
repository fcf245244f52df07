import { createPage } from '../../db/pagination.js';
import { selectTimelineExchanges } from './queries.js';

// An offered listing belongs to the requester, who on an Ask is the giver, so there it is not the return.
function getReturnTitle({ listingKind, offeredListingTitle }) {
  return listingKind === 'give' ? offeredListingTitle : null;
}

function createTimelineEntry(exchange) {
  const listedItem = { title: exchange.listingTitle, isLoan: exchange.isLoan };
  const returnItem = exchange.isTrade ? { title: getReturnTitle(exchange), isLoan: false } : null;
  return {
    ...exchange,
    given: exchange.isGiver ? listedItem : returnItem,
    received: exchange.isGiver ? returnItem : listedItem,
  };
}

export async function listTimelineEntries({ db }, viewer, query) {
  const exchanges = await selectTimelineExchanges(db, viewer.id, query);
  const entries = exchanges.map(createTimelineEntry);
  return createPage(entries, query.limit, (entry) => [entry.completedAt, entry.id]);
}
