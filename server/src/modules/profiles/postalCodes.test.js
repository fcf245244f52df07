import { signIn } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function getPostalCode(text) {
  const { api } = await signIn(server, 'newcomer@example.org');
  return api.get(`/postal-codes/${encodeURIComponent(text)}`);
}

describe('GET /postal-codes/:postalCode', () => {
  it.each(['11238', ' 112 38 ', '11238-1234', '11238 1234'])(
    'locates "%s" in Brooklyn',
    async (text) => {
      expect((await getPostalCode(text)).body).toEqual({
        postalCode: '11238',
        lat: expect.closeTo(40.68, 1),
        lng: expect.closeTo(-73.96, 1),
      });
    },
  );

  it('keeps a leading zero', async () => {
    expect((await getPostalCode('02139')).body.postalCode).toBe('02139');
  });

  it('returns 404 for an unknown code', async () => {
    expect(await getPostalCode('00000')).toMatchObject({
      status: 404,
      body: { code: 'postal_code_unknown' },
    });
  });

  it.each(['1123', '112380', 'SW1A 1AA', 'constructor'])('returns 400 for "%s"', async (text) => {
    expect((await getPostalCode(text)).status).toBe(400);
  });
});
