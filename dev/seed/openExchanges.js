import {
  applyRequestAction,
  createAcceptedRequest,
  createConfirmedPickup,
  createExchangeRequest,
} from '../testing/factories/requests.js';
import { getUpcomingTime, seedPastListing, sendMessage } from './exchangeSteps.js';

/** Amara calls off, which leaves Maximiliana next in line for Rosa's listing. */
export async function seedCalledOffExchange(server, { rosa, amara, maximiliana }) {
  const listing = await seedPastListing(server, 9, {
    owner: rosa,
    title: 'Cast-iron skillet',
    description: 'Twelve inches, well seasoned and too heavy for my wrist.',
    photos: ['cooking orange'],
  });
  const calledOff = await createAcceptedRequest(server, {
    listing,
    requester: amara,
    note: 'Ours warped last week, so this would be a big help.',
  });
  await createExchangeRequest(server, {
    listing,
    requester: maximiliana,
    note: "If it falls through, I'd put it to work every day.",
    terms: 'The first cornbread is yours.',
  });
  return applyRequestAction(amara, calledOff, 'cancel');
}

/** Rosa waits in line for a listing that is promised to Marcus. */
export async function seedQueuedRequest(server, { rosa, marcus, maximiliana }) {
  const listing = await seedPastListing(server, 8, {
    owner: maximiliana,
    title: 'Hand-painted teapot with six cups, a sugar bowl and a slightly chipped saucer',
  });
  await createAcceptedRequest(server, { listing, requester: marcus });
  return createExchangeRequest(server, {
    listing,
    requester: rosa,
    note: 'My grandmother had one just like it.',
    terms: "I'll host the first tea.",
  });
}

export async function seedLoan(server, { rosa, lena }) {
  const loan = await createAcceptedRequest(server, {
    listing: await seedPastListing(server, 5, {
      owner: lena,
      title: 'Toolbox with a drill',
      isLoan: true,
      photos: ['toolbox blue'],
    }),
    requester: rosa,
    note: 'I have three pictures and a coat rack to put up.',
    returnDueAt: getUpcomingTime(3, '18:00'),
  });
  await sendMessage(lena, loan, 'The spare battery is in the bottom tray.');
  return loan;
}

export async function seedPickup(server, { rosa, lena }) {
  const exchange = await createAcceptedRequest(server, {
    listing: await seedPastListing(server, 3, {
      owner: rosa,
      title: 'Full-length mirror',
      photos: ['mirror pink'],
    }),
    requester: lena,
    note: 'This would be perfect for our hallway.',
  });
  await createConfirmedPickup(exchange, {
    time: getUpcomingTime(2, '10:00'),
    spot: 'The green gate on Dean St',
  });
  await sendMessage(rosa, exchange, "I'll leave it by the gate");
  return exchange;
}
