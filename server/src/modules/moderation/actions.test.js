import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import {
  applyModerationAction,
  createModeratorProfile,
  createReport,
  moderateTarget,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe.each([
  ['listing', createListing],
  ['find', createFind],
  ['event', createEvent],
  ['organization', createOrganization],
])('a removed %s', (targetType, createTarget) => {
  it('returns 404', async () => {
    const target = await createTarget(server);

    const { moderator } = await moderateTarget(server, 'remove', targetType, target);

    expect((await moderator.api.get(`/${targetType}s/${target.id}`)).status).toBe(404);
  });

  it('returns 200 after it is restored', async () => {
    const target = await createTarget(server);
    const { moderator, report } = await moderateTarget(server, 'remove', targetType, target);

    await applyModerationAction(moderator, report, 'restore');

    expect((await moderator.api.get(`/${targetType}s/${target.id}`)).status).toBe(200);
  });
});

describe('removal', () => {
  it("withholds a message's body", async () => {
    const { id, message, recipient } = await createUnreadChat(server);
    const report = await createReport(server, {
      reporter: recipient,
      targetType: 'message',
      target: message,
    });

    await applyModerationAction(await createModeratorProfile(server), report, 'remove');

    const { body } = await recipient.api.get(`/chats/${id}/messages`);
    expect(body.items).toMatchObject([{ body: '', isRemoved: true }]);
  });

  it('notifies the author', async () => {
    const listing = await createListing(server);

    await moderateTarget(server, 'remove', 'listing', listing);

    expect(await listStoredNotifications(server, listing.owner)).toMatchObject([
      { type: 'content_removed' },
    ]);
  });

  it("cancels the listing's accepted request", async () => {
    const { id, listing, requester } = await createAcceptedRequest(server);

    await moderateTarget(server, 'remove', 'listing', listing);

    expect((await requester.api.get(`/requests/${id}`)).body.status).toBe('cancelled');
  });

  it("deletes the alerts that quote a find's title", async () => {
    const neighbor = await createActiveProfile(server, { stoopAlerts: true });
    const find = await createFind(server);
    await server.runQueuedJobs();

    await moderateTarget(server, 'remove', 'find', find);

    expect(await listStoredNotifications(server, neighbor)).toEqual([]);
  });

  it('returns 409 for a profile', async () => {
    const member = await createActiveProfile(server);

    await expect(moderateTarget(server, 'remove', 'profile', member)).rejects.toThrow(
      /409.*profile_not_removable/,
    );
  });
});

describe('suspension', () => {
  it("closes the member's socket", async () => {
    const member = await createActiveProfile(server);
    const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');

    await suspendProfile(server, member);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a new socket', async () => {
    const member = await createActiveProfile(server);

    await suspendProfile(server, member);

    await expect(connectSocket(server, member)).rejects.toMatchObject({
      data: { code: 'suspended' },
    });
  });

  it.each([
    ['listing', 'owner', createListing],
    ['find', 'poster', createFind],
    ['event', 'steward', createEvent],
  ])('hides the %s of a suspended %s', async (targetType, authorRole, createTarget) => {
    const target = await createTarget(server);

    const { moderator } = await suspendProfile(server, target[authorRole]);

    expect((await moderator.api.get(`/${targetType}s/${target.id}`)).status).toBe(404);
  });

  it('releases a listing that was promised to the member', async () => {
    const { listing, owner, requester } = await createAcceptedRequest(server);

    await suspendProfile(server, requester);

    expect((await owner.api.get(`/listings/${listing.id}`)).body.status).toBe('available');
  });

  it('ends with unsuspend, after which the same token reads the listing again', async () => {
    const { id, owner } = await createListing(server);
    const { moderator, report } = await suspendProfile(server, owner);

    await applyModerationAction(moderator, report, 'unsuspend');

    expect((await owner.api.get(`/listings/${id}`)).status).toBe(200);
  });
});
