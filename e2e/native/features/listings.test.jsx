import {
  createClosedListing,
  createListing,
  createPass,
  createSave,
} from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { screen } from '@testing-library/react-native';
import { press, pressTwice } from '../support/actions';
import { listOpenScreens } from '../support/navigation';
import { waitForTitles } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

// The deck's card has the same words, after "Top card".
const FEED_ROW_NAME = /^(?!Top card).*Desk lamp.*neighbor_/;
const { server, phone } = setUpTestApp();

const launchDetail = (listing, member = listing.owner) =>
  phone.launchApp({ member, path: `listings/${listing.id}` });

describe("a member's own listings", () => {
  it('name the neighbors who saved them', async () => {
    const listing = await createListing(server);
    await createSave(await createActiveProfile(server, { displayName: 'Ana R.' }), listing);

    await launchDetail(listing);

    await screen.findByText('Saved by 1 neighbor');
    expect(await screen.findByText('Ana R.')).toBeOnTheScreen();
  });

  it('can be relisted from My listings', async () => {
    const { owner } = await createClosedListing(server);
    await phone.launchApp({ member: owner, path: 'my-listings' });
    await press('Closed', 'radio');

    await press('Relist');

    expect(await screen.findByText('No closed listings')).toBeOnTheScreen();
  });

  it('can be bumped from the check-in link', async () => {
    const { id, owner } = await createListing(server);
    phone.advanceClocks(15 * DAY_MS);
    await phone.launchApp({ member: owner, path: `profile?listingId=${id}` });
    await screen.findByText('Move it back to the top');

    await press('Bump');

    expect(await screen.findByText('Active just now')).toBeOnTheScreen();
  });
});

describe("a neighbor's listing", () => {
  it('is shared as a link', async () => {
    const listing = await createListing(server);
    await launchDetail(listing, await createActiveProfile(server));

    await press('Share');

    expect(phone.services.system.shareLink).toHaveBeenCalledWith({
      message: listing.title,
      url: `${phone.network.url}/l/listings/${listing.id}`,
    });
  });

  it('opens one screen for a double tap on its row', async () => {
    await createListing(server, { title: 'Desk lamp' });
    await phone.launchAsNewMember();

    await pressTwice(FEED_ROW_NAME);

    expect(listOpenScreens()).toEqual(['Tabs', 'ListingDetail']);
  });

  it('opens from the cached feed while offline', async () => {
    await createListing(server, { title: 'Desk lamp' });
    await phone.launchAsNewMember();
    await screen.findByRole('button', { name: FEED_ROW_NAME });
    await phone.setAirplaneMode(true);

    await press(FEED_ROW_NAME);

    expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  it('says at the first save that its owner can see the save', async () => {
    await launchDetail(await createListing(server), await createActiveProfile(server));

    await press('Save');

    expect(await screen.findByText(/can see that you saved it/)).toBeOnTheScreen();
  });

  it('shows as saved in the feed after the server confirms the save', async () => {
    const listing = await createListing(server, { title: 'Desk lamp' });
    const member = await createActiveProfile(server);
    await createPass(member, listing);
    await launchDetail(listing, member);
    await press('Save');
    await waitForTitles(member, '/saves', ['Desk lamp']);

    await press('Back');

    expect(await screen.findByLabelText('Remove Desk lamp from Saved')).toBeOnTheScreen();
  });
});

describe('Saved, offline', () => {
  it('shows a queued save after a restart', async () => {
    await launchDetail(
      await createListing(server, { title: 'Desk lamp' }),
      await createActiveProfile(server),
    );
    await screen.findByRole('button', { name: 'Save' });
    await phone.setAirplaneMode(true);
    await press('Save');
    await phone.waitUntilStored('offlineQueue', /Desk lamp/);

    await phone.launchApp({ path: 'saved' });

    await screen.findByRole('heading', { name: 'Saved' });
    expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
  });

  it('drops a listing as soon as its unsave is queued', async () => {
    const member = await createActiveProfile(server);
    await createSave(member, await createListing(server, { title: 'Desk lamp' }));
    await phone.launchApp({ member, path: 'saved' });
    await screen.findByRole('heading', { name: 'Saved' });
    await screen.findByText('Desk lamp');
    await phone.setAirplaneMode(true);

    await press('Remove Desk lamp from Saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});
