import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import { createLike, createListing } from '@stoopside/dev/testing/factories/listings';
import { createCompletedRequest } from '@stoopside/dev/testing/factories/requests';
import { DAY_MS } from '@stoopside/domain/durations';
import ThreadRow from '@stoopside/mobile/components/chats/ThreadRow';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, pressTwice, typeText } from '../support/actions';
import { openThread } from '../support/chatActions';
import { openRequestThread } from '../support/exchanges';
import { listOpenScreens } from '../support/navigation';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

// The real component, wrapped so that its renders can be counted.
jest.mock('@stoopside/mobile/components/chats/ThreadRow', () =>
  jest.fn(jest.requireActual('@stoopside/mobile/components/chats/ThreadRow').default),
);

const { server, phone } = setUpTestApp();

/** Inserts 'Line 1' and onward directly, so that no socket event announces them. */
async function insertMessages(chat, messageCount) {
  await server.context.pool.query(
    `INSERT INTO messages (chat_id, sender_id, body, created_at)
    SELECT $1, $2, 'Line ' || number, timestamptz '2026-01-01' + number * interval '1 s'
    FROM generate_series(1, $3::integer) number`,
    [chat.id, chat.sender.id, messageCount],
  );
}

describe('the Chats tab', () => {
  it('says how to start a chat when there is none', async () => {
    await phone.launchAsNewMember('chats');

    expect(await screen.findByText('Like or request something to start a chat.')).toBeOnTheScreen();
  });

  it('shows the unread dot to the recipient', async () => {
    const { recipient } = await createUnreadChat(server);

    await phone.launchApp({ member: recipient, path: 'chats' });

    expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
  });

  it('shows no unread dot to the sender', async () => {
    const { sender } = await createUnreadChat(server);

    await phone.launchApp({ member: sender, path: 'chats' });

    await screen.findByText('You: Is it still free?');
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  it('opens one thread for a double tap on a row', async () => {
    const { recipient } = await createUnreadChat(server);
    await phone.launchApp({ member: recipient, path: 'chats' });

    await pressTwice(/Is it still free/);

    expect(listOpenScreens()).toEqual(['Tabs', 'ChatThread']);
  });
});

describe('a thread', () => {
  it('recovers a message whose event was lost after 30 seconds', async () => {
    const chat = await createUnreadChat(server);
    await openThread(phone, chat, chat.recipient);
    await waitForServerSocket(server);
    await insertMessages(chat, 1);

    await phone.expireTimeout(30_000);

    expect(await screen.findByText('Line 1')).toBeOnTheScreen();
  });

  it('shows a message that arrives while it is open', async () => {
    const chat = await createUnreadChat(server);
    await openThread(phone, chat, chat.recipient);
    await waitForServerSocket(server);

    await createMessage(chat, { body: 'I can come at 5' });

    expect(await screen.findByText('I can come at 5')).toBeOnTheScreen();
  });

  it('mounts at most one page of 5,000 messages', async () => {
    const chat = await createChat(server);
    await insertMessages(chat, 5000);

    await openThread(phone, chat, chat.recipient);

    expect((await screen.findAllByText(/^Line \d+$/)).length).toBeLessThanOrEqual(30);
  });

  it('loads the earlier page on request', async () => {
    const chat = await createChat(server);
    await insertMessages(chat, 31);
    await openThread(phone, chat, chat.recipient);

    await press('Show earlier messages');

    expect(await screen.findByText(/start of your chat/)).toBeOnTheScreen();
  });

  it('re-renders no row for a keystroke', async () => {
    phone.freezeClock();
    const chat = await createUnreadChat(server);
    await openThread(phone, chat, chat.recipient);
    // Offline, no response can cause a render during the keystroke.
    await phone.setAirplaneMode(true);
    await press('More options');
    await press('Close');
    ThreadRow.mockClear();

    await typeText('Message', 'Y');

    expect(ThreadRow).not.toHaveBeenCalled();
  });

  it('offers to report a received message on a long press', async () => {
    const chat = await createUnreadChat(server);
    await openThread(phone, chat, chat.recipient);

    await fireEvent(await screen.findByText('Is it still free?'), 'longPress');

    expect(await screen.findByRole('button', { name: /^Report/ })).toBeOnTheScreen();
  });

  it('opens a prefilled request from a mutual like', async () => {
    const chat = await createChat(server);
    await createLike(chat.sender, await createListing(server, { owner: chat.recipient }));
    await createLike(chat.recipient, await createListing(server, { owner: chat.sender }));
    await openThread(phone, chat, chat.sender);

    await press('Propose this swap');

    expect(await screen.findByRole('checkbox', { name: /Step ladder/ })).toBeChecked();
  });

  it('gets its composer back when a request is sent from the read-only state', async () => {
    const exchange = await createCompletedRequest(server);
    await createListing(server, { owner: exchange.owner, title: 'Desk lamp' });
    phone.advanceClocks(15 * DAY_MS);
    await openRequestThread(phone, exchange, exchange.requester);

    await press('Request');
    await press(/Desk lamp/);
    await press('Send request');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('shows a placeholder name for a deleted member', async () => {
    const chat = await createUnreadChat(server);
    await chat.sender.api.delete('/me');

    await openThread(phone, chat, chat.recipient);

    expect(await screen.findByText('Former neighbor')).toBeOnTheScreen();
  });
});
