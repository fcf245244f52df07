import { getThumbnailUrl } from '@stoopside/domain/media';
import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
  signIn,
} from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
} from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it, vi } from 'vitest';
import { deleteAccount } from './deletionService.js';

const server = setUpTestServer();

const requestDeletion = (member) => requireSuccess(member.api.delete('/me'));

describe('DELETE /me', () => {
  it("revokes a pending member's token", async () => {
    const member = await createPendingProfile(server);

    await requestDeletion(member);

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it("closes the member's socket", async () => {
    const member = await createActiveProfile(server);
    const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');

    await requestDeletion(member);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('lets the same email join again as a new account', async () => {
    const member = await createActiveProfile(server);

    await requestDeletion(member);

    expect((await signIn(server, member.email)).isNew).toBe(true);
  });

  it.each([
    ['photo', (url) => url],
    ['thumbnail', getThumbnailUrl],
  ])('deletes the %s file of an upload', async (_, getFileUrl) => {
    const { poster, photoUrls } = await createFind(server);

    await requestDeletion(poster);

    await server.runQueuedJobs();
    const { status } = await server.visitorApi.get(new URL(getFileUrl(photoUrls[0])).pathname);
    expect(status).toBe(404);
  });

  it("deletes the alerts that quote the member's find", async () => {
    const neighbor = await createActiveProfile(server, { stoopAlerts: true });
    const { poster } = await createFind(server);
    await server.runQueuedJobs();

    await requestDeletion(poster);

    expect((await neighbor.api.get('/notifications')).body.items).toEqual([]);
  });

  it('is finished by a job after a database error interrupts the erasure', async () => {
    const member = await createActiveProfile(server);
    vi.spyOn(server.db, 'execute').mockRejectedValueOnce(new Error('Connection terminated'));
    await expect(deleteAccount(server.context, member.id)).rejects.toThrow('Connection terminated');

    await server.runQueuedJobs();

    expect((await signIn(server, member.email)).isNew).toBe(true);
  });

  it("does not deadlock with another member's simultaneous writes", async () => {
    const { chatId, listingId, owner, requester } = await createAcceptedRequest(server);

    const responses = await Promise.all([
      owner.api.delete('/me'),
      requester.api.post('/likes', { listingId }),
      requester.api.post(`/chats/${chatId}/messages`, { body: 'Hello' }),
      requester.api.post('/blocks', { profileId: owner.id }),
    ]);

    expect(responses.map(({ status }) => status)).not.toContain(500);
  });

  it('releases a listing that was promised to the member', async () => {
    const { listing, owner, requester } = await createAcceptedRequest(server);

    await requestDeletion(requester);

    expect((await owner.api.get(`/listings/${listing.id}`)).body.status).toBe('available');
  });

  it("cancels an accepted request on the member's listing", async () => {
    const { id, owner, requester } = await createAcceptedRequest(server);

    await requestDeletion(owner);

    expect((await requester.api.get(`/requests/${id}`)).body.status).toBe('cancelled');
  });

  it("keeps the other party's chat, read-only and without a name", async () => {
    const { sender, recipient } = await createUnreadChat(server);

    await requestDeletion(sender);

    expect((await recipient.api.get('/chats')).body.items).toMatchObject([
      { isReadOnly: true, otherProfile: { displayName: null } },
    ]);
  });

  it("keeps the other party's timeline entry, without a name", async () => {
    const { owner, requester } = await createCompletedRequest(server);

    await requestDeletion(owner);

    expect((await requester.api.get('/me/timeline')).body.items).toMatchObject([
      { received: { title: 'Step ladder' }, otherProfile: null },
    ]);
  });

  it('passes stewardship to the longest-standing member', async () => {
    const organization = await createOrganization(server);
    const firstMember = await createOrgMember(server, organization);
    await createOrgMember(server, organization);

    await requestDeletion(organization.steward);

    expect((await firstMember.api.get(`/organizations/${organization.id}`)).body.role).toBe(
      'steward',
    );
  });

  it('keeps an event of an organization that still has members', async () => {
    const event = await createEvent(server);
    const orgMember = await createOrgMember(server, event.organization);

    await requestDeletion(event.steward);

    expect((await orgMember.api.get(`/events/${event.id}`)).status).toBe(200);
  });

  it("does not republish an event that its host's suspension hid", async () => {
    const event = await createEvent(server);
    const orgMember = await createOrgMember(server, event.organization);
    await suspendProfile(server, event.steward);

    await requestDeletion(event.steward);

    expect((await orgMember.api.get(`/events/${event.id}`)).status).toBe(404);
  });
});
