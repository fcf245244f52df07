import { createChat, createMessage } from '@stoopside/dev/testing/factories/chats';
import { createPendingProfile, DEFAULT_HOME } from '@stoopside/dev/testing/factories/profiles';
import { createIntroducedProfile, createVouch } from '@stoopside/dev/testing/factories/vouches';
import { HOUR_MS } from '@stoopside/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { openThread } from '../support/chatActions';
import { composeFind, submitFind } from '../support/findComposer';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

/** Opens the camera from a titled listing, kills the app, and relaunches it with `recoveredImages`. */
async function interruptCamera(recoveredImages) {
  const { takePhoto, takeInterruptedPick } = phone.services.photoPicker;
  takePhoto.mockReturnValue(new Promise(() => {}));
  await phone.launchAsNewMember('compose-listing');
  await typeText('Title', 'Desk lamp');
  await phone.waitUntilStored('drafts', /Desk lamp/);
  await press('Add a photo');
  await press('Take a photo');
  const [route] = takePhoto.mock.lastCall;
  takeInterruptedPick.mockResolvedValueOnce({ route, images: recoveredImages });
  await phone.launchApp();
}

function delayGeocoderUntilUpload() {
  const { location, photoFiles } = phone.services;
  const createUploadPart = photoFiles.createUploadPart.getMockImplementation();
  const streetName = new Promise((resolve) => {
    photoFiles.createUploadPart.mockImplementation((fileName) => {
      resolve('Dean St');
      return createUploadPart(fileName);
    });
  });
  location.getStreetName.mockReturnValue(streetName);
}

describe('a launch after the app was killed with the camera open', () => {
  it('reopens the composer with its draft', async () => {
    await interruptCamera([]);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Desk lamp');
  });

  it('adds the recovered photo', async () => {
    await interruptCamera([{ uri: 'file:///recovered.jpg' }]);

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('reports a lost photo instead of reopening the camera', async () => {
    const { takePhoto, takeInterruptedPick } = phone.services.photoPicker;
    takeInterruptedPick.mockResolvedValueOnce({ route: { name: 'ComposeFind' }, images: [] });

    await phone.launchAsNewMember();

    await screen.findByText(/before the photo arrived/);
    expect(takePhoto).not.toHaveBeenCalled();
  });
});

describe('a return from the background', () => {
  it('keeps a closed thread readable offline', async () => {
    const chat = await createChat(server);
    await createMessage(chat, { body: 'Meet at the gate' });
    await openThread(phone, chat, chat.recipient);
    await press('Back');
    await phone.setAirplaneMode(true);

    await phone.returnFromBackground();

    await phone.openLink(`stoopside://chats/${chat.id}`);
    expect(await screen.findByText('Meet at the gate')).toBeOnTheScreen();
  });

  it('goes online when the network returned without an event', async () => {
    await phone.launchAsNewMember();
    await waitForServerSocket(server);
    await phone.setAirplaneMode(true);
    await screen.findByText('Offline');
    phone.network.reconnect();

    await phone.returnFromBackground();

    await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  });

  it('replaces the socket after an hour', async () => {
    await phone.launchAsNewMember();
    const oldSocket = await waitForServerSocket(server);
    await phone.setAppState('background');
    phone.advanceClocks(HOUR_MS);

    await phone.setAppState('active');

    await waitFor(async () =>
      expect((await waitForServerSocket(server)).id).not.toBe(oldSocket.id),
    );
  });
});

describe('the find composer', () => {
  it('sets no corner from an approximate position', async () => {
    phone.services.location.requestPosition.mockResolvedValue({
      isApproximate: true,
      coordinates: DEFAULT_HOME,
    });

    await composeFind(phone);

    await screen.findByText(/only approximate/);
    expect(screen.queryByLabelText('Chosen corner')).toBeNull();
  });

  it('leaves no draft when the street name arrives during the upload', async () => {
    delayGeocoderUntilUpload();
    await submitFind(await composeFind(phone));
    await press('Back');

    await press('Pin a find');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('a vouch that arrives while the Board is open', () => {
  it('adds the sections that only members see', async () => {
    await createIntroducedProfile(server, { displayName: 'Theo P.' });
    const newMember = await createPendingProfile(server);
    await phone.launchApp({ member: newMember, path: 'community/board' });
    await screen.findByText('Look farther away');
    await waitForServerSocket(server);

    await createVouch(server, { newMember });

    expect(await screen.findByText('Theo P.', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
