export const chatSocketEvents = [];
