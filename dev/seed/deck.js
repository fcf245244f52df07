import { MINUTE_MS } from '@stoopside/domain/durations';
import { closeListing, createLike, createSave } from '../testing/factories/listings.js';
import { seedListing } from './listings.js';
import { setClockToPast } from './time.js';

const SAVED_LISTINGS_BY_MEMBER = {
  rosa: ['dog', 'tent', 'mending', 'bread', 'ladder'],
  marcus: ['spanish'],
  june: ['spanish', 'starter'],
  maximiliana: ['spanish'],
};

async function seedSaves(server, { members, listings }) {
  setClockToPast(server, 55 * MINUTE_MS);
  for (const [memberKey, listingKeys] of Object.entries(SAVED_LISTINGS_BY_MEMBER)) {
    for (const listingKey of listingKeys) {
      await createSave(members[memberKey], listings[listingKey]);
      server.clock.advance(5 * MINUTE_MS);
    }
  }
}

export async function seedDeck(server, { members, listings }) {
  const closedListing = await seedListing(server, {
    owner: members.rosa,
    category: 'gift',
    title: 'Jigsaw puzzles, 1,000 pieces',
    description: 'Three of them, each done once. Nothing missing.',
    ageHours: 150,
    photos: ['puzzle-piece blue'],
  });
  await closeListing(closedListing);

  await seedSaves(server, { members, listings });
  // Rosa's like of any of Maximiliana's listings will be mutual.
  await createLike(members.maximiliana, listings.starter);

  server.clock.reset();
  await server.runScheduledJob('send-check-ins');
  return { closedListing };
}
