import { DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createReport } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../db/transaction.js';
import { assertOwnUploads } from '../media/service.js';

const server = setUpTestServer();

const countRows = (tableName) => server.db.execute(sql`SELECT FROM ${raw(tableName)}`);

async function getPhotoStatus(url) {
  return (await server.visitorApi.get(new URL(url).pathname)).status;
}

async function runJobAfter(jobName, durationMs) {
  server.clock.advance(durationMs);
  await server.runScheduledJob(jobName);
}

describe('delete-expired-rows', () => {
  it.each([
    [1, 10 * MINUTE_MS - 1],
    [0, 10 * MINUTE_MS],
  ])('leaves %i sign-in codes after %i ms', async (expectedCount, ageMs) => {
    await server.visitorApi.post('/auth/email', { email: 'ana@example.org' });

    await runJobAfter('delete-expired-rows', ageMs);

    expect(await countRows('sign_in_codes')).toBe(expectedCount);
  });

  it.each([
    [1, MINUTE_MS - 1],
    [0, MINUTE_MS],
  ])('leaves %i one-minute rate limits after %i ms', async (expectedCount, ageMs) => {
    const expire = server.clock.now().getTime() + MINUTE_MS;
    await server.db.execute(sql`INSERT INTO rate_limits (key, expire) VALUES ('key', ${expire})`);

    await runJobAfter('delete-expired-rows', ageMs);

    expect(await countRows('rate_limits')).toBe(expectedCount);
  });
});

describe('delete-unattached-uploads', () => {
  it.each([
    [200, 7 * DAY_MS],
    [404, 7 * DAY_MS + 1],
  ])('leaves an unattached photo with status %i after %i ms', async (expectedStatus, ageMs) => {
    const url = await createUpload(await createActiveProfile(server));

    await runJobAfter('delete-unattached-uploads', ageMs);

    expect(await getPhotoStatus(url)).toBe(expectedStatus);
  });

  it.each([
    ["a listing's photo", (owner, url) => createListing(server, { owner, photoUrls: [url] })],
    ['an avatar', (owner, avatarUrl) => owner.api.patch('/me', { avatarUrl })],
  ])('keeps %s', async (_, attachPhoto) => {
    const owner = await createActiveProfile(server);
    const url = await createUpload(owner);
    await attachPhoto(owner, url);

    await runJobAfter('delete-unattached-uploads', 8 * DAY_MS);

    expect(await getPhotoStatus(url)).toBe(200);
  });

  it("keeps a photo that only a report's snapshot still holds", async () => {
    const owner = await createActiveProfile(server);
    const listing = await createListing(server, { owner, photoUrls: [await createUpload(owner)] });
    await createReport(server, { target: listing });
    await owner.api.patch(`/listings/${listing.id}`, { photoUrls: [] });

    await runJobAfter('delete-unattached-uploads', 8 * DAY_MS);

    expect(await getPhotoStatus(listing.photoUrls[0])).toBe(200);
  });

  it('keeps a photo that an open transaction is attaching', async () => {
    const owner = await createActiveProfile(server);
    const url = await createUpload(owner);

    await runInTransaction(server.context, async (transaction) => {
      await assertOwnUploads(transaction, owner, [url]);
      await runJobAfter('delete-unattached-uploads', 8 * DAY_MS);
    });

    expect(await getPhotoStatus(url)).toBe(200);
  });
});
