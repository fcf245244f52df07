import { randomUUID } from 'node:crypto';
import { createListing, createOrderedListings } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const LISTING = { kind: 'give', category: 'good', title: 'Step ladder' };
const server = setUpTestServer();

describe('POST /listings', () => {
  it('stores one listing for two concurrent requests with the same id', async () => {
    const member = await createActiveProfile(server);
    const body = { ...LISTING, id: randomUUID() };

    await Promise.all([member.api.post('/listings', body), member.api.post('/listings', body)]);

    expect((await member.api.get('/listings')).body.items).toHaveLength(1);
  });

  it('stores a title of 80 astral code points', async () => {
    const member = await createActiveProfile(server);

    const { status } = await member.api.post('/listings', { ...LISTING, title: '🪑'.repeat(80) });

    expect(status).toBe(201);
  });

  it('names the limit for a title of 81 code points', async () => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/listings', { ...LISTING, title: '🪑'.repeat(81) });

    expect(body.fields).toEqual({ title: 'Use at most 80 characters.' });
  });

  it("refuses another member's photo", async () => {
    const photoUrl = await createUpload(await createActiveProfile(server));
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/listings', { ...LISTING, photoUrls: [photoUrl] });

    expect(body.code).toBe('unknown_photo');
  });

  it.each([
    ['title', { title: ' ab ' }],
    ['description', { description: 'a'.repeat(1001) }],
    ['photoUrls', { photoUrls: ['1.jpg', '2.jpg', '3.jpg', '4.jpg'] }],
    ['visibility', { visibility: 'members_only' }],
    ['isLoan', { isLoan: true, category: 'skill' }],
  ])('refuses an invalid %s', async (fieldName, fields) => {
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/listings', { ...LISTING, ...fields });

    expect(Object.keys(body.fields)).toEqual([fieldName]);
  });

  it('refuses an organization that the member does not belong to', async () => {
    const { id: orgId } = await createOrganization(server);
    const member = await createActiveProfile(server);

    expect((await member.api.post('/listings', { ...LISTING, orgId })).status).toBe(403);
  });

  it("refuses the id of another member's listing", async () => {
    const { id } = await createListing(server);
    const member = await createActiveProfile(server);

    expect((await member.api.post('/listings', { ...LISTING, id })).body.code).toBe('id_conflict');
  });

  it('refuses the 101st listing in a day', async () => {
    const owner = await createActiveProfile(server);
    await createOrderedListings(server, Array(100).fill('Step ladder'), { owner });

    const response = await owner.api.post('/listings', LISTING);

    expect(response).toMatchObject({ status: 429, body: { code: 'listing_limit', max: 100 } });
  });
});
