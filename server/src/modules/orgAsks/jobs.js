import { renewRepeatingOrgAsks } from './scheduleService.js';

export const orgAskJobs = [
  // Midnight falls on a quarter hour in every time zone.
  { name: 'renew-org-asks', cron: '*/15 * * * *', handle: renewRepeatingOrgAsks },
];
