import { sendLoanReminders } from './reminderService.js';

export const requestJobs = [
  { name: 'send-loan-reminders', cron: '*/5 * * * *', handle: sendLoanReminders },
];
