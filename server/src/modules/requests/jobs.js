export const requestJobs = [];
