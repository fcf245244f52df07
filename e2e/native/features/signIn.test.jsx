import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { HOUR_MS } from '@stoopside/domain/durations';
import { screen } from '@testing-library/react-native';
import { press, requestSignInCode, signInWithCode, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

describe('signing in', () => {
  it('opens Home after the emailed code', async () => {
    const { email } = await createActiveProfile(server);
    await phone.launchApp();

    await signInWithCode(server, email);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows an inline error for a wrong code', async () => {
    await phone.launchApp();
    await requestSignInCode('ana@example.org');
    await screen.findByText('Check your email');
    const wrongCode = server.getSignInCode('ana@example.org') === '000000' ? '000001' : '000000';

    await typeText('6-digit code', wrongCode);

    expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
  });

  it("shows the server's error in Spanish on a phone set to Spanish", async () => {
    await phone.launchApp({ languageTag: 'es-US' });
    await press('Entrar');
    await typeText('Correo', 'ana@example.org');
    await press('Enviar mi código');
    await screen.findByText('Revisa tu correo');
    phone.advanceClocks(HOUR_MS);

    await typeText('Código de 6 dígitos', server.getSignInCode('ana@example.org'));

    expect(await screen.findByText('Ese código venció. Pide uno nuevo.')).toBeOnTheScreen();
  });

  it('keeps the typed email when the server is unreachable', async () => {
    await phone.launchApp();
    phone.network.disconnect();

    await requestSignInCode('ana@example.org');

    await screen.findByRole('alert', { name: /We can't reach Stoopside/ });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.org');
  });
});
