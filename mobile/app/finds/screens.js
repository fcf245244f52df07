export const FIND_SCREENS = [];
