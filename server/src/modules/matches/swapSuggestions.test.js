import { closeListing, createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createExchangeRequest } from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { createSwapPair } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function listSuggestions(member) {
  return (await requireSuccess(member.api.get('/swap-suggestions'))).items;
}

async function repostAsMembersOnly(listing) {
  const { owner, kind, title } = listing;
  await closeListing(listing);
  const { id: orgId } = await createOrganization(server, { steward: owner });
  await createListing(server, { owner, kind, title, orgId, visibility: 'members_only' });
}

describe('GET /swap-suggestions', () => {
  it("pairs the neighbor's Give with the viewer's", async () => {
    const { member, memberGive, neighborGive } = await createSwapPair(server);

    expect(await listSuggestions(member)).toMatchObject([
      { listing: { id: neighborGive.id }, offeredListing: { id: memberGive.id } },
    ]);
  });

  it('suggests one swap for each neighbor', async () => {
    const { member, neighbor } = await createSwapPair(server);
    await createListing(server, { owner: neighbor, title: 'Beach tent' });

    expect(await listSuggestions(member)).toHaveLength(1);
  });

  it('requires the Give and the Ask to belong to one neighbor', async () => {
    const { member, neighborAsk } = await createSwapPair(server);
    await closeListing(neighborAsk);
    await createListing(server, { kind: 'ask', title: neighborAsk.title });

    expect(await listSuggestions(member)).toEqual([]);
  });

  it.each(['memberGive', 'memberAsk', 'neighborGive', 'neighborAsk'])(
    'suggests nothing once %s is closed',
    async (listingName) => {
      const pair = await createSwapPair(server);
      await closeListing(pair[listingName]);

      expect(await listSuggestions(pair.member)).toEqual([]);
    },
  );

  it.each(['memberGive', 'neighborGive', 'neighborAsk'])(
    'suggests nothing if the other member may not see %s',
    async (listingName) => {
      const pair = await createSwapPair(server);
      await repostAsMembersOnly(pair[listingName]);

      expect(await listSuggestions(pair.member)).toEqual([]);
    },
  );

  it('suggests nothing after a block', async () => {
    const { member, neighbor } = await createSwapPair(server);
    await createBlock(neighbor, member);

    expect(await listSuggestions(member)).toEqual([]);
  });

  it.each(['member', 'neighbor'])(
    'suggests nothing to the %s once the swap is requested',
    async (viewerName) => {
      const pair = await createSwapPair(server);
      await createExchangeRequest(server, {
        listing: pair.neighborGive,
        offeredListing: pair.memberGive,
      });

      expect(await listSuggestions(pair[viewerName])).toEqual([]);
    },
  );
});
