import { createActiveProfile, signIn } from '@stoopside/dev/testing/factories/profiles';
import { DARK_THEME } from '@stoopside/mobile/styles/theme';
import { screen } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { waitForResponse } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function pressAndConfirm(label) {
  await press(label);
  await screen.findByRole('button', { name: 'Cancel' });
  await press(label);
}

describe('Settings', () => {
  it('saves the browse radius', async () => {
    const member = await phone.launchAsNewMember('settings');
    await press('Browse radius');

    await press(/^(5 mi|8 km)$/, 'radio');

    await waitForResponse(member, '/me', { browseRadiusM: 8000 });
  });

  it('applies the dark theme', async () => {
    await phone.launchAsNewMember('settings');
    await press('Theme');

    await press('Dark', 'radio');

    expect(await screen.findByText('Theme')).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  it("follows the phone's language by default", async () => {
    await phone.launchApp({ member: await createActiveProfile(server), languageTag: 'es-US' });

    expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeSelected();
  });

  it("copies the chosen language to the profile's locale", async () => {
    const member = await phone.launchAsNewMember('settings');
    await press('Language');

    await press('Español', 'radio');

    await screen.findByText('Ajustes');
    await waitForResponse(member, '/me', { locale: 'es' });
  });
});

describe('signing out', () => {
  it("revokes this phone's token", async () => {
    const member = await phone.launchAsNewMember('settings');

    await pressAndConfirm('Sign out');

    await screen.findByRole('button', { name: 'Join' });
    expect((await member.api.get('/me')).status).toBe(401);
  });

  it("revokes another phone's token with Sign out everywhere", async () => {
    const { email } = await phone.launchAsNewMember('settings');
    const otherPhone = await signIn(server, email);

    await pressAndConfirm('Sign out everywhere');

    await screen.findByRole('button', { name: 'Join' });
    expect((await otherPhone.api.get('/me')).status).toBe(401);
  });

  it('is possible offline after a second confirmation', async () => {
    await phone.launchAsNewMember('settings');
    await screen.findByText('Browse radius');
    await phone.setAirplaneMode(true);
    await pressAndConfirm('Sign out');

    await press('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  it('warns about an unsent draft', async () => {
    await phone.launchAsNewMember('compose-listing');
    await typeText('Title', 'Desk lamp');
    await phone.openLink('stoopside://settings');

    await press('Sign out');

    expect(await screen.findByText(/^1 item on this phone hasn't been sent/)).toBeOnTheScreen();
  });
});
