import { idSchema } from '@stoopside/domain/schemas/common';
import * as z from 'zod';
import { createPage, decodeCursor } from '../../db/pagination.js';
import { requireFound } from '../../errors.js';
import { convertToWallClock } from '../organizations/timeZones.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import * as queries from './queries.js';

const eventCursorSchema = z.object({
  isPast: z.boolean(),
  time: z.iso.datetime().pipe(z.coerce.date()),
  id: idSchema,
});

function getSortKey({ isPast, startsAt, endsAt, id }) {
  return { isPast, time: isPast ? endsAt : startsAt, id };
}

export function addWallClockTimes(event) {
  return {
    startsAtLocal: convertToWallClock(event.startsAt, event.timeZone),
    endsAtLocal: convertToWallClock(event.endsAt, event.timeZone),
    // Last, because V8 takes several times as long to add fields after a leading spread.
    ...event,
  };
}

export async function getEvent({ db, clock }, viewer, eventId) {
  const event = requireFound(await queries.selectEvent(db, viewer, eventId, clock.now()));
  return addWallClockTimes(event);
}

/** One list: upcoming and running events, then past ones. */
export async function listEvents({ db, clock }, viewer, { orgId, cursor, limit }) {
  const scope = orgId ? { orgId } : { area: getBrowseArea(viewer) };
  const after = cursor ? decodeCursor(cursor, eventCursorSchema) : null;
  const options = { scope, now: clock.now(), after, rowCount: limit + 1 };

  const rows = after?.isPast ? [] : await queries.selectUpcomingEvents(db, viewer, options);
  if (rows.length <= limit) {
    const pastOptions = {
      ...options,
      after: after?.isPast ? after : null,
      rowCount: options.rowCount - rows.length,
    };
    rows.push(...(await queries.selectPastEvents(db, viewer, pastOptions)));
  }
  const { items, nextCursor } = createPage(rows, limit, getSortKey);
  return { items: items.map(addWallClockTimes), nextCursor };
}

export async function listBoardEvents({ db, clock }, viewer, limit) {
  const rows = await queries.selectUpcomingEvents(db, viewer, {
    scope: { area: getBrowseArea(viewer) },
    now: clock.now(),
    skipsCancelled: true,
    rowCount: limit,
  });
  return rows.map(addWallClockTimes);
}
