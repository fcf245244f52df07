import { SEND_PUSHES_JOB, sendPushes } from './pushService.js';
import { deleteExpiredNotifications } from './service.js';

export const notificationJobs = [
  { name: SEND_PUSHES_JOB, handle: sendPushes },
  { name: 'delete-expired-notifications', cron: '40 8 * * *', handle: deleteExpiredNotifications },
];
