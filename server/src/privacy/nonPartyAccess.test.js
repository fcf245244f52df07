import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { listRoutes, sendRouteRequest } from '@stoopside/dev/testing/routes';
import { connectSocket } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

/** Resolves to the distinct statuses that a third member gets from the routes under `urlPrefix`. */
async function listNonPartyStatuses(urlPrefix, id) {
  const otherMember = await createActiveProfile(server);
  const time = addDuration(server.clock.now(), DAY_MS).toISOString();
  // Valid for each of these routes, so that no 400 masks the access check.
  const body = {
    body: 'Hello',
    terms: 'A pie',
    termsVersion: 1,
    times: [time],
    spot: 'The gate',
    time,
    version: 1,
  };
  const routes = listRoutes(server).filter(({ url }) => url.startsWith(urlPrefix));
  const responses = await Promise.all(
    routes.map((route) => sendRouteRequest(otherMember.api, route, { parameter: id, body })),
  );
  return [...new Set(responses.map(({ status }) => status))];
}

describe('a third member who knows the id', () => {
  it('gets 404 from every route of a chat', async () => {
    const { chatId } = await createExchangeRequest(server);

    expect(await listNonPartyStatuses('/chats/:id', chatId)).toEqual([404]);
  });

  it.each([
    ['pending', createExchangeRequest],
    ['accepted', createAcceptedRequest],
    ['done', createCompletedRequest],
  ])('gets 404 from every route of a request that is %s', async (_, createRequest) => {
    const { id } = await createRequest(server);

    expect(await listNonPartyStatuses('/requests/:id', id)).toEqual([404]);
  });

  it('gets 404 for a review of the request', async () => {
    const { id } = await createCompletedRequest(server);
    const otherMember = await createActiveProfile(server);

    const { status } = await otherMember.api.post('/reviews', { requestId: id, wouldAgain: false });

    expect(status).toBe(404);
  });

  it('gets 404 for message:send to the chat', async () => {
    const { chatId } = await createExchangeRequest(server);
    const socket = await connectSocket(server, await createActiveProfile(server));

    const { status } = await socket.emitWithAck('message:send', {
      id: crypto.randomUUID(),
      chatId,
      body: 'Hello',
    });

    expect(status).toBe(404);
  });
});
