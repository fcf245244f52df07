import { DEFAULT_HOME, signIn } from '@stoopside/dev/testing/factories/profiles';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { waitForResponse } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function startOnboarding() {
  const member = await signIn(server, 'sam@example.org');
  await phone.launchApp({ member });
  return member;
}

async function submitOnboarding() {
  await typeText('Username', 'sam_r');
  await press('I agree to the community rules', 'checkbox');
  await press('Continue');
}

describe('onboarding', () => {
  it('lowercases the username as it is typed', async () => {
    await startOnboarding();

    await typeText('Username', 'Sam_R');

    await screen.findByText('Available');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('sam_r');
  });

  it('saves the corner chosen on the map', async () => {
    const member = await startOnboarding();
    await fireEvent(await screen.findByTestId('map'), 'mapPress', DEFAULT_HOME);

    await submitOnboarding();

    await waitForResponse(member, '/me', { homeLat: DEFAULT_HOME.lat, homeLng: DEFAULT_HOME.lng });
  });

  it('saves the interests', async () => {
    const member = await startOnboarding();
    await press('Use my location');
    await press('Gardening', 'checkbox');

    await submitOnboarding();

    await waitForResponse(member, '/me', { interests: ['gardening'] });
  });

  it('accepts a postal code alone when no map can be drawn', async () => {
    phone.services.isMapAvailable = false;
    await startOnboarding();
    await typeText('Postal code', '11238-1234');
    await screen.findByLabelText('Corner name');

    await submitOnboarding();

    expect(await screen.findByText('One neighbor to go')).toBeOnTheScreen();
  });

  it('points to the map for an unknown postal code', async () => {
    await startOnboarding();
    await press('Use postal code');

    await typeText('Postal code', '00000');

    expect(
      await screen.findByRole('alert', { name: /Choose your corner below/ }),
    ).toBeOnTheScreen();
  });

  it('requires the community rules', async () => {
    await startOnboarding();
    await typeText('Username', 'sam_r');
    await press('Use my location');

    await press('Continue');

    expect(await screen.findByText('Agree to the community rules to continue.')).toBeOnTheScreen();
  });

  it('resumes with the typed username after a restart', async () => {
    await startOnboarding();
    await typeText('Username', 'sam_r');
    await phone.waitUntilStored('drafts', /sam_r/);

    await phone.launchApp();

    expect(await screen.findByLabelText('Username')).toHaveDisplayValue('sam_r');
  });

  it('does not open Vouch wait again at the next start', async () => {
    await startOnboarding();
    await press('Use my location');
    await submitOnboarding();
    await phone.waitUntilStored('account', /vouchWait/);

    await phone.launchApp();

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.queryByText('One neighbor to go')).toBeNull();
  });
});
