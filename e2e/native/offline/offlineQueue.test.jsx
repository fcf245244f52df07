import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { HOUR_MS } from '@stoopside/domain/durations';
import { screen } from '@testing-library/react-native';
import { press, signInWithCode } from '../support/actions';
import { composeFind } from '../support/findComposer';
import { composeListing, postListingOffline } from '../support/listingComposer';
import { countRows, waitForRowCount } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function revokeTokenWithQueuedListing() {
  const member = await postListingOffline(phone);
  await member.api.delete('/auth/token');
  await phone.setAirplaneMode(false);
  return member;
}

const waitUntilQueueIsEmpty = () => phone.waitUntilStored('offlineQueue', /"state":\[\]/);

describe('the offline queue', () => {
  it('stores one listing when the response is lost after the server stored it', async () => {
    await composeListing(phone);
    phone.network.loseResponse(/201 Created.*Step ladder/s);
    await press('Post');
    await phone.waitUntilStored('offlineQueue', /"waiting"/);

    phone.network.reconnect();
    await phone.returnFromBackground();

    await waitUntilQueueIsEmpty();
    expect(await countRows(server, 'listings')).toBe(1);
  });

  it('uploads each photo once when the app is killed mid-upload', async () => {
    const member = await composeListing(phone, { photoCount: 2 });
    const { createUploadPart } = phone.services.photoFiles;
    createUploadPart
      .mockImplementationOnce(createUploadPart.getMockImplementation())
      .mockImplementationOnce(() => new Promise(() => {}));
    await press('Post');
    await phone.waitUntilStored('offlineQueue', /\/media\//);

    await phone.launchApp();

    await waitUntilQueueIsEmpty();
    const [listing] = (await member.api.get('/me/listings')).body.items;
    expect([listing.photoUrls.length, await countRows(server, 'uploads')]).toEqual([2, 2]);
  });

  it('keeps an item waiting after a 429', async () => {
    const member = await composeListing(phone);
    await server.context.pool.query('INSERT INTO rate_limits VALUES ($1, 100, $2)', [
      `listing_limit:${member.id}`,
      Date.now() + 60_000,
    ]);

    await press('Post');

    await press(/1 item is waiting to send/);
    expect(await screen.findByText(/up to 100 listings a day/)).toBeOnTheScreen();
  });

  it('lets the member discard a waiting item', async () => {
    await postListingOffline(phone);
    await press(/1 item will send when you reconnect/);

    await press('Discard');
    await press('Discard');

    expect(await screen.findByText('Nothing is waiting to send')).toBeOnTheScreen();
  });
});

describe('a find pinned offline', () => {
  async function queueFindOffline() {
    await composeFind(phone);
    await screen.findByDisplayValue('Dean St');
    await phone.setAirplaneMode(true);
    await press('Pin it');
    await screen.findByText('Waiting to send');
  }

  it('has 21 hours left when it is sent 3 hours late', async () => {
    await queueFindOffline();
    phone.advanceClocks(3 * HOUR_MS);

    await phone.setAirplaneMode(false);

    expect(await screen.findByText('21 hr left')).toBeOnTheScreen();
  });

  async function editRefusedFind() {
    await queueFindOffline();
    phone.advanceClocks(25 * HOUR_MS);
    await phone.setAirplaneMode(false);
    await press(/1 item couldn't be sent/);
    await press('Edit draft');
    await screen.findByText('1 of 3');
  }

  it('becomes a draft with its title when it is sent 25 hours late', async () => {
    await editRefusedFind();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pine shelf');
  });

  it('reuses its photo when it is edited after a refusal', async () => {
    await editRefusedFind();

    expect(phone.services.photoPicker.takePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('a revoked token', () => {
  it('returns to sign-in and keeps the draft', async () => {
    const member = await composeListing(phone);
    await member.api.delete('/auth/token');
    await phone.returnFromBackground();

    await signInWithCode(server, member.email);

    await phone.openLink('stoopside://compose-listing');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Step ladder');
  });

  it('sends the queue after the same account signs in again', async () => {
    const member = await revokeTokenWithQueuedListing();

    await signInWithCode(server, member.email);

    await waitForRowCount(server, 'listings', 1);
  });
});

describe('a second account on the same phone', () => {
  it("does not send the first account's queue", async () => {
    await revokeTokenWithQueuedListing();

    await signInWithCode(server, (await createActiveProfile(server)).email);

    await waitUntilQueueIsEmpty();
    expect(await countRows(server, 'listings')).toBe(0);
  });

  it("finds nothing of the first account in the phone's storage", async () => {
    const firstMember = await revokeTokenWithQueuedListing();

    await signInWithCode(server, (await createActiveProfile(server)).email);

    await waitUntilQueueIsEmpty();
    expect([...phone.storedValues.values()].join()).not.toMatch(
      new RegExp(`${firstMember.id}|Step ladder`),
    );
  });
});
