import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createReview,
} from '@stoopside/dev/testing/factories/requests';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const listTimeline = async (member) => (await member.api.get('/me/timeline')).body.items;

async function completeExchange(listingFields, requestFields) {
  const listing = await createListing(server, { title: 'Ladder', ...listingFields });
  return createCompletedRequest(server, { listing, ...requestFields });
}

describe('GET /me/timeline', () => {
  it.each([
    ['give', 'owner', { given: { title: 'Ladder' }, received: null }],
    ['give', 'requester', { given: null, received: { title: 'Ladder' } }],
    ['ask', 'owner', { given: null, received: { title: 'Ladder' } }],
    ['ask', 'requester', { given: { title: 'Ladder' }, received: null }],
  ])('shows a gift of kind %s to the %s as %j', async (kind, role, expectedEntry) => {
    const exchangeRequest = await completeExchange({ kind });

    expect(await listTimeline(exchangeRequest[role])).toMatchObject([expectedEntry]);
  });

  it.each([
    ['owner', { given: { title: 'Ladder' }, received: { title: null }, terms: 'A pie' }],
    ['requester', { given: { title: null }, received: { title: 'Ladder' }, terms: 'A pie' }],
  ])('shows a trade to the %s as both given and received', async (role, expectedEntry) => {
    const exchangeRequest = await completeExchange({}, { terms: 'A pie' });

    expect(await listTimeline(exchangeRequest[role])).toMatchObject([expectedEntry]);
  });

  it.each(['good', 'gift'])('names the listing offered in return for a %s', async (category) => {
    const offeredListing = await createListing(server, { title: 'Tent' });

    const { owner } = await completeExchange({ category }, { offeredListing });

    expect(await listTimeline(owner)).toMatchObject([{ received: { title: 'Tent' } }]);
  });

  it('marks a loan', async () => {
    const returnDueAt = addDuration(server.clock.now(), 7 * DAY_MS);

    const { owner } = await completeExchange({ isLoan: true }, { returnDueAt });

    expect(await listTimeline(owner)).toMatchObject([{ given: { isLoan: true } }]);
  });

  it('omits an exchange that is not done', async () => {
    const { owner } = await createAcceptedRequest(server);

    expect(await listTimeline(owner)).toEqual([]);
  });

  it("shows the receiver's thank-you to the giver", async () => {
    const exchangeRequest = await completeExchange();

    await createReview(exchangeRequest.requester, exchangeRequest, { thankYou: 'So kind!' });

    expect(await listTimeline(exchangeRequest.owner)).toMatchObject([{ thankYou: 'So kind!' }]);
  });

  it("keeps the entry without a blocked member's name or words", async () => {
    const exchangeRequest = await completeExchange();
    const { owner, requester } = exchangeRequest;
    await createReview(requester, exchangeRequest, { thankYou: 'So kind!' });

    await createBlock(owner, requester);

    expect(await listTimeline(owner)).toMatchObject([{ otherProfile: null, thankYou: null }]);
  });

  it('puts the older exchange on the next page', async () => {
    const { id: olderId, owner } = await completeExchange();
    server.clock.advance(DAY_MS);
    await completeExchange({ owner });
    const { nextCursor } = (await owner.api.get('/me/timeline?limit=1')).body;

    const { body } = await owner.api.get(`/me/timeline?cursor=${nextCursor}`);

    expect(body.items).toMatchObject([{ id: olderId }]);
  });
});

describe("a profile's totals", () => {
  async function getTotals({ id }) {
    const viewer = await createActiveProfile(server);
    return (await viewer.api.get(`/profiles/${id}`)).body;
  }

  it('count a gift in one direction', async () => {
    const { owner } = await completeExchange();

    expect(await getTotals(owner)).toMatchObject({ givenCount: 1, receivedCount: 0 });
  });

  it('count a trade in both directions', async () => {
    const { owner } = await completeExchange({}, { terms: 'A pie' });

    expect(await getTotals(owner)).toMatchObject({ givenCount: 1, receivedCount: 1 });
  });

  it('count each neighbor once', async () => {
    const { owner, requester } = await completeExchange();
    await completeExchange({ owner: requester }, { requester: owner });

    expect((await getTotals(owner)).neighborCount).toBe(1);
  });
});
