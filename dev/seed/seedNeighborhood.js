import { seedDeck } from './deck.js';
import { seedEvents } from './events.js';
import { seedExchanges } from './exchanges.js';
import { seedFinds } from './finds.js';
import { seedListings } from './listings.js';
import { seedMatches } from './matches.js';
import { seedMembers } from './members.js';
import { seedOrganizations } from './organizations.js';
import { seedPlaces } from './places.js';
import { seedSafety } from './safety.js';

/** Fills an empty database with a Brooklyn neighborhood through the API, and resolves to what it made. */
export async function seedNeighborhood(server) {
  const seed = {};
  seed.members = await seedMembers(server);
  seed.listings = await seedListings(server, seed);
  seed.organizations = await seedOrganizations(server, seed);
  seed.deck = await seedDeck(server, seed);
  seed.exchanges = await seedExchanges(server, seed);
  seed.places = await seedPlaces(server, seed);
  seed.finds = await seedFinds(server, seed);
  seed.events = await seedEvents(server, seed);
  seed.matches = await seedMatches(server, seed);
  seed.safety = await seedSafety(server, seed);

  server.clock.reset();
  await server.runQueuedJobs();
  return seed;
}
