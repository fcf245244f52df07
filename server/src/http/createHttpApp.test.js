import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MAX_PAYLOAD_BYTES } from '@stoopside/domain/limits';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../logger.js';

const JSON_REQUEST = { headers: { 'content-type': 'application/json' } };
const logLines = [];
const server = setUpTestServer({
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
});

beforeEach(() => {
  logLines.length = 0;
});

describe('response headers', () => {
  it("forbid caching a member's data", async () => {
    const member = await createActiveProfile(server);

    expect((await member.api.get('/me')).headers['cache-control']).toBe('no-store');
  });
});

describe('error responses', () => {
  it('returns 404 in the error format for an unknown route', async () => {
    expect(await server.visitorApi.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await server.visitorApi.post('/auth/email', '{"email":', JSON_REQUEST);

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  it('names each missing field of an empty JSON body', async () => {
    const { body } = await server.visitorApi.post('/auth/verify', '', JSON_REQUEST);

    expect(Object.keys(body.fields)).toEqual(['email', 'code']);
  });

  it('returns 413 with the limit for a body over 64 KB', async () => {
    const response = await server.visitorApi.post('/auth/email', {
      email: 'a'.repeat(MAX_PAYLOAD_BYTES),
    });

    expect(response).toMatchObject({ status: 413, body: { maxKilobytes: 64 } });
  });

  it('words the error in the language of Accept-Language', async () => {
    const { body } = await server.visitorApi.get('/me', { headers: { 'accept-language': 'es' } });

    expect(body.error).toBe('Inicia sesión para continuar.');
  });

  it('hides the cause of an unexpected error', async () => {
    vi.spyOn(server.context.pool, 'query').mockRejectedValue(
      new Error('relation "secret" does not exist'),
    );

    const { body } = await server.visitorApi.get('/preview');

    expect(body).toEqual({
      code: 'server_error',
      error: 'Something went wrong on our side. Try again.',
    });
  });
});

describe('GET /health', () => {
  it('returns 200 when the database responds', async () => {
    expect((await server.visitorApi.get('/health')).status).toBe(200);
  });

  it('returns 503 when the database does not', async () => {
    vi.spyOn(server.db, 'execute').mockRejectedValue(new Error('ECONNREFUSED'));

    expect((await server.visitorApi.get('/health')).status).toBe(503);
  });
});

describe('the log', () => {
  it('has one JSON line with the route pattern for each request', async () => {
    await server.visitorApi.get('/usernames/rosa_m');

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', route: '/usernames/:name', statusCode: 200 },
    ]);
  });

  it('holds no token, code, email address or coordinates', async () => {
    const member = await createActiveProfile(server);
    await member.api.get(`/finds?lat=${member.homeLat}&lng=${member.homeLng}`);
    const secrets = [
      member.token,
      `"${server.getSignInCode(member.email)}"`,
      member.email,
      String(member.homeLat),
    ];

    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });

  it("omits an error's message, which can quote member data", async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('550 ana@example.org rejected'));

    await server.visitorApi.post('/auth/email', { email: 'ana@example.org' });

    expect(logLines.join()).not.toContain('ana@example.org');
  });
});
