import { MATCH_FIND_JOB, MATCH_LISTING_JOB } from './enqueueMatching.js';

export const matchJobs = [
  { name: MATCH_LISTING_JOB, handle() {} },
  { name: MATCH_FIND_JOB, handle() {} },
];
