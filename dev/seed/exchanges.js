import { HOUR_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { createExchangeRequest } from '../testing/factories/requests.js';
import { seedEndedExchanges, seedThankedGift } from './endedExchanges.js';
import { markChatRead, seedMutualLike, sendMessage } from './exchangeSteps.js';
import { seedCalledOffExchange, seedLoan, seedPickup, seedQueuedRequest } from './openExchanges.js';
import { setClockToPast } from './time.js';

async function seedUnreadChats(server, { members: { marcus }, listings }) {
  setClockToPast(server, HOUR_MS);
  await seedMutualLike(listings.starter, listings.tent);

  setClockToPast(server, 20 * MINUTE_MS);
  await seedMutualLike(listings.spanish, listings.bike);
  const pending = await createExchangeRequest(server, {
    listing: listings.spanish,
    requester: marcus,
    note: "Hi Rosa! I'm visiting family in March and want to stop freezing up at dinner.",
    terms: 'Two 1-hour lessons for a full bike tune-up.',
  });
  setClockToPast(server, 2 * MINUTE_MS);
  await sendMessage(marcus, pending, 'Saturday at 10 works for me!');
  return pending;
}

/**
 * Resolves to one of Rosa's requests for each state, and her `chatIds` by member.
 * Within one chat the steps run oldest first, because message times only increase.
 */
export async function seedExchanges(server, seed) {
  const { members } = seed;
  const requests = {
    ...(await seedEndedExchanges(server, members)),
    calledOff: await seedCalledOffExchange(server, members),
    inLine: await seedQueuedRequest(server, members),
    loan: await seedLoan(server, members),
    thanked: await seedThankedGift(server, members),
    pickup: await seedPickup(server, members),
  };
  const readChatIds = {
    dev: requests.receivedGift.chatId,
    lena: requests.pickup.chatId,
    amara: requests.thanked.chatId,
    maximiliana: requests.inLine.chatId,
    june: requests.readOnly.chatId,
  };
  for (const chatId of Object.values(readChatIds)) {
    await markChatRead(members.rosa, chatId);
  }

  const pending = await seedUnreadChats(server, seed);
  return { ...requests, pending, chatIds: { ...readChatIds, marcus: pending.chatId } };
}
