import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const getPage = (path, options) => server.visitorApi.get(`/l/${path}`, options);

describe("a listing's link page", () => {
  it('has an Open Graph description with the kind, category and age', async () => {
    const listing = await createListing(server);
    server.clock.advance(2 * HOUR_MS);

    const { body } = await getPage(`listings/${listing.id}`);

    expect(body).toContain('property="og:description" content="Give · Good · 2 hours ago"');
  });

  it('escapes markup in the title', async () => {
    const listing = await createListing(server, { title: '"><b>Lamp</b>' });

    const { body } = await getPage(`listings/${listing.id}`);

    expect(body).toContain('property="og:title" content="&quot;&gt;&lt;b&gt;Lamp&lt;/b&gt;"');
  });

  it('shows neither the description nor the owner', async () => {
    const owner = await createActiveProfile(server, { username: 'ana_ruiz' });
    const listing = await createListing(server, { owner, description: 'Ring twice' });

    const { body } = await getPage(`listings/${listing.id}`);

    expect(body).not.toMatch(/Ring twice|ana_ruiz/);
  });

  it('is in the language of Accept-Language', async () => {
    const listing = await createListing(server);

    const { body } = await getPage(`listings/${listing.id}`, {
      headers: { 'accept-language': 'es-MX,es;q=0.9' },
    });

    expect(body).toContain('Abrir en Stoopside');
  });

  it('returns 404 once the listing is closed', async () => {
    const { id, owner } = await createListing(server);
    await owner.api.post(`/listings/${id}/close`);

    const { status } = await getPage(`listings/${id}`);

    expect(status).toBe(404);
  });

  it('returns an HTML 404 for a truncated id', async () => {
    const response = await getPage('listings/1b9d6bcd');

    expect(response).toMatchObject({ status: 404, body: expect.stringContaining('<h1>') });
  });
});

describe("a find's link page", () => {
  it('has the first photo as its Open Graph image', async () => {
    const find = await createFind(server);

    const { body } = await getPage(`finds/${find.id}`);

    expect(body).toContain(`property="og:image" content="${find.photoUrls[0]}"`);
  });

  it('does not show the corner', async () => {
    const find = await createFind(server, { cornerLabel: 'Bergen St', lat: 40.6811 });

    const { body } = await getPage(`finds/${find.id}`);

    expect(body).not.toMatch(/Bergen St|40\.6811/);
  });

  it('says that the find is gone after 24 hours', async () => {
    const find = await createFind(server);
    server.clock.advance(DAY_MS);

    const { body } = await getPage(`finds/${find.id}`);

    expect(body).toContain('This find is gone');
  });
});

describe('the other link pages', () => {
  it("show an event's time in its own zone", async () => {
    const event = await createEvent(server, {
      startsAt: '2027-03-14T14:00:00Z',
      endsAt: '2027-03-14T16:00:00Z',
    });

    const { body } = await getPage(`events/${event.id}`);

    expect(body).toMatch(/Sunday, March 14, 2027 at 10:00\sAM/);
  });

  it("show an organization's name", async () => {
    const organization = await createOrganization(server);

    const { body } = await getPage(`organizations/${organization.id}`);

    expect(body).toContain(`<h1>${organization.name}</h1>`);
  });

  it('do not name the member who asks for a vouch', async () => {
    const { vouchToken, username } = await createPendingProfile(server);

    const response = await getPage(`vouch/${vouchToken}`);

    expect(response).toMatchObject({ status: 200, body: expect.not.stringContaining(username) });
  });

  it('return 404 for the vouch token of an active member', async () => {
    const { vouchToken } = await createActiveProfile(server);

    const { status } = await getPage(`vouch/${vouchToken}`);

    expect(status).toBe(404);
  });

  it.each([
    ['corner?lat=40.68&lng=-73.97', 'stoopside://corner?lat=40.68&amp;lng=-73.97'],
    ['community/finds', 'stoopside://community/finds'],
  ])('link /l/%s to the same path in the app', async (path, appUrl) => {
    const { body } = await getPage(path);

    expect(body).toContain(`href="${appUrl}">Open in Stoopside`);
  });
});
