import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../db/transaction.js';
import { leaveAllOrganizations } from '../organizations/roleService.js';
import { cancelOpenRequests } from './closureService.js';
import { lockListingsAndChats } from './locks.js';
import { acceptExchangeRequest } from './transitionService.js';

const LOCK_WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
const server = setUpTestServer();

function countBlockedConnections() {
  return server.db.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
}

/**
 * Runs `startWrite` and `finishWrite` in one transaction. In between, it calls `sendRequest` and
 * waits until that request blocks on a lock. Resolves to the response.
 */
async function interleaveRequest({ startWrite, sendRequest, finishWrite }) {
  let pendingResponse;
  await runInTransaction(server.context, async (transaction) => {
    await startWrite(transaction);
    pendingResponse = sendRequest();
    await vi.waitUntil(countBlockedConnections, LOCK_WAIT_OPTIONS);
    await finishWrite(transaction);
  });
  return pendingResponse;
}

describe('an acceptance', () => {
  it("does not deadlock with a change of the owner's username and home", async () => {
    const { id, listing, owner, termsVersion } = await createExchangeRequest(server);

    const { status } = await interleaveRequest({
      startWrite: (transaction) => lockListingsAndChats(transaction, [listing.id]),
      sendRequest: () => owner.api.patch('/me', { username: 'moved', homeLat: 41, homeLng: -74 }),
      finishWrite: (transaction) => acceptExchangeRequest(transaction, owner, id, { termsVersion }),
    });

    expect(status).toBe(200);
  });
});

describe('an account deletion', () => {
  it.each([
    ["hides the member's listing", (api, { id }) => api.post(`/listings/${id}/hide`)],
    [
      'removes the member',
      (api, { orgId, ownerId }) => api.delete(`/organizations/${orgId}/members/${ownerId}`),
    ],
  ])('does not deadlock with a steward who %s', async (_, sendStewardRequest) => {
    const organization = await createOrganization(server);
    const owner = await createOrgMember(server, organization);
    const listing = await createListing(server, { owner, orgId: organization.id });
    await createExchangeRequest(server, { listing });

    const { status } = await interleaveRequest({
      startWrite: (transaction) => cancelOpenRequests(transaction, { profileId: owner.id }),
      sendRequest: () => sendStewardRequest(organization.steward.api, listing),
      finishWrite: (transaction) => leaveAllOrganizations(transaction, owner.id),
    });

    expect(status).not.toBe(500);
  });
});
