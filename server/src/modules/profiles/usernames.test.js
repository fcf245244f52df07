import { createPendingProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('GET /usernames/:name', () => {
  it('reports an unused name as available', async () => {
    expect((await server.visitorApi.get('/usernames/rosa_m')).body).toEqual({ available: true });
  });

  it.each(['rosa_m', 'Rosa_M'])('reports %s as taken when rosa_m exists', async (name) => {
    await createPendingProfile(server, { username: 'rosa_m' });

    expect((await server.visitorApi.get(`/usernames/${name}`)).body).toEqual({ available: false });
  });
});

describe('claiming a username', () => {
  it.each(['abc', 'a'.repeat(20), 'rosa_99'])('accepts %s', async (username) => {
    const member = await createPendingProfile(server);

    expect((await member.api.patch('/me', { username })).body.username).toBe(username);
  });

  it.each(['ab', 'a'.repeat(21), 'rosa m', 'rosa-m', 'josé'])(
    'returns 400 for %s',
    async (username) => {
      const member = await createPendingProfile(server);

      expect((await member.api.patch('/me', { username })).status).toBe(400);
    },
  );

  it('stores the name in lower case', async () => {
    const member = await createPendingProfile(server);

    expect((await member.api.patch('/me', { username: 'Rosa_M' })).body.username).toBe('rosa_m');
  });

  it('returns 409 for a taken name', async () => {
    const { username } = await createPendingProfile(server);
    const member = await createPendingProfile(server);

    const response = await member.api.patch('/me', { username });

    expect(response).toMatchObject({ status: 409, body: { code: 'username_taken' } });
  });

  it("accepts the member's current name again", async () => {
    const { api, username } = await createPendingProfile(server);

    expect((await api.patch('/me', { username })).status).toBe(200);
  });

  it('gives a name to one of two concurrent claims', async () => {
    const members = [await createPendingProfile(server), await createPendingProfile(server)];

    const responses = await Promise.all(
      members.map(({ api }) => api.patch('/me', { username: 'rosa_m' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
