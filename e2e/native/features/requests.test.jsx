import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createAcceptedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { screen, waitFor } from '@testing-library/react-native';
import { press, typeText } from '../support/actions';
import { createParties, openRequestThread } from '../support/exchanges';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

async function openRequestSheet({ requester, listing }) {
  await phone.launchApp({ member: requester, path: `listings/${listing.id}` });
  await press('Request');
}

describe('the request sheet', () => {
  it("sends one of the member's Gives in return", async () => {
    const parties = await createParties(server);
    await createListing(server, { owner: parties.requester, title: 'Bike tune-up' });
    await openRequestSheet(parties);
    await press('Bike tune-up', 'checkbox');

    await press('Send request');

    expect(await screen.findByText('In return')).toBeOnTheScreen();
  });

  it('restores the typed note after it was closed', async () => {
    await openRequestSheet(await createParties(server));
    await typeText('Note', 'Is Friday all right?');
    await press('Close');

    await press('Request');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Is Friday all right?');
  });
});

describe('a pending request', () => {
  it('has no Cancel for the owner', async () => {
    const pendingRequest = await createExchangeRequest(server);

    await openRequestThread(phone, pendingRequest, pendingRequest.owner);

    await screen.findByRole('button', { name: 'Accept' });
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  it.each([
    ['Declined', 'owner', 'Decline'],
    ['Canceled', 'requester', 'Cancel'],
  ])('reads %s after the %s confirms %s', async (expectedBadge, role, action) => {
    const pendingRequest = await createExchangeRequest(server);
    await openRequestThread(phone, pendingRequest, pendingRequest[role]);
    await press(action);

    await press(`${action} request`);

    await waitFor(() => expect(screen.getByText(expectedBadge)).toBeOnTheScreen());
  });

  it('shows the terms that the requester edited', async () => {
    const pendingRequest = await createExchangeRequest(server, { terms: 'One loaf' });
    await openRequestThread(phone, pendingRequest, pendingRequest.requester);
    await press('Edit terms');
    await typeText('Proposed terms', 'Two loaves');

    await press('Save changes');

    await screen.findByText('You changed the terms');
    expect(await screen.findByText('Two loaves')).toBeOnTheScreen();
  });

  it('shows the new terms when the owner accepts stale ones', async () => {
    const pendingRequest = await createExchangeRequest(server, { terms: 'Two loaves' });
    await openRequestThread(phone, pendingRequest, pendingRequest.owner);
    await screen.findByText('Two loaves');
    // A direct update emits no event, as when the socket has lost one.
    await server.context.pool.query("UPDATE requests SET terms = 'One loaf', terms_version = 2");

    await press('Accept');

    await screen.findByText('These terms are new. Read them before you accept.');
    expect(screen.getByText('One loaf')).toBeOnTheScreen();
  });

  it('says that it is still in line when another request is accepted', async () => {
    const pendingRequest = await createExchangeRequest(server);
    await openRequestThread(phone, pendingRequest, pendingRequest.requester);
    await screen.findByText('Pending');
    await waitForServerSocket(server);

    await createAcceptedRequest(server, { listing: pendingRequest.listing });

    expect(
      await screen.findByText("Promised to someone else. You're still in line."),
    ).toBeOnTheScreen();
  });
});

describe("the owner's listing detail", () => {
  it('lists who requested, oldest first', async () => {
    const { listing, owner } = await createExchangeRequest(server, { note: 'Older note' });
    await createExchangeRequest(server, { listing, note: 'Newer note' });

    await phone.launchApp({ member: owner, path: `listings/${listing.id}` });

    const notes = await screen.findAllByText(/er note$/);
    expect(notes.map(({ props }) => props.children)).toEqual(['Older note', 'Newer note']);
  });
});
