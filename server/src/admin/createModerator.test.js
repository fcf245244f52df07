import { createPendingProfile, signIn } from '@stoopside/dev/testing/factories/profiles';
import { createIntroducedProfile } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';
import { createModeratorCommand } from './createModerator.js';

const server = setUpTestServer();

// The command line's context has no sockets.
function runCommand(email) {
  const { pool, db, clock } = server.context;
  return createModeratorCommand.run({ pool, db, clock }, { values: { email } });
}

describe('create-moderator', () => {
  it('creates an active moderator who signs in as usual', async () => {
    await runCommand(' Lena@Example.org');

    const { api } = await signIn(server, 'lena@example.org');

    expect((await api.get('/me')).body).toMatchObject({ status: 'active', isModerator: true });
  });

  it('promotes an existing pending member', async () => {
    const member = await createPendingProfile(server);

    await runCommand(member.email);

    expect((await member.api.get('/me')).body).toMatchObject({
      status: 'active',
      isModerator: true,
    });
  });

  it("clears a promoted member's introduction", async () => {
    const member = await createIntroducedProfile(server);

    await runCommand(member.email);

    expect((await member.api.get('/me')).body.introduction).toBeNull();
  });

  it('reports a second run for the same address as a promotion', async () => {
    await runCommand('lena@example.org');

    expect(await runCommand('lena@example.org')).toMatch(/^Promoted moderator lena@example.org/);
  });

  it('names the option and the value of a malformed address', async () => {
    await expect(runCommand('lena')).rejects.toThrow(
      '--email must be an email address, received "lena"',
    );
  });

  it('is needed even for the first account', async () => {
    const { api } = await signIn(server, 'first@example.org');

    expect((await api.get('/me')).body).toMatchObject({ status: 'pending', isModerator: false });
  });
});
