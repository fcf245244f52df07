import { createSavedSearch } from '../testing/factories/search.js';
import { seedListing } from './listings.js';

/** Rosa and Dev could swap her sourdough starter for his tent, and two neighbors ask for a ladder. */
export async function seedMatches(server, { members: { rosa, dev, amara } }) {
  const tentAsk = await seedListing(server, {
    owner: rosa,
    kind: 'ask',
    title: 'A tent for one weekend',
    description: "My niece's first night under the stars. I'll air it out before I bring it back.",
    ageHours: 30,
    photos: ['camping blue'],
  });
  await seedListing(server, {
    owner: dev,
    kind: 'ask',
    title: 'Looking for sourdough starter',
    description: 'Mine did not survive the move. A spoonful is plenty.',
    ageHours: 33,
    photos: ['baguette-bread purple'],
  });
  await seedListing(server, {
    owner: amara,
    kind: 'ask',
    title: 'Ladder to hang a mural',
    description: 'The kids painted it, and the wall is nine feet high.',
    ageHours: 50,
    photos: ['ladder pink'],
  });
  for (const query of ['record player', 'guitar']) {
    await createSavedSearch(rosa, query);
  }
  return { tentAsk };
}
