export const orgAskJobs = [];
