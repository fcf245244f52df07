import { addDuration, DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { getWallClockDate } from '@stoopside/domain/wallClock';
import {
  convertToInstant,
  convertToWallClock,
} from '@stoopside/server/modules/organizations/timeZones';
import { createMessage } from '../testing/factories/chats.js';
import { createLike } from '../testing/factories/listings.js';
import { requireSuccess } from '../testing/factories/responses.js';
import { seedListing } from './listings.js';

const TIME_ZONE = 'America/New_York';

/** Posts a listing `ageDays` ago, and leaves the clock there for the steps that follow. */
export function seedPastListing(server, ageDays, fields) {
  return seedListing(server, { ...fields, ageHours: (ageDays * DAY_MS) / HOUR_MS });
}

export function sendMessage(sender, { chatId }, body) {
  return createMessage({ id: chatId }, { sender, body });
}

export function markChatRead(reader, chatId) {
  return requireSuccess(reader.api.post(`/chats/${chatId}/read`));
}

/** The owner of each listing likes the other listing. The second like posts the message. */
export async function seedMutualLike(firstListing, secondListing) {
  await createLike(firstListing.owner, secondListing);
  await createLike(secondListing.owner, firstListing);
}

/** Returns the ISO time of `timeOfDay` ('HH:mm') in Brooklyn, `dayCount` days from today. */
export function getUpcomingTime(dayCount, timeOfDay) {
  const wallClock = convertToWallClock(addDuration(Date.now(), dayCount * DAY_MS), TIME_ZONE);
  return convertToInstant(`${getWallClockDate(wallClock)}T${timeOfDay}`, TIME_ZONE).toISOString();
}
