export const unreadEmailJobs = [];
