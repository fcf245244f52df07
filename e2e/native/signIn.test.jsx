import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { screen } from '@testing-library/react-native';
import { press, typeText } from './support/actions';
import { setUpTestApp } from './support/testApp';

const { server, phone } = setUpTestApp();

async function requestCode(email) {
  await press('Sign in');
  await typeText('Email', email);
  await press('Send my code');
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

describe('signing in', () => {
  it('opens Home after the emailed code', async () => {
    const { email } = await createActiveProfile(server);
    await phone.launchApp();
    await requestCode(email);
    await screen.findByText('Check your email');

    await typeText('6-digit code', server.getSignInCode(email));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows an inline error for a wrong code', async () => {
    await phone.launchApp();
    await requestCode('ana@example.org');
    await screen.findByText('Check your email');
    const wrongCode = server.getSignInCode('ana@example.org') === '000000' ? '000001' : '000000';

    await typeText('6-digit code', wrongCode);

    expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
  });

  it('keeps the typed email when the server is unreachable', async () => {
    await phone.launchApp();
    phone.network.disconnect();

    await requestCode('ana@example.org');

    await screen.findByRole('alert', { name: /We can't reach Stoopside/ });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.org');
  });
});
