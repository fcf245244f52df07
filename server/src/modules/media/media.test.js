import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MAX_UPLOAD_BYTES } from '@stoopside/domain/limits';
import { getThumbnailUrl } from '@stoopside/domain/media';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { updateMediaOrigin } from './service.js';

const server = setUpTestServer();

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

function createRotatedJpegWithGps() {
  return createImage(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 40/1 50/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function uploadPhoto(content) {
  const member = await createActiveProfile(server);
  return member.api.uploadPhoto(content);
}

async function downloadMetadata(url) {
  return sharp((await server.visitorApi.get(url)).bytes).metadata();
}

describe('POST /media', () => {
  it('applies the EXIF orientation', async () => {
    const { body } = await uploadPhoto(await createRotatedJpegWithGps());

    expect(await downloadMetadata(body.url)).toMatchObject({ width: 300, height: 400 });
  });

  it('removes EXIF data', async () => {
    const { body } = await uploadPhoto(await createRotatedJpegWithGps());

    expect((await downloadMetadata(body.url)).exif).toBeUndefined();
  });

  it('stores a thumbnail', async () => {
    const { body } = await uploadPhoto(await createImage(1200, 900).jpeg().toBuffer());

    expect(await downloadMetadata(getThumbnailUrl(body.url))).toMatchObject({
      width: 400,
      height: 300,
    });
  });

  it.each(['png', 'webp'])('accepts %s', async (format) => {
    const { status } = await uploadPhoto(await createImage(20, 20).toFormat(format).toBuffer());

    expect(status).toBe(201);
  });

  it.each([
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['text', 'not an image'],
    ['an empty file', ''],
  ])('returns 415 for %s', async (_, content) => {
    expect((await uploadPhoto(Buffer.from(content))).status).toBe(415);
  });

  it('returns 413 for a file over 10 MB', async () => {
    const response = await uploadPhoto(Buffer.alloc(MAX_UPLOAD_BYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { maxMegabytes: 10 } });
  });

  it('returns 413 for an image over 50 megapixels', async () => {
    const response = await uploadPhoto(await createImage(10_000, 5001).jpeg().toBuffer());

    expect(response).toMatchObject({ status: 413, body: { maxMegapixels: 50 } });
  });

  it('returns 400 for a request that is not multipart', async () => {
    const member = await createActiveProfile(server);

    expect((await member.api.post('/media', {})).body.code).toBe('file_required');
  });
});

describe('GET /media/:fileName', () => {
  it('allows only a private cache, for one hour', async () => {
    const url = await createUpload(await createActiveProfile(server));

    const { headers } = await server.visitorApi.get(url);

    expect(headers['cache-control']).toBe('private, max-age=3600');
  });
});

describe('updateMediaOrigin', () => {
  it('rewrites stored photo URLs after PUBLIC_URL changes', async () => {
    const owner = await createActiveProfile(server);
    const listing = await createListing(server, { owner, photoUrls: [await createUpload(owner)] });

    await updateMediaOrigin({
      ...server.context,
      config: { publicUrl: 'https://new.example.org' },
    });

    const { body } = await owner.api.get(`/listings/${listing.id}`);
    expect(body.photoUrls).toEqual([
      expect.stringMatching(/^https:\/\/new\.example\.org\/media\//),
    ]);
  });
});
