import { sendFindMatchAlerts, sendListingMatchAlerts } from './alertService.js';
import { MATCH_FIND_JOB, MATCH_LISTING_JOB } from './enqueueMatching.js';

export const matchJobs = [
  { name: MATCH_LISTING_JOB, handle: sendListingMatchAlerts },
  { name: MATCH_FIND_JOB, handle: sendFindMatchAlerts },
];
