import { deleteExpiredRows } from './cleanupService.js';
import { ERASE_ACCOUNT_JOB, eraseAccount } from './deletionService.js';

export const accountJobs = [
  { name: ERASE_ACCOUNT_JOB, handle: eraseAccount },
  { name: 'delete-expired-rows', cron: '20 * * * *', handle: deleteExpiredRows },
];
