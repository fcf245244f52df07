import { createChat } from '@stoopside/dev/testing/factories/chats';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from './support/actions';
import { listStoredMessages, openThread, sendText } from './support/chatActions';
import { setUpTestApp } from './support/testApp';

const { server, phone } = setUpTestApp();
const NOT_SENT = 'Not sent — retry';

async function openEmptyThread() {
  const chat = await createChat(server);
  await openThread(phone, chat, chat.sender);
  return chat;
}

const waitForStoredBodies = (chat, bodies) =>
  waitFor(async () =>
    expect((await listStoredMessages(chat)).map(({ body }) => body)).toEqual(bodies),
  );

/** Resolves to the server's end of the app's socket, once it has connected. */
function waitForServerSocket() {
  const { sockets } = server.context.io.of('/');
  return waitFor(() => {
    expect(sockets.size).toBe(1);
    return [...sockets.values()][0];
  });
}

describe('acceptance check 12: offline message', () => {
  it('shows "Not sent — retry" in airplane mode', async () => {
    await openEmptyThread();
    await phone.setAirplaneMode(true);

    await sendText('On my way');

    expect(await screen.findByRole('button', { name: NOT_SENT })).toBeOnTheScreen();
  });

  it('sends the messages in order after reconnecting', async () => {
    const chat = await openEmptyThread();
    await phone.setAirplaneMode(true);
    await sendText('First');
    await sendText('Second');

    await phone.setAirplaneMode(false);

    await waitForStoredBodies(chat, ['First', 'Second']);
    await waitFor(() => expect(screen.queryByText(NOT_SENT)).toBeNull());
  });
});

describe('an unsent message', () => {
  it('is sent after the app is killed and reopened', async () => {
    const chat = await openEmptyThread();
    await phone.setAirplaneMode(true);
    await sendText('On my way');
    await waitFor(() =>
      expect(phone.storedValues.get('stoopside.offlineQueue')).toContain('On my way'),
    );
    await phone.killApp();
    await phone.setAirplaneMode(false);

    await phone.launchApp();

    await waitForStoredBodies(chat, ['On my way']);
  });

  it('is sent on tap after 8 seconds without an acknowledgment', async () => {
    const chat = await openEmptyThread();
    const passPacket = jest.fn((packet, next) => next()).mockImplementationOnce(() => {});
    (await waitForServerSocket()).use(passPacket);
    await sendText('On my way');

    await press(NOT_SENT);

    expect(screen.queryByText(NOT_SENT)).toBeNull();
    await waitForStoredBodies(chat, ['On my way']);
  });

  it('is stored and notified once when its acknowledgment was lost', async () => {
    const chat = await openEmptyThread();
    await waitForServerSocket();
    phone.network.loseResponse(/On my way/);
    await sendText('On my way');
    await screen.findByText(NOT_SENT);

    phone.network.reconnect();

    await screen.findByText(/^\d+:\d\d/);
    await waitFor(() => expect(screen.queryByText(/waiting to send|will send/)).toBeNull());
    const { body } = await chat.recipient.api.get('/notifications');
    expect(body.items).toMatchObject([{ title: 'Ana R.', body: 'On my way' }]);
    expect(await listStoredMessages(chat)).toHaveLength(1);
  });

  it('is kept as a draft when the server refuses it', async () => {
    const chat = await openEmptyThread();
    await phone.setAirplaneMode(true);
    await sendText('On my way');
    await chat.recipient.api.delete('/me');
    await phone.setAirplaneMode(false);

    await press(/couldn't be sent/);

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  it('sends one message for a double tap', async () => {
    const chat = await openEmptyThread();
    await typeText('Message', 'Once');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await fireEvent.press(sendButton);
    await fireEvent.press(sendButton);
    await sendText('Next');

    await waitForStoredBodies(chat, ['Once', 'Next']);
  });

  it('uploads and sends a photo', async () => {
    await openEmptyThread();
    await press('Add a photo');
    await press('Choose from library');

    await press('Send');

    expect(await screen.findByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  });

  it('keeps typed text after leaving the thread', async () => {
    const chat = await openEmptyThread();
    await typeText('Message', 'Half a thought');
    await press('Back');

    await phone.openLink(`stoopside://chats/${chat.id}`);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('names the limit for 2,001 characters', async () => {
    await openEmptyThread();

    await sendText('a'.repeat(2001));

    expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 2,000 characters.');
  });
});
