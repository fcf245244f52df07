import { SEND_PUSHES_JOB, sendPushes } from './pushService.js';

export const notificationJobs = [{ name: SEND_PUSHES_JOB, handle: sendPushes }];
