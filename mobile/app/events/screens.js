export const EVENT_SCREENS = [];
