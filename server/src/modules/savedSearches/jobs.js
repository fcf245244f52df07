export const savedSearchJobs = [];
