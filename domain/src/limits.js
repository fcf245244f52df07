// Text lengths are in Unicode code points, counted after trimming.
export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 2000;
export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 20;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_LOCATION_LABEL_LENGTH = 80;

export const MAX_PHOTO_COUNT = 3;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;
export const MAX_PAYLOAD_BYTES = 64 * 1024;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 50;

export const MIN_ALERT_RADIUS_M = 200;
export const MAX_ALERT_RADIUS_M = 2000;
export const MIN_BROWSE_RADIUS_M = 1000;
export const MAX_BROWSE_RADIUS_M = 8000;
