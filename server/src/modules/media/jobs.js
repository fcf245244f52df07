import {
  DELETE_MEDIA_FILES_JOB,
  deleteMediaFiles,
  deleteUnattachedUploads,
} from './deletionService.js';
import { syncPhotoQuarantine } from './quarantineService.js';

// Each of these jobs can scan whole tables or handle thousands of files.
const queueOptions = { expireInSeconds: 3600 };

export const mediaJobs = [
  {
    name: 'delete-unattached-uploads',
    cron: '40 8 * * *',
    handle: deleteUnattachedUploads,
    queueOptions,
  },
  { name: DELETE_MEDIA_FILES_JOB, handle: deleteMediaFiles, queueOptions },
  // A moderation action syncs before it responds. This finishes one that was interrupted.
  { name: 'sync-photo-quarantine', cron: '*/5 * * * *', handle: syncPhotoQuarantine, queueOptions },
];
