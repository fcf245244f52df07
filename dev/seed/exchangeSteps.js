import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createMessage } from '../testing/factories/chats.js';
import { requireSuccess } from '../testing/factories/responses.js';
import { seedListing } from './listings.js';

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
  await requireSuccess(firstListing.owner.api.post('/likes', { listingId: secondListing.id }));
  await requireSuccess(secondListing.owner.api.post('/likes', { listingId: firstListing.id }));
}

/** Returns the ISO time of `hour` o'clock, in this machine's zone, `dayCount` days from today. */
export function getUpcomingTime(dayCount, hour) {
  const date = new Date(Date.now() + dayCount * DAY_MS);
  date.setHours(hour, 0, 0, 0);
  return date.toISOString();
}
