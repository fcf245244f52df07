import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createReview,
} from '@stoopside/dev/testing/factories/requests';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const THANK_YOU = 'It fits perfectly.';
const server = setUpTestServer();

function postReview(reviewer, { id }, fields) {
  return reviewer.api.post('/reviews', { requestId: id, wouldAgain: true, ...fields });
}

describe('POST /reviews', () => {
  it.each(['owner', 'requester'])(
    'accepts the review of the %s in a read-only chat',
    async (role) => {
      const exchange = await createCompletedRequest(server);
      server.clock.advance(15 * DAY_MS);

      expect((await postReview(exchange[role], exchange)).status).toBe(201);
    },
  );

  it('returns 409 before the exchange is done', async () => {
    const exchange = await createAcceptedRequest(server);

    expect((await postReview(exchange.owner, exchange)).status).toBe(409);
  });

  it('returns 409 for a changed second answer', async () => {
    const exchange = await createCompletedRequest(server);
    await createReview(exchange.owner, exchange);

    expect((await postReview(exchange.owner, exchange, { wouldAgain: false })).status).toBe(409);
  });

  it('changes nothing in the request that the other party reads', async () => {
    const exchange = await createCompletedRequest(server);
    const getOwnerView = async () =>
      (await exchange.owner.api.get(`/requests/${exchange.id}`)).body;
    const viewBeforeReview = await getOwnerView();

    await createReview(exchange.requester, exchange, { wouldAgain: false });

    expect(await getOwnerView()).toEqual(viewBeforeReview);
  });
});

describe('a thank-you', () => {
  it.each([
    ['give', 'requester', 'owner'],
    ['ask', 'owner', 'requester'],
  ])(
    'on a listing of kind %s goes from the %s to the %s',
    async (kind, receiverRole, giverRole) => {
      const gift = await createCompletedRequest(server, {
        listing: await createListing(server, { kind }),
      });

      await createReview(gift[receiverRole], gift, { thankYou: THANK_YOU });

      expect((await gift[giverRole].api.get(`/requests/${gift.id}`)).body.thankYou).toBe(THANK_YOU);
    },
  );

  it('is refused from the giver', async () => {
    const gift = await createCompletedRequest(server);

    const { body } = await postReview(gift.owner, gift, { thankYou: THANK_YOU });

    expect(body.code).toBe('not_gift_receiver');
  });

  it('is refused for a trade', async () => {
    const trade = await createCompletedRequest(server, { terms: 'A loaf' });

    const { body } = await postReview(trade.requester, trade, { thankYou: THANK_YOU });

    expect(body.code).toBe('not_gift_receiver');
  });

  it('notifies the giver once after a double tap in a read-only chat', async () => {
    const gift = await createCompletedRequest(server);
    server.clock.advance(15 * DAY_MS);
    const sendThankYou = () => createReview(gift.requester, gift, { thankYou: THANK_YOU });

    await Promise.all([sendThankYou(), sendThankYou()]);

    const notifications = await listStoredNotifications(server, gift.owner);
    expect(notifications.filter(({ type }) => type === 'thank_you')).toMatchObject([
      { params: { text: THANK_YOU } },
    ]);
  });

  it('returns 404 after the giver has blocked the receiver', async () => {
    const gift = await createCompletedRequest(server);
    await createBlock(gift.owner, gift.requester);

    expect((await postReview(gift.requester, gift, { thankYou: THANK_YOU })).status).toBe(404);
  });
});

describe('wouldAgainCount of a profile', () => {
  async function reviewOwner(owner, { requester, wouldAgain = true } = {}) {
    const exchange = await createCompletedRequest(server, { owner, requester });
    await createReview(exchange.requester, exchange, { wouldAgain });
    return exchange.requester;
  }

  async function getWouldAgainCount({ id, api }) {
    return (await api.get(`/profiles/${id}`)).body.wouldAgainCount;
  }

  it.each([
    [0, [true, true]],
    [2, [true, false, true]],
    [2, [true, false, true, true, true]],
    [5, [true, false, true, true, true, true]],
  ])('is %i after distinct reviewers answer %j', async (expectedCount, answers) => {
    const owner = await createActiveProfile(server);

    for (const wouldAgain of answers) {
      await reviewOwner(owner, { wouldAgain });
    }

    expect(await getWouldAgainCount(owner)).toBe(expectedCount);
  });

  it("does not change with a repeat reviewer's answer", async () => {
    const owner = await createActiveProfile(server);
    const requester = await reviewOwner(owner, { wouldAgain: false });
    await reviewOwner(owner);
    await reviewOwner(owner);

    await reviewOwner(owner, { requester, wouldAgain: true });

    expect(await getWouldAgainCount(owner)).toBe(2);
  });

  it('counts three concurrent reviewers', async () => {
    const owner = await createActiveProfile(server);
    const exchanges = await Promise.all(
      [1, 2, 3].map(() => createCompletedRequest(server, { owner })),
    );

    await Promise.all(exchanges.map((exchange) => createReview(exchange.requester, exchange)));

    expect(await getWouldAgainCount(owner)).toBe(3);
  });
});
