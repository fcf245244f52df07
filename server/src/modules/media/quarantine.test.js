import { createChat, createMessage } from '@stoopside/dev/testing/factories/chats';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import {
  applyModerationAction,
  createModeratorProfile,
  createReport,
  moderateTarget,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { getThumbnailUrl } from '@stoopside/domain/media';
import { describe, expect, it, vi } from 'vitest';
import { applyModerationAction as applyActionInService } from '../moderation/actionService.js';

const server = setUpTestServer();

const getPhotoStatus = async (url) => (await server.visitorApi.get(url)).status;

async function createAuthorWithUpload() {
  const author = await createActiveProfile(server);
  return { author, url: await createUpload(author) };
}

/** Resolves to an open `report` on a listing with the photo `url`, and a `moderator`. */
async function createReportedPhoto() {
  const { author, url } = await createAuthorWithUpload();
  const target = await createListing(server, { owner: author, photoUrls: [url] });
  const moderator = await createModeratorProfile(server);
  const report = await createReport(server, { reporter: moderator, target });
  return { author, url, moderator, report };
}

async function createRemovedPhoto() {
  const photo = await createReportedPhoto();
  const { snapshot } = await applyModerationAction(photo.moderator, photo.report, 'remove');
  return { ...photo, snapshotUrl: snapshot.photoUrls[0] };
}

async function createEventWithFlyer(steward, flyerUrl) {
  const organization = await createOrganization(server, { steward });
  return createEvent(server, { organization, flyerUrl });
}

describe.each([
  ['photo', (url) => url],
  ['thumbnail', getThumbnailUrl],
])("a removed listing's %s", (_, getFileUrl) => {
  it('returns 404 at its own URL', async () => {
    const { url } = await createRemovedPhoto();

    expect(await getPhotoStatus(getFileUrl(url))).toBe(404);
  });

  it("returns 200 at the URL in the report's snapshot", async () => {
    const { snapshotUrl } = await createRemovedPhoto();

    expect(await getPhotoStatus(getFileUrl(snapshotUrl))).toBe(200);
  });

  it('returns 200 at its own URL after a restore', async () => {
    const { url, moderator, report } = await createRemovedPhoto();

    await applyModerationAction(moderator, report, 'restore');

    expect(await getPhotoStatus(getFileUrl(url))).toBe(200);
  });
});

describe('a removal', () => {
  it.each([
    ['find', (poster, url) => createFind(server, { poster, photoUrls: [url] })],
    ['event', createEventWithFlyer],
    ['organization', (steward, logoUrl) => createOrganization(server, { steward, logoUrl })],
  ])('quarantines the photo of the %s', async (targetType, createTarget) => {
    const { author, url } = await createAuthorWithUpload();

    await moderateTarget(server, 'remove', targetType, await createTarget(author, url));

    expect(await getPhotoStatus(url)).toBe(404);
  });

  it('quarantines the photo of the message', async () => {
    const { author, url } = await createAuthorWithUpload();
    const moderator = await createModeratorProfile(server);
    const chat = await createChat(server, { sender: author, recipient: moderator });
    const target = await createMessage(chat, { photoUrl: url });
    const report = await createReport(server, {
      reporter: moderator,
      targetType: 'message',
      target,
    });

    await applyModerationAction(moderator, report, 'remove');

    expect(await getPhotoStatus(url)).toBe(404);
  });

  it("quarantines the flyers of the organization's events", async () => {
    const { author, url } = await createAuthorWithUpload();
    const { organization } = await createEventWithFlyer(author, url);

    await moderateTarget(server, 'remove', 'organization', organization);

    expect(await getPhotoStatus(url)).toBe(404);
  });

  it('quarantines a reported photo that an edit has since detached', async () => {
    const { author, url, moderator, report } = await createReportedPhoto();
    await requireSuccess(author.api.patch(`/listings/${report.targetId}`, { photoUrls: [] }));

    await applyModerationAction(moderator, report, 'remove');

    expect(await getPhotoStatus(url)).toBe(404);
  });

  it('keeps the photo of a reported listing that has the same id as the removed find', async () => {
    const { url, report } = await createReportedPhoto();

    await moderateTarget(
      server,
      'remove',
      'find',
      await createFind(server, { id: report.targetId }),
    );

    expect(await getPhotoStatus(url)).toBe(200);
  });

  it('is finished by the scheduled job after the media store fails', async () => {
    const { url, moderator, report } = await createReportedPhoto();
    const action = { reportId: report.id, type: 'remove', note: '' };
    vi.spyOn(server.context.mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('Timeout'));
    await expect(applyActionInService(server.context, moderator, action)).rejects.toThrow(
      'Timeout',
    );

    await server.runScheduledJob('sync-photo-quarantine');

    expect(await getPhotoStatus(url)).toBe(404);
  });
});

describe('a suspension', () => {
  it("quarantines the member's uploads", async () => {
    const { author, url } = await createAuthorWithUpload();

    await suspendProfile(server, author);

    expect(await getPhotoStatus(url)).toBe(404);
  });

  it('keeps the logo of an organization that stays visible', async () => {
    const { author, url } = await createAuthorWithUpload();
    await createOrganization(server, { steward: author, logoUrl: url });

    await suspendProfile(server, author);

    expect(await getPhotoStatus(url)).toBe(200);
  });

  it('releases the uploads when it ends', async () => {
    const { author, url } = await createAuthorWithUpload();
    const { moderator, report } = await suspendProfile(server, author);

    await applyModerationAction(moderator, report, 'unsuspend');

    expect(await getPhotoStatus(url)).toBe(200);
  });

  it("does not release a removed listing's photo when it ends", async () => {
    const { url, moderator, report } = await createRemovedPhoto();
    await applyModerationAction(moderator, report, 'suspend');

    await applyModerationAction(moderator, report, 'unsuspend');

    expect(await getPhotoStatus(url)).toBe(404);
  });
});

describe('a quarantined photo', () => {
  it("is deleted with its owner's account", async () => {
    const { author, snapshotUrl } = await createRemovedPhoto();

    await requireSuccess(author.api.delete('/me'));
    await server.runQueuedJobs();

    expect(await getPhotoStatus(snapshotUrl)).toBe(404);
  });

  it('is kept by the cleanup of unattached uploads', async () => {
    const { snapshotUrl } = await createRemovedPhoto();
    server.clock.advance(8 * DAY_MS);

    await server.runScheduledJob('delete-unattached-uploads');

    expect(await getPhotoStatus(snapshotUrl)).toBe(200);
  });
});
