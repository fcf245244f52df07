import { sendPickupReminders } from './reminderService.js';

export const pickupJobs = [
  { name: 'send-pickup-reminders', cron: '* * * * *', handle: sendPickupReminders },
];
