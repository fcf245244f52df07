import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { applyModerationAction, suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { launchAsSuspendedMember } from '../support/screenLaunchers';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function openSuspendedScreen() {
  const suspension = await launchAsSuspendedMember({ server, phone });
  await screen.findByText('Your account is suspended');
  return suspension;
}

async function deleteAccount() {
  await press('Delete account');
  await press('Delete my account');
  await press('Delete for good');
}

/** Returns an array that receives the status code of each later response. */
function recordStatusCodes() {
  const statusCodes = [];
  server.app.server.on('request', (request, response) =>
    response.on('finish', () => statusCodes.push(response.statusCode)),
  );
  return statusCodes;
}

async function openHelpAsVisitor() {
  await phone.launchApp();
  await press('How Stoopside works');
}

describe('suspension', () => {
  it('replaces the open screen at once', async () => {
    const member = await phone.launchAsNewMember();
    await screen.findByRole('tab', { name: 'Home' });
    await waitForServerSocket(server);

    await suspendProfile(server, member);

    expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  });

  it('opens Home on "Check again" once the account is restored', async () => {
    const { moderator, report } = await openSuspendedScreen();
    await applyModerationAction(moderator, report, 'unsuspend');

    await press('Check again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('returns a pending member to Welcome', async () => {
    await phone.launchApp({ member: await createPendingProfile(server), path: 'settings' });

    await deleteAccount();

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  it('is confirmed on Welcome when another request gets 401 first', async () => {
    await phone.launchAsNewMember('settings');
    const socket = await waitForServerSocket(server);
    const statusCodes = recordStatusCodes();
    // The server revokes the token first. This lock then delays the erasure, and so the response.
    const lockHolder = await server.context.pool.connect();
    await lockHolder.query('BEGIN; LOCK TABLE uploads');

    try {
      await deleteAccount();
      await waitFor(() => expect(socket.connected).toBe(false));
      await phone.openLink('stoopside://blocks');
      await waitFor(() => expect(statusCodes).toContain(401));
    } finally {
      lockHolder.release(true);
    }

    await screen.findByRole('button', { name: 'Join' });
    expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  });

  it('returns a suspended member to Welcome', async () => {
    await openSuspendedScreen();

    await deleteAccount();

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  it('shows an error when the server is unreachable', async () => {
    await openSuspendedScreen();
    phone.network.disconnect();

    await deleteAccount();

    expect(await screen.findByText(/We can't reach Stoopside/)).toBeOnTheScreen();
  });
});

describe('the data export', () => {
  it('hands a JSON file to the share sheet', async () => {
    const member = await createActiveProfile(server);
    const { shareFile } = phone.services.system;
    await phone.launchApp({ member, path: 'settings' });

    await press('Export my data');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    const [{ text }] = shareFile.mock.lastCall;
    expect(JSON.parse(text).profile.email).toBe(member.email);
  });
});

describe('help, for a visitor', () => {
  it('expands the answer to a question', async () => {
    await openHelpAsVisitor();

    await press('Is it really free?');

    expect(await screen.findByText(/no money changes hands/)).toBeOnTheScreen();
  });

  it("opens the mail app with the operator's address", async () => {
    await openHelpAsVisitor();

    await press('Email the organizers');

    expect(phone.services.system.openUrl).toHaveBeenCalledWith('mailto:hello@example.org');
  });

  it('copies the address on a phone without a mail app', async () => {
    phone.services.system.openUrl.mockRejectedValue(new Error('No handler for mailto'));
    await openHelpAsVisitor();

    await press('Email the organizers');

    await screen.findByText('Address copied');
    expect(phone.services.system.writeClipboard).toHaveBeenCalledWith('hello@example.org');
  });

  it('opens the community rules', async () => {
    await openHelpAsVisitor();

    await press('Community rules');

    expect(await screen.findByText('No money, ever')).toBeOnTheScreen();
  });
});
