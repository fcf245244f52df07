import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createBlock,
  createModeratorProfile,
  createReport,
} from '@stoopside/dev/testing/factories/safety';
import { screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function openListingMenu() {
  const owner = await createActiveProfile(server, { displayName: 'Vic D.' });
  const listing = await createListing(server, { owner, title: 'Desk lamp' });
  await phone.launchAsNewMember(`listings/${listing.id}`);
  await press('More options');
}

async function openDecisionSheet() {
  const owner = await createActiveProfile(server, { displayName: 'Vic D.' });
  await createReport(server, {
    target: await createListing(server, { owner, title: 'Desk lamp' }),
  });
  await phone.launchApp({ member: await createModeratorProfile(server), path: 'moderation' });
  await press(/Spam or a scam/);
  await press('Decide');
  return { owner };
}

describe('blocking', () => {
  it("removes the blocked member's listing from the screen", async () => {
    await openListingMenu();
    await press('Block Vic D.');

    await press('Block');

    await screen.findByText('You blocked Vic D.');
    await waitFor(() => expect(screen.queryAllByText('Desk lamp')).toHaveLength(0));
  });

  it('is undone from Settings', async () => {
    const member = await createActiveProfile(server);
    await createBlock(member, await createActiveProfile(server));
    await phone.launchApp({ member, path: 'settings' });
    await press('Blocked neighbors');
    await press('Unblock');

    await press('Unblock');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  it("puts the reason and the note in the moderators' queue", async () => {
    const moderator = await createModeratorProfile(server);
    await openListingMenu();
    await press('Report listing');
    await press('Asking for money', 'radio');
    await typeText('Anything to add? (optional)', 'Wants $40');

    await press('Send report');

    await screen.findByText('Thanks for speaking up');
    const { body } = await moderator.api.get('/moderation/reports');
    expect(body.items).toMatchObject([{ reason: 'selling', note: 'Wants $40' }]);
  });

  it('cannot be sent without a reason', async () => {
    await openListingMenu();

    await press('Report listing');

    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('keeps the note when the form is closed and opened again', async () => {
    await openListingMenu();
    await press('Report listing');
    await typeText('Anything to add? (optional)', 'Wants $40');
    await press('Close');

    await press('More options');
    await press('Report listing');

    expect(await screen.findByDisplayValue('Wants $40')).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  it("shows a removal's note in the report's history", async () => {
    await openDecisionSheet();
    await typeText('Note for the log (optional)', 'A sale');
    await press('Remove content');

    await press('Remove');

    expect(await screen.findByText('“A sale”')).toBeOnTheScreen();
  });

  it('suspends the author after a confirmation', async () => {
    const { owner } = await openDecisionSheet();
    await press('Suspend Vic D.');

    await press('Suspend');

    await screen.findByText('Suspended: Vic D.');
    expect((await owner.api.get('/me')).body.isSuspended).toBe(true);
  });

  it('empties the queue after the only report is dismissed', async () => {
    await openDecisionSheet();

    await press('Dismiss report');

    await press('Back');
    expect(await screen.findByText('All quiet on the block')).toBeOnTheScreen();
  });
});
