import { enqueueJob } from '../../jobs/enqueueJob.js';

export const MATCH_LISTING_JOB = 'match-listing';
export const MATCH_FIND_JOB = 'match-find';

/** Compares a new or relisted listing with nearby Asks and saved searches after the commit. */
export function enqueueListingMatching(transaction, listingId) {
  return enqueueJob(transaction, MATCH_LISTING_JOB, { listingId });
}

/** Compares a new find with nearby Asks and saved searches after the commit. */
export function enqueueFindMatching(transaction, findId) {
  return enqueueJob(transaction, MATCH_FIND_JOB, { findId });
}
