import { runInTransaction } from './db/transaction.js';
import { ApiError } from './errors.js';

/**
 * Runs a create whose id comes from the client, and resolves to the stored row. A replay skips
 * `insertRow` and its checks, so it succeeds even if the create would now be refused.
 *
 * - `selectOwnRow(transaction)` resolves to the caller's row with that id, visible or not.
 * - `insertRow(transaction)` has no effect if the id exists.
 */
export function runIdempotentCreate(context, { selectOwnRow, insertRow }) {
  return runInTransaction(context, async (transaction) => {
    const replayedRow = await selectOwnRow(transaction);
    if (replayedRow) {
      return replayedRow;
    }

    await insertRow(transaction);
    const storedRow = await selectOwnRow(transaction);
    if (!storedRow) {
      throw new ApiError(409, 'id_conflict');
    }
    return storedRow;
  });
}
