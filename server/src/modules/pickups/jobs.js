export const pickupJobs = [];
