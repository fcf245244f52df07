import { randomUUID } from 'node:crypto';
import { createFind, createFindBody } from '@stoopside/dev/testing/factories/finds';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, HOUR_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const getTimeInHours = (hours) => addDuration(server.clock.now(), hours * HOUR_MS).toISOString();

async function postFind(poster, fields) {
  return poster.api.post('/finds', await createFindBody(poster, fields));
}

describe('POST /finds', () => {
  it.each([
    [0, 400],
    [3, 201],
    [4, 400],
  ])('answers %i photos with status %i', async (photoCount, expectedStatus) => {
    const poster = await createActiveProfile(server);
    const photoUrls = Array(photoCount).fill(await createUpload(poster));

    const { status } = await postFind(poster, { photoUrls });

    expect(status).toBe(expectedStatus);
  });

  it("refuses another member's photo", async () => {
    const photoUrls = [await createUpload(await createActiveProfile(server))];

    const { body } = await postFind(await createActiveProfile(server), { photoUrls });

    expect(body.code).toBe('unknown_photo');
  });

  it('sets expiresAt to 24 hours after spottedAt', async () => {
    const find = await createFind(server, { spottedAt: getTimeInHours(-3) });

    expect(find.expiresAt).toBe(getTimeInHours(21));
  });

  it("caps a future spottedAt at the server's time", async () => {
    const find = await createFind(server, { spottedAt: getTimeInHours(5) });

    expect(find.spottedAt).toBe(getTimeInHours(0));
  });

  it('refuses a spottedAt that is 24 hours old', async () => {
    const poster = await createActiveProfile(server);

    const { status, body } = await postFind(poster, { spottedAt: getTimeInHours(-24) });

    expect([status, body.code]).toEqual([400, 'find_expired']);
  });

  it('stores one find for two concurrent requests with the same id', async () => {
    const poster = await createActiveProfile(server);
    const body = await createFindBody(poster, { id: randomUUID() });

    await Promise.all([postFind(poster, body), postFind(poster, body)]);

    expect((await poster.api.get('/finds')).body.items).toHaveLength(1);
  });

  it('accepts the replay of a stored find after it has expired', async () => {
    const { poster, id, spottedAt } = await createFind(server);
    server.clock.advance(25 * HOUR_MS);

    const { status } = await postFind(poster, { id, spottedAt });

    expect(status).toBe(201);
  });

  it("refuses the id of another member's find", async () => {
    const { id } = await createFind(server);

    const { body } = await postFind(await createActiveProfile(server), { id });

    expect(body.code).toBe('id_conflict');
  });

  it('refuses the 21st find of a day and names the limit', async () => {
    const poster = await createActiveProfile(server);
    const photoUrls = [await createUpload(poster)];
    for (let index = 0; index < 20; index += 1) {
      await createFind(server, { poster, photoUrls });
    }

    const response = await postFind(poster, { photoUrls });

    expect(response).toMatchObject({ status: 429, body: { code: 'find_limit', max: 20 } });
  });
});
