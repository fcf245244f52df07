export const matchJobs = [];
