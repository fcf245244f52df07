import { createChat, createMessage } from '@stoopside/dev/testing/factories/chats';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { api } from '@stoopside/mobile/services/api/api';
import { screen } from '@testing-library/react-native';
import VERSION_1_STATE from '../fixtures/storageVersion1.json';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function createMemberWithNeighborhood() {
  const member = await createActiveProfile(server);
  await createListing(server, { title: 'Desk lamp' });
  await createListing(server, { owner: member, title: 'Sourdough starter' });
  await createFind(server, { title: 'Oak chair' });
  const chat = await createChat(server, { recipient: member });
  await createMessage(chat, { body: 'Hello there' });
  await createMessage(chat, { body: 'Saturday works' });
  return { member, chatId: chat.id };
}

async function restartOffline(path, endpointName) {
  await phone.waitUntilStored('api', new RegExp(`"${endpointName}"`));
  await phone.setAirplaneMode(true);
  await phone.launchApp({ path });
}

async function launchWithVersion1Data(path) {
  const member = await createActiveProfile(server);
  const account = { ...VERSION_1_STATE.account, profileId: member.id };
  for (const [sliceName, state] of Object.entries({ ...VERSION_1_STATE, account })) {
    phone.storedValues.set(`stoopside.${sliceName}`, JSON.stringify({ version: 1, state }));
  }
  await phone.launchApp({ member, path });
}

describe('a cold start without a network', () => {
  it.each([
    ['home', 'listFeed', 'Sourdough starter'],
    ['chats', 'listChats', 'Saturday works'],
    ['chats/:chatId', 'listMessages', 'Hello there'],
    ['community/board', 'getBoard', 'Oak chair'],
    ['profile', 'listMyListings', 'Sourdough starter'],
  ])('shows %s from the cached %s', async (pathPattern, endpointName, expectedText) => {
    const { member, chatId } = await createMemberWithNeighborhood();
    const path = pathPattern.replace(':chatId', chatId);
    await phone.launchApp({ member, path });
    await screen.findByText(expectedText);

    await restartOffline(path, endpointName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the deck under the Offline banner', async () => {
    await phone.launchApp(await createMemberWithNeighborhood());

    await restartOffline('home', 'getDeck');

    await screen.findByText('Offline');
    expect(await screen.findByRole('button', { name: 'Pass' })).toBeEnabled();
  });
});

describe('data stored by version 1', () => {
  it('opens its draft', async () => {
    await launchWithVersion1Data('compose-listing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half-written lamp');
  });

  it('sends its queued listing', async () => {
    await launchWithVersion1Data(`listings/${VERSION_1_STATE.offlineQueue[0].payload.id}`);

    expect(await screen.findByText('Eight feet, aluminum.')).toBeOnTheScreen();
  });

  it('finds every endpoint that its queue can name', () => {
    expect(Object.keys(api.endpoints)).toEqual(
      expect.arrayContaining([
        'createFind',
        'createListing',
        'likeListing',
        'passListing',
        'saveListing',
        'sendMessage',
        'undoPass',
        'unsaveListing',
        'updateListing',
      ]),
    );
  });
});
