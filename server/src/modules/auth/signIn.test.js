import { signIn } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it, vi } from 'vitest';

const EMAIL = 'ana@example.com';
const server = setUpTestServer();

const sendCode = (options) => server.visitorApi.post('/auth/email', { email: EMAIL }, options);
const verifyCode = (code) => server.visitorApi.post('/auth/verify', { email: EMAIL, code });
const repeatConcurrently = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));

async function requestCode() {
  await sendCode();
  const code = server.getSignInCode(EMAIL);
  return { code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('POST /auth/email', () => {
  it('responds the same for a known and an unknown address', async () => {
    const unknownResponse = await sendCode();
    await signIn(server, EMAIL);

    const knownResponse = await sendCode();

    expect(knownResponse.body).toEqual(unknownResponse.body);
  });

  it('writes the email in the language of Accept-Language', async () => {
    await sendCode({ headers: { 'accept-language': 'es-MX,es;q=0.9' } });

    expect(server.mailer.emails[0].subject).toContain('es tu código');
  });

  it('returns 503 with a retry message when SMTP is down', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));

    expect(await sendCode()).toMatchObject({ status: 503, body: { code: 'email_unavailable' } });
  });

  it('returns 429 for the 11th code to one email from one IP address', async () => {
    await repeatConcurrently(10, () => sendCode());

    expect(await sendCode()).toMatchObject({ status: 429, body: { max: 10 } });
  });

  it('still serves the email from a second IP address after 40 requests from the first', async () => {
    await repeatConcurrently(40, () => sendCode());

    expect((await sendCode({ remoteAddress: '127.0.0.2' })).status).toBe(200);
  });

  it('returns 429 for the 31st code to one email from any IP address', async () => {
    await repeatConcurrently(30, (index) => sendCode({ remoteAddress: `127.0.1.${index}` }));

    expect(await sendCode()).toMatchObject({ status: 429, body: { max: 30 } });
  });

  it('returns 429 for the 201st code from one IP address', async () => {
    for (let index = 0; index < 200; index += 1) {
      await server.visitorApi.post('/auth/email', { email: `member${index}@example.com` });
    }

    expect(await sendCode()).toMatchObject({ status: 429, body: { max: 200 } });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token and isNew for a new address', async () => {
    const { code } = await requestCode();

    expect((await verifyCode(code)).body).toEqual({ token: expect.any(String), isNew: true });
  });

  it('finds the same profile for another spelling of the address', async () => {
    await signIn(server, 'Ana@Example.com');

    expect((await signIn(server, 'ana@example.com ')).isNew).toBe(false);
  });

  it('accepts a code pasted with a space', async () => {
    const { code } = await requestCode();

    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('reports the attempts left after a wrong code', async () => {
    const { wrongCode } = await requestCode();

    expect((await verifyCode(wrongCode)).body.error).toBe("That code isn't right. 4 tries left.");
  });

  it('refuses the right code after five wrong attempts', async () => {
    const { code, wrongCode } = await requestCode();
    await repeatConcurrently(5, () => verifyCode(wrongCode));

    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  it('checks only five of 20 concurrent attempts', async () => {
    const { wrongCode } = await requestCode();

    const responses = await repeatConcurrently(20, () => verifyCode(wrongCode));

    expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
  });

  it('accepts a code once', async () => {
    const { code } = await requestCode();

    const responses = await repeatConcurrently(2, () => verifyCode(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms responds with %i', async (elapsedMs, expectedStatus) => {
    const { code } = await requestCode();
    server.clock.advance(elapsedMs);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it('refuses a code that a newer one replaced', async () => {
    const { code } = await requestCode();
    await requestCode();

    expect((await verifyCode(code)).status).toBe(400);
  });
});
