import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createVouch, exhaustVouchQuota } from '@stoopside/dev/testing/factories/vouches';
import { screen } from '@testing-library/react-native';
import { press, signInWithCode, typeText } from '../support/actions';
import { blockSocketHandshakes, waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

describe('waiting for a vouch', () => {
  it('unlocks the waiting screen by itself', async () => {
    const newMember = await createPendingProfile(server);
    await phone.launchApp({ member: newMember, path: 'vouch-wait' });
    await screen.findByText('One neighbor to go');
    await waitForServerSocket(server);

    await createVouch(server, { newMember });

    expect(await screen.findByText("You're in!")).toBeOnTheScreen();
  });

  it('celebrates a vouch that arrived while the app was in the background', async () => {
    const newMember = await createPendingProfile(server);
    await phone.launchApp({ member: newMember });
    await screen.findByRole('tab', { name: 'Home' });
    await createVouch(server, { newMember });

    await phone.returnFromBackground();

    expect(await screen.findByText("You're in!")).toBeOnTheScreen();
  });

  it('celebrates a vouch that arrived before the socket first connected', async () => {
    const newMember = await createPendingProfile(server);
    const releaseSockets = blockSocketHandshakes(server);
    await phone.launchApp({ member: newMember });
    await screen.findByText('No more cards nearby — post a Give or Ask.');
    await createVouch(server, { newMember });
    // The vouch's socket event passes through PostgreSQL after the response.
    await server.waitUntilIdle();

    releaseSockets();

    expect(await screen.findByText("You're in!")).toBeOnTheScreen();
  });

  it('posts an introduction that nearby members can read', async () => {
    const neighbor = await createActiveProfile(server);
    await phone.launchApp({ member: await createPendingProfile(server), path: 'profile' });
    await press(/Waiting for a vouch/);
    await press('Ask for a vouch');
    await typeText('Your introduction', 'Hello from Dean St.');

    await press('Post to the Board');

    await screen.findAllByText('Your introduction is on the Board');
    expect((await neighbor.api.get('/introductions')).body.items).toMatchObject([
      { introduction: 'Hello from Dean St.' },
    ]);
  });
});

describe('opening a vouch link', () => {
  it('resumes after sign-in', async () => {
    const { vouchToken } = await createPendingProfile(server, { displayName: 'Theo' });
    const { email } = await createActiveProfile(server);
    await phone.launchApp({ path: `vouch/${vouchToken}` });

    await signInWithCode(server, email);

    expect(await screen.findByText('Vouch for Theo?')).toBeOnTheScreen();
  });

  it('disables the confirm button after five vouches', async () => {
    const member = await createActiveProfile(server);
    await exhaustVouchQuota(server, member);
    const { vouchToken } = await createPendingProfile(server);

    await phone.launchApp({ member, path: `vouch/${vouchToken}` });

    await screen.findByText(/^You can vouch again on/);
    expect(screen.getByRole('button', { name: 'Yes, I vouch for them' })).toBeDisabled();
  });

  it('says so when another member vouched first', async () => {
    const newMember = await createPendingProfile(server, { displayName: 'Theo' });
    await phone.launchAsNewMember(`vouch/${newMember.vouchToken}`);
    await screen.findByText('Vouch for Theo?');
    await createVouch(server, { newMember });

    await press('Yes, I vouch for them');

    expect(await screen.findByText('Theo is already in')).toBeOnTheScreen();
  });
});
