import { DAY_MS } from '@stoopside/domain/durations';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createReport } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../db/transaction.js';
import { assertOwnUploads } from './service.js';

const server = setUpTestServer();

async function getPhotoStatus(url) {
  return (await server.visitorApi.get(new URL(url).pathname)).status;
}

async function runJobAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runScheduledJob('delete-unattached-uploads');
}

describe('delete-unattached-uploads', () => {
  it.each([
    [200, 7 * DAY_MS],
    [404, 7 * DAY_MS + 1],
  ])('leaves an unattached photo with status %i after %i ms', async (expectedStatus, ageMs) => {
    const url = await createUpload(await createActiveProfile(server));

    await runJobAfter(ageMs);

    expect(await getPhotoStatus(url)).toBe(expectedStatus);
  });

  it.each([
    ["a listing's photo", (owner, url) => createListing(server, { owner, photoUrls: [url] })],
    ['an avatar', (owner, avatarUrl) => owner.api.patch('/me', { avatarUrl })],
  ])('keeps %s', async (_, attachPhoto) => {
    const owner = await createActiveProfile(server);
    const url = await createUpload(owner);
    await attachPhoto(owner, url);

    await runJobAfter(8 * DAY_MS);

    expect(await getPhotoStatus(url)).toBe(200);
  });

  it("keeps a photo that only a report's snapshot still holds", async () => {
    const owner = await createActiveProfile(server);
    const listing = await createListing(server, { owner, photoUrls: [await createUpload(owner)] });
    await createReport(server, { target: listing });
    await owner.api.patch(`/listings/${listing.id}`, { photoUrls: [] });

    await runJobAfter(8 * DAY_MS);

    expect(await getPhotoStatus(listing.photoUrls[0])).toBe(200);
  });

  it('keeps a photo that an open transaction is attaching', async () => {
    const owner = await createActiveProfile(server);
    const url = await createUpload(owner);

    await runInTransaction(server.context, async (transaction) => {
      await assertOwnUploads(transaction, owner, [url]);
      await runJobAfter(8 * DAY_MS);
    });

    expect(await getPhotoStatus(url)).toBe(200);
  });
});
