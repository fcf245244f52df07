import { screen, waitFor } from '@testing-library/react-native';
import { addLibraryPhoto, press, pressTwice, typeText } from '../support/actions';
import {
  listStoredMessages,
  NOT_SENT_TEXT,
  openEmptyThread,
  sendText,
  waitForStoredBodies,
} from '../support/chatActions';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const testApp = setUpTestApp();
const { server, phone } = testApp;

describe('an unsent message', () => {
  it('is sent after the app is killed and reopened', async () => {
    const chat = await openEmptyThread(testApp);
    await phone.setAirplaneMode(true);
    await sendText('On my way');
    await phone.waitUntilStored('offlineQueue', /On my way/);
    await phone.killApp();
    await phone.setAirplaneMode(false);

    await phone.launchApp();

    await waitForStoredBodies(chat, ['On my way']);
  });

  it('is sent on tap after 8 seconds without an acknowledgment', async () => {
    const chat = await openEmptyThread(testApp);
    const dropFirstPacket = jest.fn((packet, next) => next()).mockImplementationOnce(() => {});
    (await waitForServerSocket(server)).use(dropFirstPacket);
    await sendText('On my way');
    await phone.expireTimeout(8000);

    await press(NOT_SENT_TEXT);

    expect(screen.queryByText(NOT_SENT_TEXT)).toBeNull();
    await waitForStoredBodies(chat, ['On my way']);
  });

  it('is kept as a draft when the server refuses it', async () => {
    const chat = await openEmptyThread(testApp);
    await phone.setAirplaneMode(true);
    await sendText('On my way');
    await chat.recipient.api.delete('/me');
    await phone.setAirplaneMode(false);

    await press(/couldn't be sent/);

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });
});

describe('a message whose acknowledgment was lost', () => {
  async function resendAfterLostAcknowledgment() {
    const chat = await openEmptyThread(testApp);
    await waitForServerSocket(server);
    phone.network.loseResponse(/On my way/);
    await sendText('On my way');
    await screen.findByText(NOT_SENT_TEXT);
    phone.network.reconnect();
    await screen.findByText(/^\d+:\d\d/);
    await waitFor(() => expect(screen.queryByText(/waiting to send|will send/)).toBeNull());
    return chat;
  }

  it('is stored once', async () => {
    const chat = await resendAfterLostAcknowledgment();

    expect(await listStoredMessages(chat)).toHaveLength(1);
  });

  it('notifies its recipient once', async () => {
    const chat = await resendAfterLostAcknowledgment();

    const { body } = await chat.recipient.api.get('/notifications');
    expect(body.items).toMatchObject([{ title: 'Ana R.', body: 'On my way' }]);
  });
});

describe('the composer', () => {
  it('sends one message for a double tap', async () => {
    const chat = await openEmptyThread(testApp);
    await typeText('Message', 'Once');

    await pressTwice('Send');
    await sendText('Next');

    await waitForStoredBodies(chat, ['Once', 'Next']);
  });

  it('uploads and sends a photo', async () => {
    await openEmptyThread(testApp);
    await addLibraryPhoto();

    await press('Send');

    expect(await screen.findByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  });

  it('keeps typed text after leaving the thread', async () => {
    const chat = await openEmptyThread(testApp);
    await typeText('Message', 'Half a thought');
    await press('Back');

    await phone.openLink(`stoopside://chats/${chat.id}`);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('names the limit for 2,001 characters', async () => {
    await openEmptyThread(testApp);

    await sendText('a'.repeat(2001));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 2,000 characters.');
  });
});
