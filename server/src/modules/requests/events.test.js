import {
  applyRequestAction,
  createAcceptedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('a new request', () => {
  it('notifies the owner with the note and the path of the chat', async () => {
    const { owner, chatId } = await createExchangeRequest(server, { note: 'For my stairwell' });

    expect(await listStoredNotifications(server, owner)).toEqual([
      {
        type: 'request_created',
        path: `chats/${chatId}`,
        params: { title: 'Step ladder', text: 'For my stairwell' },
      },
    ]);
  });
});

describe('changed terms', () => {
  it('notify the owner', async () => {
    const { id, owner, requester } = await createExchangeRequest(server);

    await requester.api.patch(`/requests/${id}`, { terms: 'A loaf' });

    expect(await listStoredNotifications(server, owner)).toContainEqual(
      expect.objectContaining({ type: 'request_terms_changed' }),
    );
  });
});

describe.each([
  ['request_accepted', createExchangeRequest, 'accept', 'owner', 'requester'],
  ['request_declined', createExchangeRequest, 'decline', 'owner', 'requester'],
  ['request_cancelled', createExchangeRequest, 'cancel', 'requester', 'owner'],
  ['request_called_off', createAcceptedRequest, 'cancel', 'owner', 'requester'],
  ['request_completed', createAcceptedRequest, 'complete', 'requester', 'owner'],
])('%s', (kind, createRequest, action, actorRole, otherRole) => {
  it("is the chat's last message, from the actor", async () => {
    const exchangeRequest = await createRequest(server);
    const actor = exchangeRequest[actorRole];

    await applyRequestAction(actor, exchangeRequest, action);

    const { body } = await actor.api.get(`/chats/${exchangeRequest.chatId}`);
    expect(body.lastMessage).toMatchObject({
      kind,
      senderId: actor.id,
      requestId: exchangeRequest.id,
    });
  });

  it('notifies the other party', async () => {
    const exchangeRequest = await createRequest(server);

    await applyRequestAction(exchangeRequest[actorRole], exchangeRequest, action);

    expect(await listStoredNotifications(server, exchangeRequest[otherRole])).toContainEqual(
      expect.objectContaining({ type: kind }),
    );
  });

  it('emits request:update to the other party', async () => {
    const exchangeRequest = await createRequest(server);
    const socket = await connectSocket(server, exchangeRequest[otherRole]);
    const update = waitForEvent(socket, 'request:update');

    const { id, status } = await applyRequestAction(
      exchangeRequest[actorRole],
      exchangeRequest,
      action,
    );

    expect(await update).toMatchObject({ id, status });
  });
});

describe('accepting another request for the listing', () => {
  it('emits request:update for the request that stays pending', async () => {
    const { id, listing, requester } = await createExchangeRequest(server);
    const update = waitForEvent(await connectSocket(server, requester), 'request:update');

    await createAcceptedRequest(server, { listing });

    expect(await update).toMatchObject({ id, status: 'pending' });
  });
});
