import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../db/transaction.js';
import * as queries from './queries.js';
import { getWeekAt, getWeekOfDate } from './weeks.js';

/** Posts each repeating ask whose week is over again, for the current week and with nobody in. */
export function renewRepeatingOrgAsks(context) {
  const now = context.clock.now();

  return runInTransaction(context, async ({ db }) => {
    for (const { orgId, title, timeZone } of await queries.claimRenewableAsks(db, now)) {
      const orgAsk = { ...getWeekAt(now, timeZone), id: randomUUID(), orgId, title, repeats: true };
      await queries.insertOrgAsk(db, orgAsk, now);
    }
  });
}

/** Keeps each open ask in its calendar week, as `timeZone` bounds it. */
export async function moveOrgAsksToTimeZone({ db, clock }, orgId, timeZone) {
  for (const { id, weekOf } of await queries.selectOpenAskWeeks(db, orgId, clock.now())) {
    await queries.updateWeekBounds(db, id, getWeekOfDate(weekOf, timeZone));
  }
}
