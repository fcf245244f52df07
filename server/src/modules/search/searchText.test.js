import { createListing } from '@stoopside/dev/testing/factories/listings';
import { listSearchTitles, searchAs } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { assert, asyncProperty, string } from 'fast-check';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('search text', () => {
  it.each([
    ['case', 'LADDER', 'Step ladder'],
    ['an accent in the title', 'cafe', 'Café table'],
    ['an accent in the query', 'café', 'Cafe table'],
    ['a combining accent', 'cafe\u0301 table', 'Café table'],
    ['a plural query', 'chairs', 'Oak chair'],
    ['a plural title', 'chair oak', 'Oak chairs'],
    ['a plural in -ies', 'battery', 'AA batteries'],
    ['an irregular plural query', 'knives', 'Bread knife'],
    ['an irregular plural title', 'shelf', 'Pine shelves'],
    ['a Spanish plural', 'colchones', 'Colchón doble'],
    ['a curly apostrophe', 'kid’s bike', "Kid's bike"],
    ['a straight apostrophe', "o'keeffe", 'O’Keeffe print'],
    ['a missing apostrophe', 'mens coat', 'Men’s coat'],
    ['a half-typed last word', 'oak cha', 'Oak dining chair'],
    ['a prefix longer than the stem', 'runni', 'Running shoes'],
    ['a hyphen', 'tune ups', 'Bike tune-ups'],
    ['a slash', 'dresser', 'Desk/dresser'],
    ['word order', 'table coffee', 'Coffee table'],
    ['a synonym in the query', 'couch', 'Gray sofa'],
    ['a synonym in the title', 'bike', 'Blue bicycle'],
    ['filler words', 'a free ladder', 'Step ladder'],
    ['a stop word as the only word', 'can', 'Watering can'],
    ['another script', 'стул', 'Стул из дуба'],
    ['operators around a word', '!(ladder:*) & |', 'Step ladder'],
  ])('matches exactly across %s: "%s" finds "%s"', async (_, query, title) => {
    const { owner } = await createListing(server, { title });

    expect(await searchAs(owner, query)).toMatchObject({
      items: [{ title }],
      isApproximate: false,
    });
  });

  it.each(['%', '_', '*', '.*', '\\', "'", '', 'ladder | sofa', '!sofa', 'ladder OR sofa'])(
    'does not read "%s" as a wildcard or an operator',
    async (query) => {
      const { owner } = await createListing(server, { title: 'Step ladder' });

      expect(await listSearchTitles(owner, query)).toEqual([]);
    },
  );

  it('requires every word', async () => {
    const { owner } = await createListing(server, { title: 'Coffee maker' });

    expect(await listSearchTitles(owner, 'coffee table')).toEqual([]);
  });

  it('finds a listing whose description has a word over the tsvector limit', async () => {
    const description = `${'椅'.repeat(900)} walnut`;
    const { owner, title } = await createListing(server, { description });

    expect(await listSearchTitles(owner, 'walnut')).toEqual([title]);
  });

  it('answers arbitrary text without a server error', async () => {
    const { owner } = await createListing(server);

    await assert(
      asyncProperty(string({ unit: 'binary', maxLength: 80, size: 'max' }), async (query) => {
        const { status } = await owner.api.get(`/search?q=${encodeURIComponent(query)}`);
        expect(status).toBeLessThan(500);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

describe('the close-spelling fallback', () => {
  it.each([
    ['a missing letter', 'matress', 'Queen mattress'],
    ['an extra letter', 'refridgerator', 'Small refrigerator'],
    ['a wrong letter', 'strollar', 'Jogging stroller'],
    ['transposed letters', 'oak chiar', 'Oak chair'],
    ['a misspelled plural', 'chiars', 'Oak chair'],
    ['a plural title', 'chiar', 'Oak chairs'],
    ['swapped vowels', 'bycicle', 'Blue bicycle'],
  ])('matches across %s: "%s" finds "%s"', async (_, query, title) => {
    const { owner } = await createListing(server, { title });

    expect(await searchAs(owner, query)).toMatchObject({ items: [{ title }], isApproximate: true });
  });

  it('is not used when something matches exactly', async () => {
    const { owner } = await createListing(server, { title: 'Pine table' });
    await createListing(server, { owner, title: 'Tale of two cities' });

    expect(await listSearchTitles(owner, 'table')).toEqual(['Pine table']);
  });

  it('continues on the next page', async () => {
    const { owner } = await createListing(server, { title: 'Oak chair' });
    await createListing(server, { owner, title: 'Oak chair' });
    const { nextCursor } = await searchAs(owner, 'chiar', { limit: 1 });

    const page = await searchAs(owner, 'chiar', { limit: 1, cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ title: 'Oak chair' }], isApproximate: true });
  });
});
