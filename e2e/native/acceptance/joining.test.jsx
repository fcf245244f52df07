import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createActiveProfile,
  createPendingProfile,
  signIn,
} from '@stoopside/dev/testing/factories/profiles';
import { screen } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function getSharedVouchUrl(newMember) {
  await phone.launchApp({ member: newMember, path: 'vouch-wait' });
  await press('Share my vouch link');
  return phone.services.system.shareLink.mock.lastCall[0].url;
}

async function launchWithEmptyStorage(member) {
  await phone.reinstallApp();
  await phone.launchApp({ member });
  await screen.findByRole('tab', { name: 'Home' });
}

async function vouchThroughLink(voucher, url) {
  await launchWithEmptyStorage(voucher);
  await phone.openLink(url);
  await press('Yes, I vouch for them');
  await screen.findByText(/^You vouched for/);
}

describe('acceptance check 1: fresh install, Preview', () => {
  it('shows a visitor 10 of 11 listings', async () => {
    const owner = await createActiveProfile(server);
    for (let index = 0; index < 11; index += 1) {
      await createListing(server, { owner, title: `Lamp ${index}` });
    }

    await phone.launchApp();

    expect(await screen.findAllByText(/^Lamp \d+$/)).toHaveLength(10);
  });

  it('asks the visitor to join when they press Request', async () => {
    await createListing(server, { title: 'Desk lamp' });
    await phone.launchApp();
    await press(/Desk lamp/);

    await press('Request');

    expect(await screen.findByText('Join to request this')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: new account, pending', () => {
  it('blocks posting with "Needs a vouch"', async () => {
    await phone.launchApp({ member: await createPendingProfile(server) });

    await press('New post');

    expect(await screen.findByText('Needs a vouch')).toBeOnTheScreen();
  });

  it('allows posting after a member vouches through the link', async () => {
    const newMember = await createPendingProfile(server);
    const vouchUrl = await getSharedVouchUrl(newMember);
    await vouchThroughLink(await createActiveProfile(server), vouchUrl);
    await launchWithEmptyStorage(newMember);

    await press('New post');
    await press('Post a Give');
    await typeText('Title', 'Desk lamp');
    await press('Post');

    expect(await screen.findByText('Your listing is up.')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: username taken', () => {
  it('shows an inline error and disables Continue', async () => {
    await createActiveProfile(server, { username: 'rosa_m' });
    await phone.launchApp({ member: await signIn(server, 'sam@example.org') });

    await typeText('Username', 'rosa_m');

    await screen.findByRole('alert', { name: 'That username is taken.' });
    expect(
      await screen.findByRole('button', { name: 'Continue', disabled: true }),
    ).toBeOnTheScreen();
  });
});
