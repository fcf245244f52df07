export const LISTING_SCREENS = [];
