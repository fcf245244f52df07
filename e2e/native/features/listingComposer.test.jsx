import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { screen, waitFor } from '@testing-library/react-native';
import { addLibraryPhoto, press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function launchComposer(member) {
  member ??= await createActiveProfile(server);
  await phone.launchApp({ member, path: 'compose-listing' });
  await typeText('Title', 'Step ladder');
  return member;
}

async function getPostedListing(member) {
  await screen.findByText('Your listing is up.');
  return (await member.api.get('/me/listings')).body.items[0];
}

describe('composing a listing', () => {
  it('posts a loan with a photo', async () => {
    const member = await launchComposer();
    await addLibraryPhoto();
    await screen.findByLabelText('Remove photo 1');
    await press('This is a loan', 'switch');

    await press('Post');

    expect(await getPostedListing(member)).toMatchObject({
      isLoan: true,
      photoUrls: [expect.stringContaining('/media/')],
    });
  });

  it("posts members-only on an organization's behalf", async () => {
    const { id: orgId, name, steward } = await createOrganization(server);
    await launchComposer(steward);
    await press(name, 'radio');
    await press('Members only', 'radio');

    await press('Post');

    expect(await getPostedListing(steward)).toMatchObject({ orgId, visibility: 'members_only' });
  });

  it('keeps the draft when the composer is closed', async () => {
    await launchComposer();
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
  async function postOffline() {
    const member = await launchComposer();
    await phone.setAirplaneMode(true);
    await press('Post');
    await phone.waitUntilStored('offlineQueue', /Step ladder/);
    return member;
  }

  it('shows as waiting on Home after a restart', async () => {
    await postOffline();

    await phone.launchApp();

    expect(
      await screen.findByRole('button', { name: /Waiting to send.*Step ladder/ }),
    ).toBeOnTheScreen();
  });

  it('is sent after reconnecting', async () => {
    const member = await postOffline();

    await phone.setAirplaneMode(false);

    await waitFor(async () =>
      expect(await listTitles(member, '/me/listings')).toEqual(['Step ladder']),
    );
  });
});
