import { sendCheckIns } from './checkInService.js';

// Hourly, so that a check-in arrives near the time of day at which its owner last used the listing.
export const listingJobs = [{ name: 'send-check-ins', cron: '0 * * * *', handle: sendCheckIns }];
