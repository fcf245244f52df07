import {
  closeListing,
  createLike,
  createListing,
  createPass,
} from '@stoopside/dev/testing/factories/listings';
import { createUpload } from '@stoopside/dev/testing/factories/media';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { press } from './support/actions';
import { findTopCard, launchWithCards, swipeCard } from './support/deck';
import { setUpTestApp } from './support/testApp';

const EMPTY_DECK_TEXT = 'No more cards nearby — post a Give or Ask.';
const MUTUAL_LIKE_TEXT = "You both liked each other's items";
const testApp = setUpTestApp();
const { server, phone } = testApp;

function waitForServerDeck(member, expectedTitles) {
  return waitFor(async () => expect(await listTitles(member, '/deck')).toEqual(expectedTitles));
}

describe('acceptance check 4: deck with two cards', () => {
  it('shows the first card again after Pass and Undo', async () => {
    const { member } = await launchWithCards(testApp, ['Desk lamp', 'Bookshelf']);
    await press('Pass');
    await findTopCard('Bookshelf');
    await waitForServerDeck(member, ['Bookshelf']);

    await press('Undo');

    await waitForServerDeck(member, ['Desk lamp', 'Bookshelf']);
    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: mutual like', () => {
  it('leads to one chat that holds the system message and no request', async () => {
    const give = await createListing(server, { title: 'Bike tune-up' });
    const ask = await createListing(server, { kind: 'ask', title: 'Spanish practice' });
    await createLike(ask.owner, give);
    await phone.launchApp({ member: give.owner });
    await findTopCard('Spanish practice');

    await swipeCard(ask, 200);
    await press('Arrange the swap');

    await screen.findByText(MUTUAL_LIKE_TEXT);
    const { rows } = await server.context.pool.query(
      'SELECT requests.id AS "requestId" FROM chats LEFT JOIN requests ON chat_id = chats.id',
    );
    expect(rows).toEqual([{ requestId: null }]);
  });
});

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
    await waitForServerDeck(member, []);
    await phone.returnFromBackground();
    await screen.findByText(EMPTY_DECK_TEXT);

    await press('Undo');

    await waitForServerDeck(member, ['Desk lamp']);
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

    await waitFor(() => expect(phone.storedValues.get('stoopside.api')).toContain('Lamp 20'));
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
    await waitFor(() =>
      expect(phone.storedValues.get('stoopside.offlineQueue')).toContain('Desk lamp'),
    );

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
    await waitForServerDeck(member, ['Kettle']);
  });
});
