import { closeListing, createListing, createPass } from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { press } from '../support/actions';
import { findTopCard, launchWithCards, swipeCard } from '../support/deck';
import { waitForTitles } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const EMPTY_DECK_TEXT = 'No more cards nearby — post a Give or Ask.';

const testApp = setUpTestApp();
const { server, phone } = testApp;

describe('the deck', () => {
  it("opens the owner's chat from the heart", async () => {
    await launchWithCards(testApp, ['Desk lamp']);

    await press('Like and chat');

    expect(await screen.findByPlaceholderText(/^Message/)).toBeOnTheScreen();
  });

  it('disables Undo after a like', async () => {
    const { cards } = await launchWithCards(testApp, ['Desk lamp', 'Bookshelf', 'Kettle']);
    await press('Pass');
    await findTopCard('Bookshelf');

    await swipeCard(cards[1], 200);

    await findTopCard('Kettle');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('restores the last card once when Undo follows an empty refetch', async () => {
    const { member } = await launchWithCards(testApp, ['Desk lamp']);
    await press('Pass');
    await waitForTitles(member, '/deck', []);
    await phone.returnFromBackground();
    await screen.findByText(EMPTY_DECK_TEXT);

    await press('Undo');

    await waitForTitles(member, '/deck', ['Desk lamp']);
    await findTopCard('Desk lamp');
    expect(screen.getAllByLabelText(/^Top card/, { includeHiddenElements: true })).toHaveLength(1);
  });

  it('puts the card back when the server refuses the like', async () => {
    const { cards } = await launchWithCards(testApp, ['Desk lamp', 'Bookshelf']);
    await closeListing(cards[0]);

    await swipeCard(cards[0], 200);

    await screen.findByText("This listing isn't available anymore.");
    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });

  it('shows passed cards again from the empty state', async () => {
    const member = await createActiveProfile(server);
    await createPass(member, await createListing(server, { title: 'Desk lamp' }));
    await phone.launchApp({ member });

    await press('Show passed cards again');

    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });

  it('loads the next page before the first one runs out', async () => {
    const titles = Array.from({ length: 21 }, (_, index) => `Lamp ${index}`);
    await launchWithCards(testApp, titles);

    for (let passCount = 0; passCount < 11; passCount += 1) {
      await fireEvent.press(screen.getByLabelText('Pass'));
    }

    await phone.waitUntilStored('api', /Lamp 20/);
  });

  it('prefetches the photo of a card that is not mounted yet', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');
    const owner = await createActiveProfile(server);
    const photoUrls = [await createUpload(owner)];
    await createListing(server, { owner, photoUrls });

    await launchWithCards(testApp, ['Desk lamp', 'Bookshelf']);

    await waitFor(() => expect(prefetch).toHaveBeenCalledWith(photoUrls, 'disk'));
  });
});

describe('the deck offline', () => {
  it('keeps a queued pass in effect after a restart', async () => {
    await launchWithCards(testApp, ['Desk lamp', 'Bookshelf']);
    await phone.setAirplaneMode(true);
    await press('Pass');
    await phone.waitUntilStored('offlineQueue', /Desk lamp/);

    await phone.launchApp();

    expect(await findTopCard('Bookshelf')).toBeOnTheScreen();
  });

  it('sends a queued like, pass and Undo after reconnecting', async () => {
    const { member, cards } = await launchWithCards(testApp, ['Desk lamp', 'Bookshelf', 'Kettle']);
    await phone.setAirplaneMode(true);
    await swipeCard(cards[0], 200);
    await press('Pass');
    await press('Pass');
    await press('Undo');
    await screen.findByText('4 items will send when you reconnect.');

    await phone.setAirplaneMode(false);

    await waitFor(() => expect(screen.queryByText(/will send|waiting to send/)).toBeNull());
    await waitForTitles(member, '/deck', ['Kettle']);
  });
});
