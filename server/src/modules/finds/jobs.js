import { FIND_ALERTS_JOB, sendFindAlerts } from './alertService.js';

export const findJobs = [{ name: FIND_ALERTS_JOB, handle: sendFindAlerts }];
