import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { press } from '../support/actions';
import { findTopCard } from '../support/deck';
import { SCREEN_METRICS } from '../support/screenMetrics';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

const BOTTOM_INSET = SCREEN_METRICS.insets.bottom;

/** Returns the sum of the style `property` over the ancestors of `element`. */
function sumAncestorStyles(element, property) {
  const { parent } = element;
  return parent
    ? (StyleSheet.flatten(parent.props.style)?.[property] ?? 0) +
        sumAncestorStyles(parent, property)
    : 0;
}

describe('a link', () => {
  it('opens its screen from a cold start', async () => {
    const { id } = await createListing(server, { title: 'Desk lamp' });

    await phone.launchAsNewMember(`listings/${id}`);

    expect(await screen.findByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
  });

  it('leads back to Home after a cold start', async () => {
    await phone.launchAsNewMember('saved');

    await press('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('a return from the background', () => {
  it('refetches the open screen', async () => {
    await phone.launchAsNewMember();
    await screen.findByText(/^No more cards nearby/);
    await waitForServerSocket(server);
    await createListing(server, { title: 'Desk lamp' });

    await phone.returnFromBackground();

    expect(await findTopCard('Desk lamp')).toBeOnTheScreen();
  });
});

describe('the safe area', () => {
  it('holds the tab bar above the home indicator', async () => {
    await phone.launchAsNewMember();

    const tab = await screen.findByRole('tab', { name: 'Home' });

    expect(sumAncestorStyles(tab, 'paddingBottom')).toBeGreaterThanOrEqual(BOTTOM_INSET);
  });

  it("holds a form's footer above the home indicator", async () => {
    await phone.launchAsNewMember('compose-listing');

    const button = await screen.findByRole('button', { name: 'Post' });

    expect(sumAncestorStyles(button, 'paddingBottom')).toBeGreaterThanOrEqual(BOTTOM_INSET);
  });

  it('holds a sheet above the home indicator', async () => {
    await phone.launchAsNewMember();
    await press('New post');

    const option = await screen.findByText('Post a Give');

    expect(sumAncestorStyles(option, 'paddingBottom')).toBeGreaterThanOrEqual(BOTTOM_INSET);
  });

  it('holds a header below the status bar', async () => {
    await phone.launchAsNewMember('saved');

    const button = await screen.findByRole('button', { name: 'Back' });

    expect(sumAncestorStyles(button, 'paddingTop')).toBeGreaterThanOrEqual(
      SCREEN_METRICS.insets.top,
    );
  });
});

describe('a render error', () => {
  it('shows a recovery screen that leads back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const find = await createFind(server);
    phone.services.Pager = () => {
      throw new Error('Pager failed to render');
    };
    await phone.launchApp({ member: find.poster, path: `finds/${find.id}` });

    await press('Back to Stoopside');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
