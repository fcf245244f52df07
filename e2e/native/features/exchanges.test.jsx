import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  proposePickup,
} from '@stoopside/dev/testing/factories/requests';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { formatWallClock } from '@stoopside/domain/wallClock';
import { screen } from '@testing-library/react-native';
import { pickDateTime, press, typeText } from '../support/actions';
import { createParties, fetchListingStatus, openRequestThread } from '../support/exchanges';
import { waitForServerSocket } from '../support/serverState';
import { setUpTestApp } from '../support/testApp';

const { server, phone } = setUpTestApp();

describe('a review', () => {
  it('is stored from a read-only chat', async () => {
    const exchange = await createCompletedRequest(server);
    phone.advanceClocks(15 * DAY_MS);
    await openRequestThread(phone, exchange, exchange.owner);

    await press('No');

    await screen.findByText('Thanks. Your answer stays private.');
    const { rows } = await server.context.pool.query('SELECT would_again FROM reviews');
    expect(rows).toEqual([{ would_again: false }]);
  });

  it("carries the receiver's thank-you to the giver", async () => {
    const gift = await createCompletedRequest(server);
    await openRequestThread(phone, gift, gift.requester);
    await press('Yes');
    await typeText('Your thank-you', 'It fits perfectly.');

    await press('Finish');

    await screen.findByText('You sent a thank-you');
    const { body } = await gift.owner.api.get(`/requests/${gift.id}`);
    expect(body.thankYou).toBe('It fits perfectly.');
  });
});

describe('Call off', () => {
  it('leads the owner to the request of the next person in line', async () => {
    const { listing } = await createExchangeRequest(server, {
      ...(await createParties(server)),
      note: 'Still keen!',
    });
    const exchange = await createAcceptedRequest(server, { listing });
    await openRequestThread(phone, exchange, exchange.owner);
    await press('Call off');
    await press('Call off exchange');
    await screen.findByText('You called off the exchange');

    await press(/Marcus is next in line/);

    expect(await screen.findByText('Still keen!')).toBeOnTheScreen();
  });
});

describe('a pickup', () => {
  const getTomorrow = () => addDuration(Date.now(), DAY_MS).toISOString();

  async function submitPickup(wallClockTime) {
    const exchange = await createAcceptedRequest(server, await createParties(server));
    await openRequestThread(phone, exchange, exchange.owner);
    await press(/Plan the pickup/);
    await pickDateTime('Option 1', wallClockTime);
    await typeText('Meeting spot', 'The green gate');
    await press('Propose times');
  }

  it('waits for the other party after it is proposed', async () => {
    await submitPickup(formatWallClock(addDuration(Date.now(), 3 * DAY_MS)));

    await screen.findByText('You proposed a time and place');
    expect(await screen.findByText('Waiting for Marcus to pick a time')).toBeOnTheScreen();
  });

  it('shows an inline error for a past time', async () => {
    await submitPickup('2020-01-01T10:00');

    expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
  });

  it('keeps its sheet open when the other party proposes one', async () => {
    const exchange = await createAcceptedRequest(server);
    await openRequestThread(phone, exchange, exchange.owner);
    await press(/Plan the pickup/);
    await typeText('Meeting spot', 'The green gate');
    await waitForServerSocket(server);

    await proposePickup(exchange.requester, exchange, { times: [getTomorrow()], spot: 'The deli' });

    await screen.findByText('The deli', { includeHiddenElements: true });
    expect(screen.getByLabelText('Meeting spot')).toHaveDisplayValue('The green gate');
  });

  it('passes the picked time and the spot to the calendar', async () => {
    const exchange = await createAcceptedRequest(server);
    const { times, spot } = await proposePickup(exchange.owner, exchange, {
      times: [getTomorrow()],
    });
    await openRequestThread(phone, exchange, exchange.requester);
    await press(/\d:\d\d/);
    await screen.findByText('You picked a time');

    await press('Add to calendar');

    expect(phone.services.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ startsAt: times[0], location: spot }),
    );
  });
});

describe('a loan', () => {
  it('shows the return date that was chosen in the request sheet', async () => {
    const { listing, requester } = await createParties(server, { isLoan: true });
    await phone.launchApp({ member: requester, path: `listings/${listing.id}` });
    await press('Request');
    await pickDateTime('Return date', formatWallClock(addDuration(Date.now(), 7 * DAY_MS)));

    await press('Send request');

    expect(await screen.findByText('Return by')).toBeOnTheScreen();
  });

  it('is available again after Returned', async () => {
    const loan = await createAcceptedRequest(server, {
      ...(await createParties(server, { isLoan: true })),
      returnDueAt: addDuration(Date.now(), 7 * DAY_MS).toISOString(),
    });
    await openRequestThread(phone, loan, loan.owner);

    await press('Returned');

    await screen.findByText('You marked the exchange done');
    expect(await fetchListingStatus(loan.listing)).toBe('available');
  });
});
