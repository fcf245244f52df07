import { listBoardEvents } from '../events/service.js';
import { listBoardFinds } from '../finds/service.js';
import { listFeedListings } from '../listings/service.js';
import { listBoardNeighbors } from '../neighbors/service.js';
import { listBoardOrgAsks } from '../orgAsks/service.js';
import { listBoardOrganizations } from '../organizations/service.js';
import { listBoardIntroductions } from '../vouches/introductionService.js';

const SECTION_SIZES = {
  finds: 6,
  orgAsks: 3,
  events: 2,
  neighbors: 2,
  introductions: 1,
  organizations: 2,
};

async function listSections(context, viewer) {
  const [finds, orgAsks, events, neighbors, introductions, organizations] = await Promise.all([
    listBoardFinds(context, viewer, SECTION_SIZES.finds),
    listBoardOrgAsks(context, viewer, SECTION_SIZES.orgAsks),
    listBoardEvents(context, viewer, SECTION_SIZES.events),
    listBoardNeighbors(context, viewer, SECTION_SIZES.neighbors),
    listBoardIntroductions(context, viewer, SECTION_SIZES.introductions),
    listBoardOrganizations(context, viewer, SECTION_SIZES.organizations),
  ]);
  return { finds, orgAsks, events, neighbors, introductions, organizations };
}

export async function getBoardPage(context, viewer, query) {
  const [listingPage, sections] = await Promise.all([
    listFeedListings(context, viewer, query),
    query.cursor ? {} : listSections(context, viewer),
  ]);
  return { ...listingPage, ...sections };
}
