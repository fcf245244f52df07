import {
  applyRequestAction,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { DAY_MS } from '@stoopside/domain/durations';
import { screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import {
  NOT_SENT_TEXT,
  openEmptyThread,
  openThread,
  sendText,
  waitForStoredBodies,
} from '../support/chatActions';
import { createParties, fetchListingStatus, openRequestThread } from '../support/exchanges';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const LONG_NOTE = `${'I would put it to good use. '.repeat(17)}Thank you!`;
const REVIEW_QUESTION = /would you exchange again\?/;
const testApp = setUpTestApp();
const { server, phone } = testApp;

describe('acceptance check 6: request flow', () => {
  it('shows the owner the full note that the requester sent', async () => {
    const { owner, requester, listing } = await createParties(server);
    await phone.launchApp({ member: requester, path: `listings/${listing.id}` });
    await press('Request');
    await typeText('Note', LONG_NOTE);
    await press('Send request');
    await screen.findByText('You requested');
    const [chat] = (await owner.api.get('/chats')).body.items;

    await openThread(phone, chat, owner);

    expect(await screen.findByText(LONG_NOTE)).not.toHaveProp('numberOfLines');
  });

  it('makes the listing in_progress when the owner accepts', async () => {
    const pendingRequest = await createExchangeRequest(server);
    await openRequestThread(phone, pendingRequest, pendingRequest.owner);

    await press('Accept');

    await screen.findByText('You accepted the request');
    expect(await fetchListingStatus(pendingRequest.listing)).toBe('in_progress');
  });

  it("removes Edit terms from the requester's open thread on acceptance", async () => {
    const pendingRequest = await createExchangeRequest(server, { terms: 'A loaf' });
    await openRequestThread(phone, pendingRequest, pendingRequest.requester);
    await screen.findByRole('button', { name: 'Edit terms' });
    await waitForServerSocket(server);

    await applyRequestAction(pendingRequest.owner, pendingRequest, 'accept');

    await screen.findByText('Agreed terms');
    expect(screen.queryByRole('button', { name: 'Edit terms' })).toBeNull();
  });
});

describe('acceptance check 7: exchange done', () => {
  it('asks the member who pressed Mark done whether they would exchange again', async () => {
    const exchange = await createAcceptedRequest(server);
    await openRequestThread(phone, exchange, exchange.owner);

    await press('Mark done');

    await screen.findByText('You marked the exchange done');
    expect(await screen.findByText(REVIEW_QUESTION)).toBeOnTheScreen();
  });

  it('asks the other party in their open thread', async () => {
    const exchange = await createAcceptedRequest(server, await createParties(server));
    await openRequestThread(phone, exchange, exchange.requester);
    await screen.findByText('Accepted');
    await waitForServerSocket(server);

    await applyRequestAction(exchange.owner, exchange, 'complete');

    await screen.findByText('Rosa marked the exchange done');
    expect(await screen.findByText(REVIEW_QUESTION)).toBeOnTheScreen();
  });

  it('has no message field 15 days later', async () => {
    const exchange = await createCompletedRequest(server);
    phone.advanceClocks(15 * DAY_MS);

    await openRequestThread(phone, exchange, exchange.owner);

    await screen.findByText('This chat is read-only');
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('acceptance check 12: offline message', () => {
  it('shows "Not sent — retry" in airplane mode', async () => {
    await openEmptyThread(testApp);
    await phone.setAirplaneMode(true);

    await sendText('On my way');

    expect(await screen.findByRole('button', { name: NOT_SENT_TEXT })).toBeOnTheScreen();
  });

  it('sends the messages in order after reconnecting', async () => {
    const chat = await openEmptyThread(testApp);
    await phone.setAirplaneMode(true);
    await sendText('First');
    await sendText('Second');

    await phone.setAirplaneMode(false);

    await waitForStoredBodies(chat, ['First', 'Second']);
    await waitFor(() => expect(screen.queryByText(NOT_SENT_TEXT)).toBeNull());
  });
});
