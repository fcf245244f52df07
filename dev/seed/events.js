import { DAY_MS } from '@stoopside/domain/durations';
import { addToWallClock, getWallClockDate } from '@stoopside/domain/wallClock';
import { convertToWallClock } from '@stoopside/server/modules/organizations/timeZones';
import { addEventAttendee, createEvent } from '../testing/factories/events.js';
import { requireSuccess } from '../testing/factories/responses.js';
import EVENTS from './events.json' with { type: 'json' };
import { uploadSamplePhoto } from './samplePhotos.js';
import { setClockToPast } from './time.js';

/** An `endTime` before `startTime` is on the next day. */
function getEventTimes(timeZone, dayOffset, [startTime, endTime]) {
  const date = getWallClockDate(convertToWallClock(Date.now() + dayOffset * DAY_MS, timeZone));
  return {
    startsAt: `${date}T${startTime}`,
    endsAt: addToWallClock(`${date}T${endTime}`, endTime < startTime ? DAY_MS : 0),
  };
}

async function seedEvent(server, seed, { dayOffset, hours, flyer, going, isCancelled, ...fields }) {
  const organization = seed.organizations[fields.organization];
  const { steward, timeZone } = organization;
  const event = await createEvent(server, {
    ...fields,
    ...getEventTimes(timeZone, dayOffset, hours),
    organization,
    flyerUrl: flyer && (await uploadSamplePhoto(steward, ...flyer.split(' '))),
  });
  for (const key of going) {
    await addEventAttendee(event, seed.members[key]);
  }
  if (isCancelled) {
    await requireSuccess(steward.api.post(`/events/${event.id}/cancel`));
  }
  return event;
}

export async function seedEvents(server, seed) {
  setClockToPast(server, 7 * DAY_MS);
  const events = {};
  for (const [key, fields] of Object.entries(EVENTS)) {
    events[key] = await seedEvent(server, seed, fields);
  }
  return events;
}
