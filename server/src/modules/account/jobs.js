import {
  DELETE_MEDIA_FILES_JOB,
  deleteMediaFiles,
  deleteUnattachedUploads,
} from '../media/deletionService.js';
import { deleteExpiredRows } from './cleanupService.js';
import { ERASE_ACCOUNT_JOB, eraseAccount } from './deletionService.js';

// For the jobs that scan whole tables or delete thousands of files.
const LONG_JOB_OPTIONS = { expireInSeconds: 3600 };

export const accountJobs = [
  { name: ERASE_ACCOUNT_JOB, handle: eraseAccount },
  { name: 'delete-expired-rows', cron: '20 * * * *', handle: deleteExpiredRows },
  {
    name: 'delete-unattached-uploads',
    cron: '40 8 * * *',
    handle: deleteUnattachedUploads,
    queueOptions: LONG_JOB_OPTIONS,
  },
  { name: DELETE_MEDIA_FILES_JOB, handle: deleteMediaFiles, queueOptions: LONG_JOB_OPTIONS },
];
