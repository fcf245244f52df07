import { DAY_MS } from './durations.js';

/** An available listing gets a check-in after this time without activity or another check-in. */
export const CHECK_IN_INTERVAL_MS = 14 * DAY_MS;

export function isLendable({ kind, category }) {
  return kind === 'give' && category === 'good';
}

export function isLikeable({ status }) {
  return status === 'available' || status === 'in_progress';
}
