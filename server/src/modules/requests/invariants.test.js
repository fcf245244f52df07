import { listViolatedInvariants } from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const FAST_CHECK_OPTIONS = { seed: 20270106, numRuns: 6, endOnFailure: true };
const MEMBER_COUNT = 3;
const LISTING_FIELDS = [{ category: 'good' }, { category: 'skill' }, { kind: 'ask' }];
const server = setUpTestServer();

const getItem = (items, index) => items[index % items.length];

/** Each command sends one API call, valid or not, and resolves to its response. */
const COMMANDS = {
  async request({ members, listings, requests }, { memberIndex, listingIndex, offerIndex }) {
    const requester = getItem(members, memberIndex);
    const listing = getItem(listings, listingIndex);
    const ownListings = listings.filter(({ owner }) => owner === requester);
    const response = await requester.api.post('/requests', {
      listingId: listing.id,
      offeredListingId: ownListings[offerIndex]?.id,
    });
    if (response.status === 201) {
      requests.unshift({ ...response.body, owner: listing.owner, requester });
    }
    return response;
  },

  changeListing({ listings }, { listingIndex, action }) {
    const { id, owner } = getItem(listings, listingIndex);
    return owner.api.post(`/listings/${id}/${action}`);
  },

  changeStatus({ requests }, { requestIndex, role, action }) {
    const exchangeRequest = getItem(requests, requestIndex);
    return postRequestAction(exchangeRequest[role], exchangeRequest, action);
  },

  async editTerms({ requests: [newestRequest] }, { terms }) {
    const response = await newestRequest.requester.api.patch(`/requests/${newestRequest.id}`, {
      terms,
    });
    if (response.status === 200) {
      newestRequest.termsVersion = response.body.termsVersion;
    }
    return response;
  },

  proposePickup({ requests }, { requestIndex, role }) {
    const exchangeRequest = getItem(requests, requestIndex);
    const proposal = { times: [addDuration(server.clock.now(), DAY_MS)], spot: 'My stoop' };
    return exchangeRequest[role].api.put(`/requests/${exchangeRequest.id}/pickup`, proposal);
  },
};

// Commands target the newest requests, which are the most likely to be open.
const REQUEST_TARGET = { requestIndex: fc.nat(3), role: fc.constantFrom('owner', 'requester') };
const listingIndex = fc.nat(MEMBER_COUNT * LISTING_FIELDS.length - 1);

function createWeightedCommand(weight, name, parameters) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...parameters }) };
}

const commandArbitrary = fc.oneof(
  createWeightedCommand(10, 'request', {
    memberIndex: fc.nat(MEMBER_COUNT - 1),
    listingIndex,
    offerIndex: fc.nat(5),
  }),
  createWeightedCommand(4, 'changeStatus', {
    ...REQUEST_TARGET,
    role: fc.constant('owner'),
    action: fc.constant('accept'),
  }),
  createWeightedCommand(6, 'changeStatus', {
    ...REQUEST_TARGET,
    action: fc.constantFrom('accept', 'decline', 'cancel', 'complete'),
  }),
  createWeightedCommand(2, 'changeListing', {
    listingIndex,
    action: fc.constantFrom('close', 'relist'),
  }),
  createWeightedCommand(2, 'editTerms', { terms: fc.constantFrom('', 'A loaf', 'Two loaves') }),
  createWeightedCommand(2, 'proposePickup', REQUEST_TARGET),
);

async function createInitialState() {
  await server.reset();
  const members = [];
  const listings = [];
  while (members.length < MEMBER_COUNT) {
    const owner = await createActiveProfile(server);
    members.push(owner);
    for (const fields of LISTING_FIELDS) {
      listings.push(await createListing(server, { ...fields, owner }));
    }
  }
  const firstRequest = await createExchangeRequest(server, {
    listing: listings[0],
    requester: members[1],
  });
  return { members, listings, requests: [firstRequest] };
}

describe('any sequence of request actions', { timeout: 120_000 }, () => {
  it.each([
    { batchSize: 1, batchCount: 50 },
    { batchSize: 6, batchCount: 12 },
  ])(
    'keeps the invariants without a 500, at $batchSize concurrent actions',
    async ({ batchSize, batchCount }) => {
      const batchArbitrary = fc.array(commandArbitrary, {
        minLength: batchSize,
        maxLength: batchSize,
      });
      const batchesArbitrary = fc.array(batchArbitrary, {
        minLength: batchCount,
        maxLength: batchCount,
      });

      const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
        const state = await createInitialState();
        for (const batch of batches) {
          const responses = await Promise.all(
            batch.map((command) => COMMANDS[command.name](state, command)),
          );

          expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
          expect(await listViolatedInvariants(server)).toEqual([]);
        }
      });

      await fc.assert(property, FAST_CHECK_OPTIONS);
    },
  );
});
