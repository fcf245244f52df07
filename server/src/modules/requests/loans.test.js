import { getListingStatus } from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration } from '@stoopside/domain/durations';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const RETURN_DUE_AT = '2027-01-12T23:00:00.000Z';
const REMINDER_TIME = '2027-01-11T23:00:00.000Z';
const server = setUpTestServer();

async function createLoanOptions(returnDueAt = RETURN_DUE_AT) {
  return { listing: await createListing(server, { isLoan: true }), returnDueAt };
}

describe('the return date', () => {
  it.each([
    [undefined, 'return_date_required'],
    ['2027-01-05T23:00:00.000Z', 'time_out_of_range'],
    ['2029-01-05T23:00:00.000Z', 'time_out_of_range'],
  ])('%s is refused for a loan with %s', async (returnDueAt, expectedCode) => {
    const listing = await createListing(server, { isLoan: true });
    const { api } = await createActiveProfile(server);

    const { body } = await api.post('/requests', { listingId: listing.id, returnDueAt });

    expect(body.code).toBe(expectedCode);
  });

  it('is ignored for a listing that is not a loan', async () => {
    const { returnDueAt } = await createExchangeRequest(server, { returnDueAt: RETURN_DUE_AT });

    expect(returnDueAt).toBeNull();
  });

  it('increments termsVersion when it changes', async () => {
    const { id, requester } = await createExchangeRequest(server, await createLoanOptions());
    const returnDueAt = '2027-01-20T23:00:00.000Z';

    const { body } = await requester.api.patch(`/requests/${id}`, { terms: '', returnDueAt });

    expect(body).toMatchObject({ returnDueAt, termsVersion: 2 });
  });

  it('is kept when only the terms are edited', async () => {
    const { id, requester } = await createExchangeRequest(server, await createLoanOptions());

    const { body } = await requester.api.patch(`/requests/${id}`, { terms: 'A loaf' });

    expect(body.returnDueAt).toBe(RETURN_DUE_AT);
  });

  it('is frozen by acceptance', async () => {
    const { id, requester } = await createAcceptedRequest(server, await createLoanOptions());

    const { status } = await requester.api.patch(`/requests/${id}`, {
      terms: '',
      returnDueAt: '2027-01-20T23:00:00.000Z',
    });

    expect(status).toBe(409);
  });

  it('prevents acceptance once it has passed', async () => {
    const pending = await createExchangeRequest(server, await createLoanOptions());
    server.clock.freezeAt(RETURN_DUE_AT);

    const { body } = await postRequestAction(pending.owner, pending, 'accept');

    expect(body.code).toBe('return_date_outdated');
  });
});

describe('returning a loan', () => {
  it('makes the listing available again', async () => {
    const { listing } = await createCompletedRequest(server, await createLoanOptions());

    expect(await getListingStatus(server, listing)).toBe('available');
  });
});

describe('the loan reminder', () => {
  function runJobAt(time) {
    server.clock.freezeAt(time);
    return server.runScheduledJob('send-loan-reminders');
  }

  async function listRemindedProfileIds() {
    const rows = await server.db.queryRows(
      sql`SELECT profile_id AS id FROM notifications WHERE type = 'loan_reminder'`,
    );
    return rows.map(({ id }) => id);
  }

  it('is not sent more than 24 hours before the return', async () => {
    await createAcceptedRequest(server, await createLoanOptions());

    await runJobAt(addDuration(REMINDER_TIME, -1));

    expect(await listRemindedProfileIds()).toEqual([]);
  });

  it('reaches only the borrower, once, from two concurrent jobs 24 hours before', async () => {
    const { requester } = await createAcceptedRequest(server, await createLoanOptions());

    await Promise.all([runJobAt(REMINDER_TIME), runJobAt(REMINDER_TIME)]);

    expect(await listRemindedProfileIds()).toEqual([requester.id]);
  });

  it('is not sent for a returned loan', async () => {
    await createCompletedRequest(server, await createLoanOptions());

    await runJobAt(REMINDER_TIME);

    expect(await listRemindedProfileIds()).toEqual([]);
  });
});
