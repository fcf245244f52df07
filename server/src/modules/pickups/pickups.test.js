import { listRequestMessageKinds } from '@stoopside/dev/testing/exchangeState';
import {
  applyRequestAction,
  createAcceptedRequest,
  createConfirmedPickup,
  createExchangeRequest,
  proposePickup,
} from '@stoopside/dev/testing/factories/requests';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const TIMES = ['2027-01-09T15:00:00.000Z', '2027-01-09T19:00:00.000Z', '2027-01-10T16:00:00.000Z'];
const SPOT = 'Side door of 412 Dean St';
const server = setUpTestServer();

function putProposal(member, { id }, times = TIMES) {
  return member.api.put(`/requests/${id}/pickup`, { times, spot: SPOT });
}

function postConfirmation(member, { id }, time = TIMES[1]) {
  return member.api.post(`/requests/${id}/pickup/confirm`, { version: 1, time });
}

async function createExchangeWithProposal() {
  const exchange = await createAcceptedRequest(server);
  await proposePickup(exchange.owner, exchange, { times: TIMES, spot: SPOT });
  return exchange;
}

describe('PUT /requests/:id/pickup', () => {
  it.each(['owner', 'requester'])('stores the times of the %s in order', async (role) => {
    const exchange = await createAcceptedRequest(server);

    const { body } = await putProposal(exchange[role], exchange, TIMES.toReversed());

    expect(body.pickup).toEqual({
      version: 1,
      proposerId: exchange[role].id,
      times: TIMES,
      spot: SPOT,
      confirmedTime: null,
    });
  });

  it.each([
    ['no time', []],
    ['a fourth time', [...TIMES, '2027-01-11T16:00:00.000Z']],
    ['a past time', ['2027-01-05T16:00:00.000Z']],
  ])('returns 400 for %s', async (_, times) => {
    const exchange = await createAcceptedRequest(server);

    expect((await putProposal(exchange.owner, exchange, times)).status).toBe(400);
  });

  it('returns 409 for a pending request', async () => {
    const pending = await createExchangeRequest(server);

    expect((await putProposal(pending.owner, pending)).status).toBe(409);
  });

  it('replaces a confirmed pickup', async () => {
    const exchange = await createAcceptedRequest(server);
    await createConfirmedPickup(exchange, { time: TIMES[0] });

    const { body } = await putProposal(exchange.requester, exchange);

    expect(body.pickup).toMatchObject({ version: 2, confirmedTime: null });
  });

  it('notifies the other party once after a double tap', async () => {
    const exchange = await createAcceptedRequest(server);

    await Promise.all([
      putProposal(exchange.owner, exchange),
      putProposal(exchange.owner, exchange),
    ]);

    const notifications = await listStoredNotifications(server, exchange.requester);
    expect(notifications.filter(({ type }) => type === 'pickup_proposed')).toHaveLength(1);
  });
});

describe('POST /requests/:id/pickup/confirm', () => {
  it('stores the time that the other party picked', async () => {
    const exchange = await createExchangeWithProposal();

    const { body } = await postConfirmation(exchange.requester, exchange);

    expect(body.pickup.confirmedTime).toBe(TIMES[1]);
  });

  it('returns 403 to the proposer', async () => {
    const exchange = await createExchangeWithProposal();

    expect((await postConfirmation(exchange.owner, exchange)).status).toBe(403);
  });

  it('refuses a time that was not proposed', async () => {
    const exchange = await createExchangeWithProposal();

    const { body } = await postConfirmation(exchange.requester, exchange, '2027-01-20T16:00:00Z');

    expect(body.code).toBe('unknown_pickup_time');
  });

  it('refuses the version of a proposal whose spot has changed', async () => {
    const exchange = await createExchangeWithProposal();
    await proposePickup(exchange.owner, exchange, { times: TIMES, spot: 'The library steps' });

    const { body } = await postConfirmation(exchange.requester, exchange);

    expect(body.code).toBe('stale_pickup');
  });

  it('posts one message after a double tap', async () => {
    const exchange = await createExchangeWithProposal();

    await Promise.all([
      postConfirmation(exchange.requester, exchange),
      postConfirmation(exchange.requester, exchange),
    ]);

    const kinds = await listRequestMessageKinds(server, exchange);
    expect(kinds.filter((kind) => kind === 'pickup_confirmed')).toHaveLength(1);
  });
});

describe('the spot', () => {
  it.each(['complete', 'cancel'])(
    'is in no pickup, message or notification after %s',
    async (action) => {
      const exchange = await createExchangeWithProposal();

      await applyRequestAction(exchange.requester, exchange, action);

      const rows = await server.db.queryRows(sql`
      SELECT pickups::text FROM pickups
      UNION ALL SELECT messages::text FROM messages
      UNION ALL SELECT notifications::text FROM notifications`);
      expect(JSON.stringify(rows)).not.toContain(SPOT);
    },
  );
});
