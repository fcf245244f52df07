export const findSocketEvents = [];
