import { DAY_MS } from './durations.js';

export const PLACE_TYPES = ['garden', 'fridge', 'free_library', 'free_store', 'shelf'];
export const ALWAYS_FREE_PLACE_TYPES = ['fridge', 'free_store', 'shelf'];
export const STOCKED_PLACE_TYPES = ['fridge', 'shelf'];

export const STOCK_STATUSES = ['stocked', 'low', 'empty'];
const STOCK_STATUS_LIFETIME_MS = DAY_MS;

/** Returns the reported status, or null once it has expired. `now` is a Date or milliseconds. */
export function getStockStatus({ stockStatus, stockReportedAt }, now) {
  return now - new Date(stockReportedAt) < STOCK_STATUS_LIFETIME_MS ? stockStatus : null;
}
