import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { createPage } from '../../db/pagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { enqueueListingMatching } from '../matches/enqueueMatching.js';
import { assertOwnUploads } from '../media/service.js';
import { assertOrgMember, lockMembership } from '../organizations/access.js';
import { assertHasHome, getBrowseArea } from '../profiles/browseArea.js';
import * as queries from './queries.js';

const PREVIEW_SIZE = 10;
const LISTING_LIMIT = { code: 'listing_limit', max: 100, windowMs: DAY_MS };

/** `rows` are listings ordered by recent activity. */
export function createListingPage(rows, limit) {
  return createPage(rows, limit, (listing) => [listing.lastActivityAt, listing.id]);
}

async function storeListing(transaction, viewer, listing) {
  const { db, clock } = transaction;
  assertHasHome(viewer);
  if (listing.orgId) {
    await lockMembership(transaction, viewer.id, listing.orgId);
    await assertOrgMember(transaction, viewer, listing.orgId);
  }
  const insertedCount = await queries.insertListing(db, listing, clock.now());
  if (insertedCount > 0) {
    await assertOwnUploads(transaction, viewer, listing.photoUrls);
    await consumeRateLimit(transaction, LISTING_LIMIT, viewer.id);
    await enqueueListingMatching(transaction, listing.id);
  }
}

export function createListing(context, viewer, input) {
  const listing = { ...input, id: input.id ?? randomUUID(), ownerId: viewer.id };

  return runIdempotentCreate(context, {
    selectOwnRow: ({ db }) => queries.selectOwnListing(db, viewer, listing.id),
    insertRow: (transaction) => storeListing(transaction, viewer, listing),
  });
}

export async function getListing({ db }, viewer, listingId) {
  return requireFound(await queries.selectListing(db, viewer, listingId));
}

export async function listFeedListings({ db }, viewer, query) {
  const rows = await queries.selectNearbyListings(db, viewer, getBrowseArea(viewer), query);
  return createListingPage(rows, query.limit);
}

export function listDeckCards(context, viewer, query) {
  return listFeedListings(context, viewer, { ...query, isDeck: true });
}

export async function listOwnListings({ db }, viewer, query) {
  return createListingPage(await queries.selectOwnListings(db, viewer, query), query.limit);
}

export async function listProfileListings({ db }, viewer, profileId, query) {
  const rows = await queries.selectProfileListings(db, viewer, profileId, query);
  return createListingPage(rows, query.limit);
}

export async function listPreviewListings({ db }) {
  return { items: await queries.selectPreviewListings(db, PREVIEW_SIZE), nextCursor: null };
}

export async function moveOwnerListings({ db }, ownerId, publicCoordinates) {
  await queries.updateOwnerCoordinates(db, ownerId, publicCoordinates);
}
