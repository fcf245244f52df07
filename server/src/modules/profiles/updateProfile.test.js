import { createUpload } from '@stoopside/dev/testing/factories/media';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('PATCH /me', () => {
  it.each([
    { displayName: 'Rosa M.' },
    { displayName: '🪑'.repeat(40) },
    { homeLat: 40.7, homeLng: -73.9, homeLabel: 'Dean St' },
    { interests: ['music', 'bikes'] },
    { stoopAlerts: true, alertRadiusM: 2000 },
    { browseRadiusM: 1000 },
    { isDiscoverable: false },
  ])('stores %j for a pending member', async (changes) => {
    const member = await createPendingProfile(server);

    await member.api.patch('/me', changes);

    expect((await member.api.get('/me')).body).toMatchObject(changes);
  });

  it.each([
    ['displayName', '🪑'.repeat(41)],
    ['homeLat', 40.7],
    ['interests', ['skydiving']],
    ['acceptsRules', false],
    ['alertRadiusM', 199],
    ['browseRadiusM', 8001],
  ])('returns 400 that names %s for %j', async (field, value) => {
    const member = await createPendingProfile(server);

    const response = await member.api.patch('/me', { [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { error: expect.stringContaining(field) },
    });
  });

  it('keeps the fields that the body omits', async () => {
    const member = await createPendingProfile(server, { interests: ['music'] });

    const { body } = await member.api.patch('/me', { displayName: 'Rosa' });

    expect(body).toMatchObject({ username: member.username, interests: ['music'] });
  });

  it('ignores status and isModerator', async () => {
    const member = await createPendingProfile(server);

    const { body } = await member.api.patch('/me', { status: 'active', isModerator: true });

    expect(body).toMatchObject({ status: 'pending', isModerator: false });
  });

  it('falls back to the username when displayName is cleared', async () => {
    const member = await createPendingProfile(server, { username: 'rosa_m', displayName: 'Rosa' });

    const { body } = await member.api.patch('/me', { displayName: ' ' });

    expect(body.displayName).toBe('rosa_m');
  });

  it('reduces a language tag to a supported locale', async () => {
    const member = await createPendingProfile(server);

    expect((await member.api.patch('/me', { locale: 'es-MX' })).body.locale).toBe('es');
  });

  it("emits profile:update to the member's sockets", async () => {
    const member = await createPendingProfile(server);
    const event = waitForEvent(await connectSocket(server, member), 'profile:update');

    await member.api.patch('/me', { displayName: 'Rosa' });

    expect(await event).toEqual({ id: member.id });
  });
});

describe('the profile photo', () => {
  it("accepts the member's own upload", async () => {
    const member = await createPendingProfile(server);
    const avatarUrl = await createUpload(member);

    expect((await member.api.patch('/me', { avatarUrl })).body.avatarUrl).toBe(avatarUrl);
  });

  it("refuses another member's upload", async () => {
    const member = await createPendingProfile(server);
    const avatarUrl = await createUpload(await createActiveProfile(server));

    expect((await member.api.patch('/me', { avatarUrl })).status).toBe(400);
  });

  it('is removed by null', async () => {
    const member = await createPendingProfile(server);
    await member.api.patch('/me', { avatarUrl: await createUpload(member) });

    expect((await member.api.patch('/me', { avatarUrl: null })).body.avatarUrl).toBeNull();
  });
});
