import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrgAsk } from '@stoopside/dev/testing/factories/organizations';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { HOUR_MS } from '@stoopside/domain/durations';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { press, requestSignInCode, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

const isTextField = ({ type }) => type === 'TextInput';
const isPressable = ({ props }) =>
  Boolean(props.onClick ?? props.onPress) && props.accessible !== false;

/** Returns the visible pressables without a role or a name, and the text fields without a label. */
function listUnnamedControls() {
  const namedControls = new Set([
    ...screen.queryAllByRole(/^(?!none$|text$)/, { name: /\w/ }),
    ...screen.queryAllByLabelText(/\w/).filter(isTextField),
  ]);
  return screen.root
    .queryAll((element) => isPressable(element) || isTextField(element))
    .filter((element) => !isHiddenFromAccessibility(element) && !namedControls.has(element))
    .map((element) => element.toJSON());
}

/** Resolves to a member and, for each main screen, its path and a text that it shows once loaded. */
async function createScreenData() {
  const exchangeRequest = await createExchangeRequest(server);
  const listing = await createListing(server, { title: 'Desk lamp' });
  const find = await createFind(server);
  const place = await createPlace(server);
  const event = await createEvent(server);
  const orgAsk = await createOrgAsk(server);
  const screens = [
    ['home', listing.title],
    ['community/board', 'Around the block'],
    ['community/finds', 'Fridges'],
    ['community/places', place.name],
    ['community/events', event.title],
    ['community/search', 'Search'],
    ['chats', exchangeRequest.requester.displayName],
    ['profile', exchangeRequest.listing.title],
    [`chats/${exchangeRequest.chatId}`, 'Accept'],
    [`listings/${listing.id}`, 'Request'],
    [`finds/${find.id}`, 'Directions'],
    [`places/${place.id}`, place.name],
    [`events/${event.id}`, event.title],
    [`organizations/${orgAsk.organization.id}`, orgAsk.title],
    [`profiles/${listing.owner.id}`, 'Message'],
    ['notifications', 'Notifications'],
    ['settings', 'Browse radius'],
    ['compose-listing', 'Title'],
    [`corner?lat=${find.lat}&lng=${find.lng}`, 'Pin it'],
  ];
  return { member: exchangeRequest.owner, screens };
}

describe('every control has a role and a label', () => {
  it("on a member's main screens", async () => {
    const { member, screens } = await createScreenData();
    await phone.launchApp({ member });
    await screen.findByRole('tab', { name: 'Home' });

    for (const [path, loadedText] of screens) {
      await phone.openLink(`stoopside://${path}`);
      await screen.findAllByText(loadedText);

      expect({ path, controls: listUnnamedControls() }).toEqual({ path, controls: [] });
    }
  });

  it('on the way from Welcome to onboarding', async () => {
    await createListing(server, { title: 'Desk lamp' });
    await phone.launchApp();
    await screen.findByText('Desk lamp');
    expect(listUnnamedControls()).toEqual([]);

    await requestSignInCode('sam@example.org');
    await screen.findByText('Check your email');
    expect(listUnnamedControls()).toEqual([]);

    await typeText('6-digit code', server.getSignInCode('sam@example.org'));
    await screen.findByLabelText('Username');
    expect(listUnnamedControls()).toEqual([]);
  });
});

describe('a phone set to Spanish', () => {
  it('shows the app in Spanish', async () => {
    await phone.launchApp({ member: await createActiveProfile(server), languageTag: 'es-US' });

    expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeSelected();
  });

  it("shows the server's errors in Spanish", async () => {
    await phone.launchApp({ languageTag: 'es-US' });
    await press('Entrar');
    await typeText('Correo', 'ana@example.org');
    await press('Enviar mi código');
    await screen.findByText('Revisa tu correo');
    phone.advanceClocks(HOUR_MS);

    await typeText('Código de 6 dígitos', server.getSignInCode('ana@example.org'));

    expect(await screen.findByText('Ese código venció. Pide uno nuevo.')).toBeOnTheScreen();
  });
});
