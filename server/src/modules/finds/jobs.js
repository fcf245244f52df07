export const findJobs = [];
