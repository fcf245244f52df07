import { SCREENS_BY_PHASE } from '@stoopside/mobile/app/screensByPhase';
import { Icon, Text } from '@stoopside/mobile/components/ui';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Pressable, TextInput, View } from 'react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { press } from '../support/actions';
import { listScreenViolations } from '../support/controlAudit';
import { findTopCard, launchWithCards, startDrag } from '../support/deck';
import { waitForLoadedScreen } from '../support/navigation';
import { SCREEN_CASES } from '../support/screenCases';
import { setUpTestApp } from '../support/testApp';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const TITLES = ['Desk lamp', 'Bookshelf'];
const testApp = setUpTestApp();

describe('every control has a role, a label and a 44 pt target', () => {
  const getRouteName = (title) => title.split(' ')[0];

  it.each(SCREEN_CASES)('on %s', async (title, launchApp, buttonNames) => {
    await launchApp(testApp);
    for (const name of buttonNames) {
      await press(name);
    }
    await waitForLoadedScreen(getRouteName(title));

    expect(listScreenViolations()).toEqual([]);
  });

  it('has a case for every screen', () => {
    const screens = Object.values(SCREENS_BY_PHASE).flat();
    const coveredNames = SCREEN_CASES.map(([title]) => getRouteName(title));

    expect(new Set(coveredNames)).toEqual(new Set(screens.map(({ name }) => name)));
  });
});

describe('the control audit', () => {
  const VALID_PROPS = { role: 'button', 'aria-label': 'Save', style: { height: 44 } };

  it.each([
    ['without a role', { role: undefined }, 'The control "Save" has no role'],
    [
      'with only an icon',
      { 'aria-label': undefined, children: <Icon name="check" /> },
      'A 390 × 44 control has no label',
    ],
    ['with a small fixed height', { style: { height: 43 } }, 'The control "Save" is only 390 × 43'],
    [
      'as narrow as its padding',
      { style: { height: 44, alignSelf: 'center', padding: 8 } },
      'The control "Save" is only 16 × 44',
    ],
    [
      'as short as its text',
      { style: { padding: 8 }, children: <Text style={{ lineHeight: 20 }}>Save</Text> },
      'The control "Save" is only 390 × 36',
    ],
  ])('reports a pressable %s', async (description, props, expectedViolation) => {
    await render(<Pressable {...VALID_PROPS} {...props} />);

    expect(listScreenViolations()).toEqual([expectedViolation]);
  });

  it('reports a text field that its sibling leaves too little space for', async () => {
    await render(
      <View style={{ flexDirection: 'row' }}>
        <TextInput aria-label="Title" style={{ flex: 1, height: 44 }} />
        <View style={{ width: 350 }} />
      </View>,
    );

    expect(listScreenViolations()).toEqual(['The control "Title" is only 40 × 44']);
  });
});

describe('the deck with a screen reader', () => {
  it.each([
    ['pass', 'Passed. Next card: Bookshelf'],
    ['like', 'Liked. Next card: Bookshelf'],
  ])('answers the action %s by announcing "%s"', async (actionName, expectedText) => {
    await launchWithCards(testApp, TITLES);

    await fireEvent(await findTopCard('Desk lamp'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
  });

  it('exposes only the top card', async () => {
    await launchWithCards(testApp, TITLES);

    expect(screen.getAllByLabelText(/^Top card/)).toHaveLength(1);
  });
});

describe('Reduce Motion', () => {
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

  it('lets a dragged card tilt while it is off', async () => {
    expect(await measureTiltDegrees()).toBeGreaterThan(0);
  });

  it('stops a dragged card from tilting', async () => {
    useReducedMotion.mockReturnValue(true);

    expect(await measureTiltDegrees()).toBe(0);
  });

  it('makes the map move without an animation', async () => {
    useReducedMotion.mockReturnValue(true);

    await testApp.phone.launchAsNewMember('community/finds');

    expect(await screen.findByTestId('map')).toHaveProp('moveDurationMs', 0);
  });
});
