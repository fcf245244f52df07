import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

function postForm(path, fields) {
  return server.visitorApi.post(path, new URLSearchParams(fields).toString(), {
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
}

async function requestCode(email) {
  await postForm('/delete-account', { email });
  return server.getSignInCode(email);
}

async function postWrongCode(email) {
  const code = (await requestCode(email)) === '000000' ? '000001' : '000000';
  return postForm('/delete-account/confirm', { email, code });
}

describe('the account deletion page', () => {
  it('deletes the account after the emailed code', async () => {
    const { email, api } = await createActiveProfile(server);

    await postForm('/delete-account/confirm', { email, code: await requestCode(email) });

    expect((await api.get('/me')).status).toBe(401);
  });

  it('keeps the account after a wrong code', async () => {
    const { email, api } = await createActiveProfile(server);

    await postWrongCode(email);

    expect((await api.get('/me')).status).toBe(200);
  });

  it('shows the remaining tries after a wrong code', async () => {
    const { body } = await postWrongCode('ana@example.org');

    expect(body).toContain('4 tries left.');
  });

  it('shows the form again with an invalid email, escaped', async () => {
    const response = await postForm('/delete-account', { email: '"ana' });

    expect(response).toMatchObject({
      status: 400,
      body: expect.stringContaining('value="&quot;ana"'),
    });
  });

  it('sends the same page whether or not the email has an account', async () => {
    const unknownResponse = await postForm('/delete-account', { email: 'ana@example.org' });
    const { email } = await createActiveProfile(server, { username: 'ana' });

    const knownResponse = await postForm('/delete-account', { email });

    expect(knownResponse.body).toBe(unknownResponse.body);
  });

  it('tells the owner of a verified email that it has no account', async () => {
    const email = 'ana@example.org';

    const { body } = await postForm('/delete-account/confirm', {
      email,
      code: await requestCode(email),
    });

    expect(body).toContain('No Stoopside account uses ana@example.org.');
  });
});
