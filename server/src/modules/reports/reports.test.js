import { createUnreadChat } from '@stoopside/dev/testing/factories/chats';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createMembersOnlyListing } from '@stoopside/dev/testing/factories/orgListings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createBlock,
  createModeratorProfile,
  createReport,
} from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

function postReport(reporter, targetType, target, fields) {
  return reporter.api.post('/reports', {
    targetType,
    targetId: target.id,
    reason: 'spam',
    ...fields,
  });
}

async function listOpenReports() {
  const moderator = await createModeratorProfile(server);
  return (await moderator.api.get('/moderation/reports')).body.items;
}

describe('the snapshot of a report', () => {
  it.each([
    ['listing', 'Step ladder', (owner) => createListing(server, { owner })],
    ['find', 'Oak chair', (poster) => createFind(server, { poster })],
    [
      'organization',
      'Dean Street Mutual Aid',
      (steward) => createOrganization(server, { steward }),
    ],
    [
      'event',
      'Repair café',
      async (steward) =>
        createEvent(server, { organization: await createOrganization(server, { steward }) }),
    ],
    ['profile', 'Ana R.', (profile) => profile],
  ])('on a %s has its author and the title "%s"', async (targetType, title, createTarget) => {
    const author = await createActiveProfile(server, { displayName: 'Ana R.' });

    await createReport(server, { targetType, target: await createTarget(author) });

    expect(await listOpenReports()).toMatchObject([
      { author: { id: author.id }, snapshot: { title } },
    ]);
  });

  it('on a message has its body', async () => {
    const { message, recipient } = await createUnreadChat(server);

    await postReport(recipient, 'message', message);

    expect(await listOpenReports()).toMatchObject([{ snapshot: { text: message.body } }]);
  });

  it('does not change when the listing is edited', async () => {
    const { target } = await createReport(server);

    await target.owner.api.patch(`/listings/${target.id}`, { title: 'Something else' });

    expect(await listOpenReports()).toMatchObject([{ snapshot: { title: target.title } }]);
  });
});

describe('POST /reports', () => {
  it('returns 404 for a message in a chat of two other members', async () => {
    const { message } = await createUnreadChat(server);

    const { status } = await postReport(await createActiveProfile(server), 'message', message);

    expect(status).toBe(404);
  });

  it("returns 404 for another organization's members-only listing", async () => {
    const listing = await createMembersOnlyListing(server);

    const { status } = await postReport(await createActiveProfile(server), 'listing', listing);

    expect(status).toBe(404);
  });

  it('accepts a message whose sender has blocked the reporter', async () => {
    const { message, sender, recipient } = await createUnreadChat(server);
    await createBlock(sender, recipient);

    const { status } = await postReport(recipient, 'message', message);

    expect(status).toBe(201);
  });

  it("returns 400 for the reporter's own listing", async () => {
    const listing = await createListing(server);

    const response = await postReport(listing.owner, 'listing', listing);

    expect(response).toMatchObject({ status: 400, body: { code: 'cannot_report_self' } });
  });

  it('returns one report to two simultaneous requests', async () => {
    const fields = {
      reporter: await createActiveProfile(server),
      target: await createListing(server),
    };

    const [first, second] = await Promise.all([
      createReport(server, fields),
      createReport(server, fields),
    ]);

    expect(second.id).toBe(first.id);
  });

  it("returns 409 for the id of another member's report", async () => {
    const { id, target } = await createReport(server);

    const { status } = await postReport(await createActiveProfile(server), 'listing', target, {
      id,
    });

    expect(status).toBe(409);
  });

  it('notifies a moderator once, although the report is replayed', async () => {
    const moderator = await createModeratorProfile(server);
    const { id, reporter, target } = await createReport(server);

    await postReport(reporter, 'listing', target, { id });

    expect(await listStoredNotifications(server, moderator)).toMatchObject([
      { type: 'report_created', path: `moderation/reports/${id}` },
    ]);
  });

  it('does not notify the moderator who is reported', async () => {
    const moderator = await createModeratorProfile(server);

    await createReport(server, { targetType: 'profile', target: moderator });

    expect(await listStoredNotifications(server, moderator)).toEqual([]);
  });

  it('returns 429 for the 21st report in a day', async () => {
    const reporter = await createActiveProfile(server);
    const owner = await createActiveProfile(server);
    for (let index = 0; index < 20; index += 1) {
      await createReport(server, { reporter, target: await createListing(server, { owner }) });
    }

    const response = await postReport(reporter, 'profile', owner);

    expect(response).toMatchObject({ status: 429, body: { code: 'report_limit' } });
  });
});
