import { basename } from 'node:path';
import { createMemberHistory, MEMBER_MARKER } from '@stoopside/dev/testing/factories/memberHistory';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import {
  createActiveProfile,
  createPendingProfile,
  DEFAULT_HOME,
} from '@stoopside/dev/testing/factories/profiles';
import {
  createBlock,
  createModeratorProfile,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { listRoutes, sendRouteRequest } from '@stoopside/dev/testing/routes';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

// Each route ignores the parameters that it does not take.
const QUERY = { ...DEFAULT_HOME, q: 'kite', title: 'kite' };

/** Resolves to the values to try for a path parameter, by the path segment before it. */
async function createPathParameters(history) {
  const { homeLat, homeLng, homeLabel } = history.member;
  const sameHomeProfile = await createPendingProfile(server, { homeLat, homeLng, homeLabel });
  await sameHomeProfile.api.put('/me/introduction', { introduction: 'I just moved in next door.' });
  const { token } = await server.db.queryRow(sql`SELECT token FROM unsubscribe_tokens`);
  return {
    assets: ['page.css'],
    chats: [history.chat.id],
    events: [history.event.id],
    finds: [history.find.id],
    listings: [history.listing.id, history.neighborListing.id],
    media: [basename(history.photoUrl)],
    'org-asks': [history.orgAsk.id],
    organizations: [history.organization.id],
    places: [(await createPlace(server)).id],
    'postal-codes': ['11238'],
    profiles: [history.member.id],
    reports: [history.report.id],
    requests: [history.exchangeRequest.id, history.gift.id],
    unsubscribe: [token],
    usernames: [history.member.username],
    vouch: [sameHomeProfile.vouchToken],
    'vouch-links': [sameHomeProfile.vouchToken],
  };
}

/** Requests every GET route through `api`, and resolves to `{ name, status, text }` for each response. */
async function readAllRoutes(api, history) {
  const parametersBySegment = await createPathParameters(history);
  const responses = [];
  for (const route of listRoutes(server).filter(({ method }) => method === 'GET')) {
    const segment = route.url.match(/([\w-]+)\/:/)?.[1];
    const query = route.url === '/matches' ? { ...QUERY, kind: 'ask' } : QUERY;
    for (const parameter of parametersBySegment[segment] ?? ['']) {
      const { status, bytes } = await sendRouteRequest(api, route, { parameter, query });
      responses.push({ name: route.name, status, text: bytes.toString() });
    }
  }
  return responses;
}

function listNamesContaining(payloads, values) {
  const matches = payloads.filter(({ text }) => values.some((value) => text.includes(value)));
  return matches.map(({ name }) => name);
}

// Four decimals of a coordinate are about 10 m.
const listPrivateValues = ({ email, homeLabel, homeLat, homeLng }) => [
  email,
  homeLabel,
  homeLat.toFixed(4),
  homeLng.toFixed(4),
];

describe("another member's email and home", () => {
  it('are searched for in a 200 response of every configured GET route', async () => {
    const history = await createMemberHistory(server, {
      neighbor: await createModeratorProfile(server),
    });

    const responses = await readAllRoutes(history.neighbor.api, history);

    const readNames = responses.filter(({ status }) => status === 200).map(({ name }) => name);
    expect(responses.filter(({ name }) => !readNames.includes(name))).toMatchObject([
      { name: 'GET /.well-known/apple-app-site-association' },
      { name: 'GET /.well-known/assetlinks.json' },
    ]);
  });

  it.each([
    ['a visitor', () => ({ api: server.visitorApi })],
    ['a pending member', () => createPendingProfile(server)],
    ['their exchange partner', ({ neighbor }) => neighbor],
    ['a moderator', () => createModeratorProfile(server)],
  ])('are in no GET response to %s', async (_, createViewer) => {
    const history = await createMemberHistory(server);
    const { api } = await createViewer(history);

    const responses = await readAllRoutes(api, history);

    expect(listNamesContaining(responses, listPrivateValues(history.member))).toEqual([]);
  });

  it("are in no response schema except those of the viewer's own profile", () => {
    const schemas = server.app.routeList.map(({ method, url, schema }) => ({
      name: `${method} ${url}`,
      text: JSON.stringify(
        Object.values(schema?.response ?? {}).map((body) => body.toJSONSchema()),
      ),
    }));

    const routeNames = listNamesContaining(schemas, [
      '"email"',
      '"homeLat"',
      '"homeLng"',
      '"homeLabel"',
    ]);

    expect(routeNames.sort()).toEqual([
      'GET /me',
      'GET /me/export',
      'PATCH /me',
      'PUT /me/introduction',
    ]);
  });

  it('are in no socket event', async () => {
    const neighbor = await createActiveProfile(server);
    const socket = await connectSocket(server, neighbor);
    const events = [];
    socket.onAny((name, payload) => events.push({ name, text: JSON.stringify(payload) }));

    const { member } = await createMemberHistory(server, { neighbor });

    // Events arrive in order, so all the earlier ones have arrived before this one.
    await Promise.all([waitForEvent(socket, 'profile:update'), neighbor.api.patch('/me', {})]);
    expect(listNamesContaining(events, listPrivateValues(member))).toEqual([]);
  });
});

describe("a member's name and text", () => {
  it('reach someone whom they blocked only through the routes for visitors', async () => {
    const history = await createMemberHistory(server);
    await createBlock(history.member, history.neighbor);

    const responses = await readAllRoutes(history.neighbor.api, history);

    expect(listNamesContaining(responses, [MEMBER_MARKER])).toEqual([
      'GET /l/listings/:id',
      'GET /preview',
    ]);
  });

  it('are in no GET response while they are suspended', async () => {
    const history = await createMemberHistory(server);
    await suspendProfile(server, history.member);

    const responses = await readAllRoutes(history.neighbor.api, history);

    expect(listNamesContaining(responses, [MEMBER_MARKER])).toEqual([]);
  });
});
