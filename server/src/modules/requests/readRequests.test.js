import {
  applyRequestAction,
  createCompletedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const getIds = ({ items }) => items.map(({ id }) => id);

async function createTwoRequests() {
  const older = await createExchangeRequest(server);
  server.clock.advance(MINUTE_MS);
  const newer = await createExchangeRequest(server, { listing: older.listing });
  return { older, newer, owner: older.owner, path: `/listings/${older.listingId}/requests` };
}

describe('GET /requests/:id', () => {
  it('returns 404 to a member who is not a party', async () => {
    const { older, newer } = await createTwoRequests();

    expect((await newer.requester.api.get(`/requests/${older.id}`)).status).toBe(404);
  });

  it('returns 404 to a party whom the other has blocked', async () => {
    const { id, owner, requester } = await createCompletedRequest(server);
    await createBlock(owner, requester);

    expect((await requester.api.get(`/requests/${id}`)).status).toBe(404);
  });
});

describe('GET /listings/:id/requests', () => {
  it('lists every request for the owner, oldest first', async () => {
    const { older, newer, owner, path } = await createTwoRequests();

    const { body } = await owner.api.get(path);

    expect(getIds(body)).toEqual([older.id, newer.id]);
  });

  it('continues after a cursor', async () => {
    const { newer, owner, path } = await createTwoRequests();
    const { nextCursor } = (await owner.api.get(`${path}?limit=1`)).body;

    const { body } = await owner.api.get(`${path}?cursor=${nextCursor}`);

    expect(getIds(body)).toEqual([newer.id]);
  });

  it('omits a declined request for state=open', async () => {
    const { older, newer, owner, path } = await createTwoRequests();
    await applyRequestAction(owner, older, 'decline');

    const { body } = await owner.api.get(`${path}?state=open`);

    expect(getIds(body)).toEqual([newer.id]);
  });

  it('lists only their own request for a requester', async () => {
    const { newer, path } = await createTwoRequests();

    const { body } = await newer.requester.api.get(path);

    expect(getIds(body)).toEqual([newer.id]);
  });
});
