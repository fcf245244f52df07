import {
  createChat,
  createMessage,
  createUnreadChat,
} from '@stoopside/dev/testing/factories/chats';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { openThread, sendText } from '../support/chatActions';
import { waitForResponse, waitForRowCount } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

/** Sends the recipient a message while their app is closed, and cold-starts it from the push. */
async function launchFromMessagePush() {
  const chat = await createChat(server);
  await phone.launchApp({ member: chat.recipient });
  await waitForRowCount(server, 'device_tokens', 1);
  await phone.killApp();
  await createMessage(chat, { body: 'I can come at 5' });
  await server.runQueuedJobs();
  phone.services.notifications.tapPush(server.pushSender.pushes[0]);
  await phone.launchApp();
  return chat;
}

describe('a message push', () => {
  it('opens its thread from a cold start', async () => {
    await launchFromMessagePush();

    expect(await screen.findByText('I can come at 5')).toBeOnTheScreen();
  });

  it('clears the unread dot, which stays clear after a restart', async () => {
    const { recipient } = await launchFromMessagePush();
    await waitForResponse(recipient, '/chats/unread-count', { count: 0 });

    await phone.launchApp({ path: 'chats' });

    await screen.findByText('I can come at 5');
    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  it('is suppressed while its thread is open', async () => {
    const chat = await createUnreadChat(server);

    await openThread(phone, chat, chat.recipient);

    expect([...phone.services.notifications.suppressedPaths]).toEqual([`chats/${chat.id}`]);
  });
});

describe('the bell', () => {
  it('leads to a notification, which opens its screen', async () => {
    const { recipient } = await createUnreadChat(server);
    await phone.launchApp({ member: recipient });
    await press('Notifications, 1 unread');

    await press(/Is it still free/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('has nothing unread after "Mark all read"', async () => {
    const { recipient } = await createUnreadChat(server);
    await phone.launchApp({ member: recipient, path: 'notifications' });

    await press('Mark all read');

    await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
  });
});

describe('push permission', () => {
  it('is offered after the first message, and then registers the device', async () => {
    phone.services.notifications.status = 'undetermined';
    const chat = await createChat(server);
    await openThread(phone, chat, chat.sender);
    await sendText('Hello');

    await press('Turn on notifications');

    await waitForRowCount(server, 'device_tokens', 1);
  });

  it('makes the alert toggle open system settings when denied', async () => {
    phone.services.notifications.status = 'denied';
    await phone.launchAsNewMember('settings');
    await screen.findByText('Turn on in system settings');

    await press('Stoop alerts', 'switch');

    expect(phone.services.system.openSettings).toHaveBeenCalled();
  });
});

describe('notification settings', () => {
  it.each([
    ['Stoop alerts', { stoopAlerts: true }],
    ['Messages', { mutedCategories: ['messages'] }],
    ['Email me what I miss', { emailFallback: false }],
  ])('saves the switch "%s" as %j', async (label, expectedFields) => {
    const member = await phone.launchAsNewMember('settings');

    await press(label, 'switch');

    await waitForResponse(member, '/me', expectedFields);
  });
});
