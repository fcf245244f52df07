// A client that lost a response sends the create again, possibly long after the first attempt.
import { randomUUID } from 'node:crypto';
import { createMessage, createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgAsk,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createCompletedRequest,
  createExchangeRequest,
  createReview,
} from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import {
  createBlock,
  createReport,
  moderateTarget,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { createVouch } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

// Each creates the row `id` as the steward of `organization`, and rejects unless the status is 2xx.
const CREATE_BY_TYPE = {
  listing: (id, { id: orgId, steward }) => createListing(server, { id, orgId, owner: steward }),
  find: (id, { steward }) => createFind(server, { id, poster: steward }),
  event: (id, organization) => createEvent(server, { id, organization }),
  orgAsk: (id, organization) => createOrgAsk(server, { id, organization }),
  organization: (id, { steward }) => createOrganization(server, { id, steward }),
};

/** Creates a row, and resolves to its `id` and `organization`, and to `replayCreate`. */
async function createReplayableRow(type) {
  const id = randomUUID();
  const members = [await createActiveProfile(server)];
  const organization = await createOrganization(server, { members });
  await CREATE_BY_TYPE[type](id, organization);
  return { id, organization, replayCreate: () => CREATE_BY_TYPE[type](id, organization) };
}

describe('a replayed create', () => {
  it.each(['listing', 'find', 'event', 'organization'])(
    'returns the %s that a moderator removed',
    async (type) => {
      const { id, replayCreate } = await createReplayableRow(type);
      await moderateTarget(server, 'remove', type, { id });

      expect(await replayCreate()).toMatchObject({ id });
    },
  );

  it.each(['listing', 'event', 'orgAsk'])(
    'returns the %s of an organization that a moderator removed',
    async (type) => {
      const { id, organization, replayCreate } = await createReplayableRow(type);
      await moderateTarget(server, 'remove', 'organization', organization);

      expect(await replayCreate()).toMatchObject({ id });
    },
  );

  it.each(['listing', 'event', 'orgAsk'])(
    'returns the %s of an organization that its author has left',
    async (type) => {
      const { id, organization, replayCreate } = await createReplayableRow(type);
      const { id: orgId, steward } = organization;
      await requireSuccess(steward.api.delete(`/organizations/${orgId}/members/${steward.id}`));

      expect(await replayCreate()).toMatchObject({ id });
    },
  );

  it('returns the listing that a steward hid', async () => {
    const organization = await createOrganization(server);
    const fields = { owner: await createOrgMember(server, organization), orgId: organization.id };
    const { id } = await createListing(server, fields);
    await requireSuccess(organization.steward.api.post(`/listings/${id}/hide`));

    expect(await createListing(server, { ...fields, id })).toMatchObject({ id, status: 'hidden' });
  });

  it('does not restore a removed listing', async () => {
    const { id, replayCreate } = await createReplayableRow('listing');
    const { moderator } = await moderateTarget(server, 'remove', 'listing', { id });

    await replayCreate();

    expect((await moderator.api.get(`/listings/${id}`)).status).toBe(404);
  });

  it('returns the report whose target was removed', async () => {
    const { id, reporter, target } = await createReport(server);
    await moderateTarget(server, 'remove', 'listing', target);

    expect(await createReport(server, { id, reporter, target })).toMatchObject({ id });
  });
});

describe.each([
  ['has blocked the author', createBlock],
  ['is suspended', (otherMember) => suspendProfile(server, otherMember)],
  ['has deleted their account', (otherMember) => requireSuccess(otherMember.api.delete('/me'))],
])('a replayed create, once the other member %s,', (_, endContact) => {
  it('returns the message', async () => {
    const chat = await createUnreadChat(server);
    await endContact(chat.recipient, chat.sender);

    expect(await createMessage(chat, { id: chat.message.id })).toEqual(chat.message);
  });

  it("returns the request without the other member's name", async () => {
    const { id, listing, owner, requester } = await createExchangeRequest(server);
    await endContact(owner, requester);

    const { body } = await requester.api.post('/requests', { id, listingId: listing.id });

    expect(body).toMatchObject({ id, owner: { username: null, displayName: null } });
  });

  it('returns the review', async () => {
    const exchange = await createCompletedRequest(server);
    const review = await createReview(exchange.requester, exchange);
    await endContact(exchange.owner, exchange.requester);

    expect(await createReview(exchange.requester, exchange)).toEqual(review);
  });

  it('returns the vouch', async () => {
    const { id, voucher, newMember } = await createVouch(server);
    await endContact(newMember, voucher);

    const { body } = await voucher.api.post('/vouches', { id, token: newMember.vouchToken });

    expect(body).toMatchObject({ id });
  });
});
