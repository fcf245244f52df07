import {
  createClosedListing,
  createListing,
  createOrderedListings,
} from '@stoopside/dev/testing/factories/listings';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const THRESHOLD_MS = 14 * DAY_MS;
const server = setUpTestServer();

function runJobAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runScheduledJob('send-check-ins');
}

async function countCheckIns(owner) {
  const notifications = await listStoredNotifications(server, owner);
  return notifications.filter(({ type }) => type === 'listing_check_in').length;
}

describe('the check-in job', () => {
  it('skips a listing that is inactive for exactly 14 days', async () => {
    const { owner } = await createListing(server);

    await runJobAfter(THRESHOLD_MS);

    expect(await countCheckIns(owner)).toBe(0);
  });

  it('notifies the owner of a listing that is inactive for over 14 days', async () => {
    const { owner } = await createListing(server);

    await runJobAfter(THRESHOLD_MS + 1);

    expect(await countCheckIns(owner)).toBe(1);
  });

  it('sends no second check-in exactly 14 days after the first', async () => {
    const { owner } = await createListing(server);
    await runJobAfter(THRESHOLD_MS + 1);

    await runJobAfter(THRESHOLD_MS);

    expect(await countCheckIns(owner)).toBe(1);
  });

  it('sends a second check-in over 14 days after the first', async () => {
    const { owner } = await createListing(server);
    await runJobAfter(THRESHOLD_MS + 1);

    await runJobAfter(THRESHOLD_MS + 1);

    expect(await countCheckIns(owner)).toBe(2);
  });

  it('counts the 14 days from the last bump', async () => {
    const { id, owner } = await createListing(server);
    server.clock.advance(DAY_MS);
    await owner.api.post(`/listings/${id}/bump`);

    await runJobAfter(THRESHOLD_MS);

    expect(await countCheckIns(owner)).toBe(0);
  });

  it('skips a closed listing', async () => {
    const { owner } = await createClosedListing(server);

    await runJobAfter(THRESHOLD_MS + 1);

    expect(await countCheckIns(owner)).toBe(0);
  });

  it('skips a listing that is in progress', async () => {
    const { owner } = await createAcceptedRequest(server);

    await runJobAfter(THRESHOLD_MS + 1);

    expect(await countCheckIns(owner)).toBe(0);
  });

  it('sends one check-in per listing when runs overlap on separate connections', async () => {
    const [{ owner }] = await createOrderedListings(server, ['Lamp', 'Desk', 'Sofa']);
    server.clock.advance(THRESHOLD_MS + 1);

    await Promise.all([runJobAfter(0), runJobAfter(0), runJobAfter(0)]);

    expect(await countCheckIns(owner)).toBe(3);
  });

  it('pushes a deep link to the listing in the Passport', async () => {
    const { id, owner } = await createListing(server);
    await owner.api.post('/device-tokens', { token: 'device-token', platform: 'ios' });

    await runJobAfter(THRESHOLD_MS + 1);

    expect(server.pushSender.pushes).toMatchObject([
      { payload: { data: { type: 'listing_check_in', path: `profile?listingId=${id}` } } },
    ]);
  });
});
