import * as queries from './cleanupQueries.js';

export async function deleteExpiredRows({ db, clock }) {
  await queries.deleteExpiredSignInCodes(db, clock.now());
  await queries.deleteExpiredRateLimits(db, clock.now());
}
