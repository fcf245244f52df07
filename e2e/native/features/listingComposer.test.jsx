import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { screen } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { composeListing, postListingOffline } from '../support/listingComposer';
import { waitForTitles } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function getPostedListing(member) {
  await screen.findByText('Your listing is up.');
  return (await member.api.get('/me/listings')).body.items[0];
}

describe('composing a listing', () => {
  it('posts a photo', async () => {
    const member = await composeListing(phone, { photoCount: 1 });

    await press('Post');

    expect((await getPostedListing(member)).photoUrls).toEqual([
      expect.stringContaining('/media/'),
    ]);
  });

  it('posts a loan', async () => {
    const member = await composeListing(phone);
    await press('This is a loan', 'switch');

    await press('Post');

    expect((await getPostedListing(member)).isLoan).toBe(true);
  });

  it("posts members-only on an organization's behalf", async () => {
    const { id: orgId, name, steward } = await createOrganization(server);
    await phone.launchApp({ member: steward, path: 'compose-listing' });
    await typeText('Title', 'Step ladder');
    await press(name, 'radio');
    await press('Members only', 'radio');

    await press('Post');

    expect(await getPostedListing(steward)).toMatchObject({ orgId, visibility: 'members_only' });
  });

  it('keeps the draft when the composer is closed', async () => {
    await composeListing(phone);
    await press('Ask', 'radio');
    await press('Close');

    await press('Post a Give or Ask');

    await screen.findByRole('radio', { name: 'Ask', checked: true });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Step ladder');
  });

  it('keeps the form open when the server refuses the listing', async () => {
    const { listing } = await createExchangeRequest(server);
    await phone.launchApp({
      member: listing.owner,
      path: `compose-listing?listingId=${listing.id}`,
    });
    await typeText('Title', 'Tall ladder');
    await press('Ask', 'radio');

    await press('Save changes');

    await screen.findByText(/has an open request/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tall ladder');
  });

  it('shows an edit on the listing', async () => {
    const { id, owner } = await createListing(server);
    await phone.launchApp({ member: owner, path: `listings/${id}` });
    await press('Edit');
    await typeText('Title', 'Tall ladder');

    await press('Save changes');

    expect(await screen.findByRole('heading', { name: 'Tall ladder' })).toBeOnTheScreen();
  });
});

describe('a listing edited offline', () => {
  it('starts the next edit from the queued one', async () => {
    const { id, owner } = await createListing(server);
    await phone.launchApp({ member: owner, path: `listings/${id}` });
    await press('Edit');
    await typeText('Title', 'Tall ladder');
    await phone.setAirplaneMode(true);
    await press('Save changes');
    await screen.findByText('Your changes are waiting to send');

    await press('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tall ladder');
  });
});

describe('a listing posted offline', () => {
  it('shows as waiting on Home after a restart', async () => {
    await postListingOffline(phone);

    await phone.launchApp();

    expect(
      await screen.findByRole('button', { name: /Waiting to send.*Step ladder/ }),
    ).toBeOnTheScreen();
  });

  it('is sent after reconnecting', async () => {
    const member = await postListingOffline(phone);

    await phone.setAirplaneMode(false);

    await waitForTitles(member, '/me/listings', ['Step ladder']);
  });
});
