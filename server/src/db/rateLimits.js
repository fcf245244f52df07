import { addDuration, SECOND_MS } from '@stoopside/domain/durations';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/**
 * Counts one use of a limit `{ code, max, windowMs }` for `key`, and throws 429 past `max`.
 * Counters live in PostgreSQL, so all processes share them and a rollback returns the use.
 */
export async function consumeRateLimit({ db, clock }, { code, max, windowMs }, key) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.client,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: code,
    points: max,
    duration: windowMs / SECOND_MS,
  });
  try {
    await limiter.consume(key);
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(429, code, {
        max,
        nextAllowedAt: addDuration(clock.now(), error.msBeforeNext),
      });
    }
    throw error;
  }
}
