import { createPendingProfile } from '@stoopside/dev/testing/factories/profiles';
import RowCard from '@stoopside/mobile/components/cards/RowCard';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { findTopCard, launchWithCards, startDrag, swipeCard } from '../support/deck';
import { countRows } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

jest.mock('@stoopside/mobile/components/cards/RowCard', () => jest.fn(() => null));

const testApp = setUpTestApp();
const { server, phone } = testApp;
const TITLES = ['Desk lamp', 'Bookshelf'];

async function countSwipes() {
  return { likes: await countRows(server, 'likes'), passes: await countRows(server, 'passes') };
}

/** Opens Home and waits until the feed has rendered its rows. Resolves to the deck's cards. */
async function launchWithRenderedFeed() {
  phone.freezeClock();
  RowCard.mockClear();
  const { cards } = await launchWithCards(testApp, TITLES);
  await waitFor(() =>
    expect(RowCard.mock.calls.map(([{ title }]) => title)).toContain('Bookshelf'),
  );
  return cards;
}

describe('the swipe gesture', () => {
  it.each([
    ['likes on a drag to the right', 200, 0, { likes: 1, passes: 0 }],
    ['passes on a drag to the left', -200, 0, { likes: 0, passes: 1 }],
    ['passes on a short, fast flick', -40, -900, { likes: 0, passes: 1 }],
  ])('%s', async (name, translationX, velocityX, expectedCounts) => {
    const { cards } = await launchWithCards(testApp, TITLES);

    await swipeCard(cards[0], translationX, velocityX);

    await findTopCard('Bookshelf');
    await waitFor(async () => expect(await countSwipes()).toEqual(expectedCounts));
  });

  it('keeps the card after a short, slow drag', async () => {
    const { cards } = await launchWithCards(testApp, TITLES);

    await swipeCard(cards[0], 60);

    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });

  it('keeps the card when the system cancels the drag', async () => {
    const { cards } = await launchWithCards(testApp, TITLES);
    const gesture = await startDrag(cards[0], 200);

    await act(async () => gesture.cancel({ translationX: 200, velocityX: 0 }));

    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });

  it('keeps the card of a pending member, who needs a vouch to like', async () => {
    const { cards } = await launchWithCards(testApp, TITLES, await createPendingProfile(server));

    await swipeCard(cards[0], 200);

    await screen.findByText('Needs a vouch');
    await press('Not now');
    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });

  it('re-renders no feed row', async () => {
    const cards = await launchWithRenderedFeed();
    RowCard.mockClear();

    await swipeCard(cards[0], 200);
    await swipeCard(cards[1], -200);

    await waitFor(async () => expect(await countSwipes()).toEqual({ likes: 1, passes: 1 }));
    expect(RowCard).not.toHaveBeenCalled();
  });
});

describe('a keystroke in the composer', () => {
  it('re-renders no feed row', async () => {
    await launchWithRenderedFeed();
    await press('New post');
    await press('Post a Give');
    await typeText('Title', 'S');
    RowCard.mockClear();

    await typeText('Title', 'St');

    expect(RowCard).not.toHaveBeenCalled();
  });
});
