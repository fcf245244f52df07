import { createPendingProfile } from '@stoopside/dev/testing/factories/profiles';
import RowCard from '@stoopside/mobile/components/cards/RowCard';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { press, typeText } from '../support/actions';
import { findTopCard, launchWithCards, startDrag, swipeCard } from '../support/deck';
import { setUpTestApp } from '../support/testApp';

jest.mock('@stoopside/mobile/components/cards/RowCard', () => jest.fn(() => null));
// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const testApp = setUpTestApp();
const { server } = testApp;
const TITLES = ['Desk lamp', 'Bookshelf'];

async function countSwipes() {
  const { rows } = await server.context.pool.query(`
    SELECT (SELECT count(*)::integer FROM likes) AS likes, (SELECT count(*)::integer FROM passes) AS passes`);
  return rows[0];
}

describe('the swipe gesture', () => {
  it.each([
    ['likes on a drag to the right', 200, 0, { likes: 1, passes: 0 }],
    ['passes on a drag to the left', -200, 0, { likes: 0, passes: 1 }],
    ['passes on a short, fast flick', -40, -900, { likes: 0, passes: 1 }],
  ])('%s, and stays on the deck', async (name, translationX, velocityX, expectedCounts) => {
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
    // A row re-renders when its age changes, so the clock is stopped.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    RowCard.mockClear();
    const { cards } = await launchWithCards(testApp, TITLES);
    await waitFor(() =>
      expect(RowCard.mock.calls.map(([{ title }]) => title)).toContain('Bookshelf'),
    );
    RowCard.mockClear();

    await swipeCard(cards[0], 200);
    await swipeCard(cards[1], -200);

    await waitFor(async () => expect(await countSwipes()).toEqual({ likes: 1, passes: 1 }));
    expect(RowCard).not.toHaveBeenCalled();
  });
});

describe('a dragged card', () => {
  afterEach(() => useReducedMotion.mockReset());

  function getCardTransform(element) {
    return element.props.jestAnimatedStyle
      ? Object.assign({}, ...getAnimatedStyle(element).transform)
      : getCardTransform(element.parent);
  }

  async function measureTiltDegrees() {
    const { cards } = await launchWithCards(testApp, TITLES);
    const topCard = await findTopCard('Desk lamp');
    await startDrag(cards[0], 80);
    await waitFor(() => expect(getCardTransform(topCard).translateX).toBe(80));
    return parseFloat(getCardTransform(topCard).rotate);
  }

  it('tilts', async () => {
    expect(await measureTiltDegrees()).toBeGreaterThan(0);
  });

  it('does not tilt with Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);

    expect(await measureTiltDegrees()).toBe(0);
  });
});

describe('the deck with a screen reader', () => {
  it('passes the card through its accessibility action and announces the next one', async () => {
    await launchWithCards(testApp, TITLES);

    await fireEvent(await findTopCard('Desk lamp'), 'accessibilityAction', {
      nativeEvent: { actionName: 'pass' },
    });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Passed. Next card: Bookshelf',
    );
  });

  it('exposes only the top card', async () => {
    await launchWithCards(testApp, TITLES);

    expect(screen.getAllByLabelText(/^Top card/)).toHaveLength(1);
  });
});

describe('a keystroke in the composer', () => {
  it('re-renders no feed row', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await launchWithCards(testApp, TITLES);
    await press('New post');
    await press('Post a Give');
    await typeText('Title', 'S');
    RowCard.mockClear();

    await typeText('Title', 'St');

    expect(RowCard).not.toHaveBeenCalled();
  });
});
