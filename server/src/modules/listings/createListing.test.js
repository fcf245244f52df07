import { randomUUID } from 'node:crypto';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const LISTING = { kind: 'give', category: 'good', title: 'Step ladder' };
const server = setUpTestServer();

describe('POST /listings', () => {
  it('refuses a pending member with the exact vouch body', async () => {
    const member = await createPendingProfile(server);

    const { status, body } = await member.api.post('/listings', LISTING);

    expect({ status, body }).toEqual({ status: 403, body: { error: 'Needs a vouch' } });
  });

  it('stores one listing for two concurrent requests with the same id', async () => {
    const member = await createActiveProfile(server);
    const body = { ...LISTING, id: randomUUID() };

    await Promise.all([member.api.post('/listings', body), member.api.post('/listings', body)]);

    expect((await member.api.get('/listings')).body.items).toHaveLength(1);
  });

  it('stores a title of 80 astral code points', async () => {
    const member = await createActiveProfile(server);

    const { status } = await member.api.post('/listings', { ...LISTING, title: '🪑'.repeat(80) });

    expect(status).toBe(201);
  });

  it('names the limit for a title of 81 code points', async () => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/listings', { ...LISTING, title: '🪑'.repeat(81) });

    expect(body.fields).toEqual({ title: 'Use at most 80 characters.' });
  });

  it("refuses another member's photo", async () => {
    const photoUrl = await createUpload(await createActiveProfile(server));
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/listings', { ...LISTING, photoUrls: [photoUrl] });

    expect(body.code).toBe('unknown_photo');
  });
});
