import { enqueueUnreadEmails, SEND_UNREAD_EMAIL_JOB, sendUnreadEmail } from './service.js';

export const unreadEmailJobs = [
  { name: 'enqueue-unread-emails', cron: '*/2 * * * *', handle: enqueueUnreadEmails },
  { name: SEND_UNREAD_EMAIL_JOB, handle: sendUnreadEmail },
];
