import { createActiveProfile, signIn } from '@stoopside/dev/testing/factories/profiles';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('DELETE /auth/token', () => {
  it('revokes the token', async () => {
    const member = await createActiveProfile(server);

    await member.api.delete('/auth/token');

    expect((await member.api.get('/me')).status).toBe(401);
  });

  it("closes the token's sockets", async () => {
    const member = await createActiveProfile(server);
    const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');

    await member.api.delete('/auth/token');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a new socket with the revoked token', async () => {
    const member = await createActiveProfile(server);

    await member.api.delete('/auth/token');

    await expect(connectSocket(server, member)).rejects.toMatchObject({
      data: { code: 'unauthorized' },
    });
  });

  it('keeps other devices signed in', async () => {
    const member = await createActiveProfile(server);
    const otherDevice = await signIn(server, member.email);

    await member.api.delete('/auth/token');

    expect((await otherDevice.api.get('/me')).status).toBe(200);
  });
});

describe('DELETE /auth/tokens', () => {
  it('revokes the tokens of other devices', async () => {
    const member = await createActiveProfile(server);
    const otherDevice = await signIn(server, member.email);

    await member.api.delete('/auth/tokens');

    expect((await otherDevice.api.get('/me')).status).toBe(401);
  });
});
