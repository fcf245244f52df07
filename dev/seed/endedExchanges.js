import {
  applyRequestAction,
  createCompletedRequest,
  createExchangeRequest,
  createReview,
} from '../testing/factories/requests.js';
import { seedPastListing, sendMessage } from './exchangeSteps.js';

/** Three reviewers, which is when a profile's would-again count first appears. */
async function seedWouldAgainCount(server, { marcus, lena, amara, dev }) {
  const asks = [
    { owner: lena, title: 'Help hanging two shelves' },
    { owner: amara, title: 'Training wheels taken off' },
    { owner: dev, title: 'A hand moving an amp' },
  ];
  for (const ask of asks) {
    const listing = await seedPastListing(server, 50, { ...ask, kind: 'ask', category: 'service' });
    const exchange = await createCompletedRequest(server, { listing, requester: marcus });
    await createReview(ask.owner, exchange);
  }
}

async function seedReadOnlyChat(server, { rosa, june }) {
  const coat = await createCompletedRequest(server, {
    listing: await seedPastListing(server, 41, {
      owner: june,
      category: 'gift',
      title: 'Wool winter coat',
      photos: ['coat blue'],
    }),
    requester: rosa,
    note: 'Mine finally gave up. This looks like just my size.',
  });
  await createReview(rosa, coat, { thankYou: "I've worn it every day since. Thank you, June!" });
  await createReview(june, coat);

  const curtains = await createCompletedRequest(server, {
    listing: await seedPastListing(server, 27, {
      owner: rosa,
      kind: 'ask',
      category: 'service',
      title: 'Two curtains hemmed',
      photos: ['sewing-needle pink'],
    }),
    requester: june,
    note: 'I can do these in an afternoon.',
    terms: 'Two hems for a dozen empanadas.',
  });
  await sendMessage(rosa, curtains, 'Thanks again!');
  return curtains;
}

async function seedAmaraHistory(server, { rosa, amara }) {
  const declined = await createExchangeRequest(server, {
    listing: await seedPastListing(server, 12, {
      owner: amara,
      title: 'Watercolor set',
      description: 'Twenty-four colors and three brushes, barely used.',
      photos: ['artist-palette yellow'],
    }),
    requester: rosa,
    note: "I've been meaning to paint again.",
  });
  await applyRequestAction(amara, declined, 'decline');
  await sendMessage(amara, declined, "Sorry, Rosa! I'm hoping it goes to a kid on the block.");
  return declined;
}

async function seedDevHistory(server, { rosa, dev }) {
  const listing = await seedPastListing(server, 6, {
    owner: dev,
    category: 'gift',
    title: 'Box of board games',
    photos: ['game-die purple'],
  });
  const cancelled = await createExchangeRequest(server, {
    listing,
    requester: rosa,
    note: 'Could I come by for these tonight?',
  });
  await applyRequestAction(rosa, cancelled, 'cancel');
  await sendMessage(dev, cancelled, "No rush. I'll hold them for you.");

  const receivedGift = await createCompletedRequest(server, {
    listing,
    requester: rosa,
    note: 'Then yes, please! My nieces visit next week.',
  });
  return { cancelled, receivedGift };
}

export async function seedEndedExchanges(server, members) {
  await seedWouldAgainCount(server, members);
  return {
    readOnly: await seedReadOnlyChat(server, members),
    declined: await seedAmaraHistory(server, members),
    ...(await seedDevHistory(server, members)),
  };
}

export async function seedThankedGift(server, { rosa, amara }) {
  const thanked = await createCompletedRequest(server, {
    listing: await seedPastListing(server, 4, {
      owner: rosa,
      category: 'gift',
      title: 'Spider plant cuttings',
      photos: ['herb green'],
    }),
    requester: amara,
    note: 'Our new kitchen has a sunny, empty windowsill.',
  });
  await createReview(rosa, thanked);
  await createReview(amara, thanked, { thankYou: 'They made my kitchen feel like home.' });
  await sendMessage(amara, thanked, 'The cuttings already have roots');
  return thanked;
}
