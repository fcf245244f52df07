import { accountJobs } from '../modules/account/jobs.js';
import { eventJobs } from '../modules/events/jobs.js';
import { findJobs } from '../modules/finds/jobs.js';
import { listingJobs } from '../modules/listings/jobs.js';
import { matchJobs } from '../modules/matches/jobs.js';
import { mediaJobs } from '../modules/media/jobs.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { orgAskJobs } from '../modules/orgAsks/jobs.js';
import { pickupJobs } from '../modules/pickups/jobs.js';
import { requestJobs } from '../modules/requests/jobs.js';
import { unreadEmailJobs } from '../modules/unreadEmails/jobs.js';

/**
 * Each job is `{ name, handle(context, data), cron?, queueOptions? }`. A job with `cron` runs on that
 * schedule in one process. A job that throws is retried, so `handle` must be safe to repeat.
 */
export const JOBS = [
  ...accountJobs,
  ...eventJobs,
  ...findJobs,
  ...listingJobs,
  ...matchJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...orgAskJobs,
  ...pickupJobs,
  ...requestJobs,
  ...unreadEmailJobs,
];
