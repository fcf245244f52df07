import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createStewardListing } from '@stoopside/dev/testing/factories/orgListings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const patchListing = ({ id, owner }, changes) => owner.api.patch(`/listings/${id}`, changes);

describe('PATCH /listings/:id', () => {
  it('changes only the given fields', async () => {
    const listing = await createListing(server, { description: 'Six feet', isLoan: true });

    const { body } = await patchListing(listing, { title: 'Tall ladder' });

    expect(body).toMatchObject({ title: 'Tall ladder', description: 'Six feet', isLoan: true });
  });

  it('returns 403 to a member who is not the owner', async () => {
    const { id } = await createListing(server);
    const otherMember = await createActiveProfile(server);

    const { status } = await otherMember.api.patch(`/listings/${id}`, { title: 'Mine now' });

    expect(status).toBe(403);
  });

  it('keeps a lastActivityAt that is exactly 24 hours old', async () => {
    const listing = await createListing(server);
    server.clock.advance(DAY_MS);

    const { body } = await patchListing(listing, { title: 'Tall ladder' });

    expect(body.lastActivityAt).toBe(listing.lastActivityAt);
  });

  it('sets a lastActivityAt that is over 24 hours old', async () => {
    const listing = await createListing(server);
    server.clock.advance(DAY_MS + 1);

    const { body } = await patchListing(listing, { title: 'Tall ladder' });

    expect(body.lastActivityAt).toBe(server.clock.now().toISOString());
  });

  it("refuses another member's photo", async () => {
    const photoUrl = await createUpload(await createActiveProfile(server));
    const listing = await createListing(server);

    const { body } = await patchListing(listing, { photoUrls: [photoUrl] });

    expect(body.code).toBe('unknown_photo');
  });

  it('validates the changes together with the stored fields', async () => {
    const listing = await createListing(server, { isLoan: true });

    const { body } = await patchListing(listing, { kind: 'ask' });

    expect(body.fields).toEqual({ isLoan: 'Only a good that you give can be lent.' });
  });

  it('refuses an organization that the owner does not belong to', async () => {
    const organization = await createOrganization(server);
    const listing = await createListing(server);

    const { status } = await patchListing(listing, { orgId: organization.id });

    expect(status).toBe(403);
  });

  it('refuses a hidden listing', async () => {
    const listing = await createStewardListing(server);
    await listing.owner.api.post(`/listings/${listing.id}/hide`);

    const { body } = await patchListing(listing, { orgId: null });

    expect(body.code).toBe('edit_hidden_listing');
  });

  it.each([{ kind: 'ask' }, { category: 'gift' }, { isLoan: true }])(
    'refuses %o while a request is open',
    async (changes) => {
      const { listing } = await createExchangeRequest(server);

      const { body } = await patchListing(listing, changes);

      expect(body.code).toBe('edit_requested_listing');
    },
  );

  it('accepts a new description while a request is open', async () => {
    const { listing } = await createExchangeRequest(server);

    const { status } = await patchListing(listing, { kind: listing.kind, description: 'Six feet' });

    expect(status).toBe(200);
  });
});
