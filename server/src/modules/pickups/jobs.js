import { sendPickupReminders } from './service.js';

export const pickupJobs = [
  { name: 'send-pickup-reminders', cron: '* * * * *', handle: sendPickupReminders },
];
