import { stringify } from 'node:querystring';
import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization, createOrgAsk } from '@stoopside/dev/testing/factories/organizations';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { createInputArbitrary } from '@stoopside/dev/testing/schemaArbitraries';
import { connectSocket } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { jsonValue, oneof, record, sample } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SOCKET_EVENTS } from '../realtime/socketServer.js';

const SAMPLING = { seed: 20270106, numRuns: Number(process.env.INPUTS_PER_ROUTE ?? 25) };
const server = setUpTestServer();

/** Resolves to a moderator who owns one of everything, so that inputs reach the services. */
async function createOwnerOfEverything() {
  const exchangeRequest = await createAcceptedRequest(server);
  const { owner, requester, chatId } = exchangeRequest;
  await server.activateProfile(owner.id, { isModerator: true });
  const organization = await createOrganization(server, { steward: owner });
  const find = await createFind(server, { poster: owner });
  const ownListing = await createListing(server, { owner });
  const [photoUrl] = find.photoUrls;

  return {
    owner,
    idByCollection: {
      chats: chatId,
      events: (await createEvent(server, { organization })).id,
      finds: find.id,
      listings: ownListing.id,
      'org-asks': (await createOrgAsk(server, { organization })).id,
      organizations: organization.id,
      places: (await createPlace(server)).id,
      profiles: requester.id,
      requests: exchangeRequest.id,
    },
    knownValues: {
      chatId,
      listingId: (await createListing(server)).id,
      offeredListingId: ownListing.id,
      orgId: organization.id,
      photoUrl,
      photoUrls: [photoUrl],
      profileId: (await createActiveProfile(server)).id,
      requestId: exchangeRequest.id,
      targetId: requester.id,
      timeZone: 'America/New_York',
    },
  };
}

function sampleRequests({ url, schema }, { idByCollection, knownValues }) {
  const id = idByCollection[url.split('/')[1]];
  const inputs = record({
    params: createInputArbitrary(schema.params, { ...knownValues, ...(id && { id }) }),
    query: createInputArbitrary(schema.querystring, knownValues),
    body: createInputArbitrary(schema.body, knownValues),
  });
  const encodeValue = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : JSON.stringify(value ?? null)).toWellFormed(),
    );

  return sample(inputs, SAMPLING).map(({ params, query, body }) => {
    const path = url.replace(/:(\w+)/g, (_, name) => encodeValue(params[name]));
    return {
      url: `${path}?${stringify(query, '&', '=', { encodeURIComponent: encodeValue })}`,
      body,
    };
  });
}

describe('arbitrary input', { timeout: 120_000 }, () => {
  it.each(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])(
    'never makes a %s route respond with 500',
    async (method) => {
      const fixture = await createOwnerOfEverything();
      const routes = server.app.routeList.filter(
        ({ schema, ...route }) =>
          route.method === method && (schema.params || schema.querystring || schema.body),
      );
      const failures = [];

      for (const { url, body } of routes.flatMap((route) => sampleRequests(route, fixture))) {
        const headers = { authorization: `Bearer ${fixture.owner.token}` };
        const { statusCode } = await server.app.inject({ method, url, body, headers });
        if (statusCode >= 500) {
          failures.push({ url, body });
        }
      }

      expect(failures).toEqual([]);
    },
  );

  it.each(SOCKET_EVENTS)(
    'never makes the socket event $name fail with 500',
    async ({ name, schema }) => {
      const { owner, knownValues } = await createOwnerOfEverything();
      const socket = await connectSocket(server, owner);
      const payloads = sample(oneof(createInputArbitrary(schema, knownValues), jsonValue()), {
        ...SAMPLING,
        numRuns: 100,
      });

      const acks = await Promise.all(payloads.map((payload) => socket.emitWithAck(name, payload)));

      expect(payloads.filter((_, index) => acks[index].status >= 500)).toEqual([]);
    },
  );
});
