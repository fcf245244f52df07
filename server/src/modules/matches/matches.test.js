import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { assert, asyncProperty, string } from 'fast-check';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listMatchingTitles(viewer, params) {
  const queryString = new URLSearchParams({ kind: 'ask', title: 'A ladder', ...params });
  const { items } = await requireSuccess(viewer.api.get(`/matches?${queryString}`));
  return items.map(({ title }) => title);
}

describe('title matching', () => {
  it.each([
    ['filler', 'Looking for a toaster, please', 'Free toaster'],
    ['a plural', 'Need chairs', 'Folding chair'],
    ['a synonym', 'Couch', 'Sleeper sofa'],
    ['a purpose after the item', 'Ladder for painting a ceiling', 'Step ladder'],
    ['a description after a comma', 'Bike', 'Bicycle, new tires'],
    ['a container', 'Novels', 'Box of novels'],
    ['a verb before its object', 'Someone to fix my lamp', 'Lamp repair'],
    ['Spanish word order', 'Busco una silla', 'Silla de oficina'],
  ])('matches across %s: "%s" and "%s"', async (_, askTitle, giveTitle) => {
    await createListing(server, { title: giveTitle });
    const viewer = await createActiveProfile(server);

    expect(await listMatchingTitles(viewer, { title: askTitle })).toEqual([giveTitle]);
  });

  it.each([
    ['a modifier', 'Coffee table', 'Coffee maker'],
    ['the item that an accessory is for', 'Bike', 'Bike lock'],
    ['the last word of two compounds', 'Sewing machine', 'Washing machine'],
    ['a word outside the item', 'Stroller', 'Cup holder for a stroller'],
    ['filler', 'Free please', 'Free please'],
  ])('does not match on %s alone: "%s" and "%s"', async (_, askTitle, giveTitle) => {
    await createListing(server, { title: giveTitle });
    const viewer = await createActiveProfile(server);

    expect(await listMatchingTitles(viewer, { title: askTitle })).toEqual([]);
  });

  it('stores a listing with an arbitrary title without a server error', async () => {
    const member = await createActiveProfile(server);

    await assert(
      asyncProperty(string({ unit: 'binary', maxLength: 80, size: 'max' }), async (title) => {
        const listing = { kind: 'give', category: 'good', title };
        expect((await member.api.post('/listings', listing)).status).toBeLessThan(500);
      }),
      { seed: 8, numRuns: 40, examples: [['?!?'], ['ßßß']] },
    );
  });
});

describe('GET /matches', () => {
  it('returns only Asks for a Give', async () => {
    await createListing(server, { kind: 'ask', title: 'A tall ladder' });
    await createListing(server, { kind: 'give', title: 'Spare ladder' });
    const viewer = await createActiveProfile(server);

    expect(await listMatchingTitles(viewer, { kind: 'give' })).toEqual(['A tall ladder']);
  });

  it("omits the viewer's own listing", async () => {
    const { owner } = await createListing(server);

    expect(await listMatchingTitles(owner)).toEqual([]);
  });

  it("omits a blocked member's listing", async () => {
    const { owner } = await createListing(server);
    const viewer = await createActiveProfile(server);
    await createBlock(viewer, owner);

    expect(await listMatchingTitles(viewer)).toEqual([]);
  });

  it('omits a listing outside the browse radius', async () => {
    await createListing(server);
    const viewer = await createActiveProfile(server, { home: offsetFromHome({ northM: -4000 }) });

    expect(await listMatchingTitles(viewer)).toEqual([]);
  });

  it('follows an edited title', async () => {
    const { id, owner } = await createListing(server, { title: 'Step stool' });
    await requireSuccess(owner.api.patch(`/listings/${id}`, { title: 'Step ladder' }));

    expect(await listMatchingTitles(await createActiveProfile(server))).toEqual(['Step ladder']);
  });

  it('pages by recent activity', async () => {
    await createListing(server, { title: 'Old ladder' });
    server.clock.advance(MINUTE_MS);
    await createListing(server, { title: 'New ladder' });
    const viewer = await createActiveProfile(server);
    const { nextCursor } = (await viewer.api.get('/matches?kind=ask&title=ladder&limit=1')).body;

    expect(await listMatchingTitles(viewer, { cursor: nextCursor })).toEqual(['Old ladder']);
  });
});
