import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

describe('with signing identities configured', () => {
  const server = setUpTestServer({ appleTeamId: 'ABCDE12345', androidCertFingerprints: ['ab:01'] });

  it('the Apple file gives the /l/ paths to the app', async () => {
    const { body } = await server.visitorApi.get(APPLE_PATH);

    expect(body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.org.stoopside.app'], components: [{ '/': '/l/*' }] },
    ]);
  });

  it('the Android file names the package and its fingerprints in upper case', async () => {
    const { body } = await server.visitorApi.get(ANDROID_PATH);

    expect(body).toMatchObject([
      { target: { package_name: 'org.stoopside.app', sha256_cert_fingerprints: ['AB:01'] } },
    ]);
  });
});

describe('without signing identities', () => {
  const server = setUpTestServer();

  it.each([APPLE_PATH, ANDROID_PATH])('%s returns 404', async (path) => {
    const { status } = await server.visitorApi.get(path);

    expect(status).toBe(404);
  });
});
