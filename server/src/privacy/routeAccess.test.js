// Every route refuses a viewer unless it is on that viewer's list here.
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { suspendProfile } from '@stoopside/dev/testing/factories/safety';
import { listRoutes, sendRouteRequest } from '@stoopside/dev/testing/routes';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const VISITOR_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /assets/:fileName',
  'GET /config',
  'GET /delete-account',
  'GET /health',
  'GET /l/*',
  'GET /l/corner',
  'GET /l/events/:id',
  'GET /l/finds/:id',
  'GET /l/listings/:id',
  'GET /l/organizations/:id',
  'GET /l/vouch/:token',
  'GET /media/:fileName',
  'GET /preview',
  'GET /privacy',
  'GET /rules',
  'GET /unsubscribe/:token',
  'GET /usernames/:name',
  'POST /auth/email',
  'POST /auth/verify',
  'POST /delete-account',
  'POST /delete-account/confirm',
  'POST /unsubscribe/:token',
];

const TOKEN_REVOKING_ROUTES = ['DELETE /auth/token', 'DELETE /auth/tokens', 'DELETE /me'];

const SUSPENDED_ROUTES = [...VISITOR_ROUTES, ...TOKEN_REVOKING_ROUTES, 'GET /me', 'GET /me/export'];

const PENDING_READ_ROUTES = [
  'GET /blocks',
  'GET /board',
  'GET /chats',
  'GET /deck',
  'GET /events',
  'GET /events/:id',
  'GET /finds',
  'GET /finds/:id',
  'GET /finds/:id/directions',
  'GET /listings',
  'GET /listings/:id',
  'GET /me/listings',
  'GET /me/organizations',
  'GET /me/timeline',
  'GET /notifications',
  'GET /notifications/unread-count',
  'GET /org-asks',
  'GET /org-asks/:id',
  'GET /organizations',
  'GET /organizations/:id',
  'GET /organizations/:id/listings',
  'GET /places',
  'GET /places/:id',
  'GET /places/:id/directions',
  'GET /postal-codes/:postalCode',
  'GET /profiles/:id',
  'GET /profiles/:id/listings',
  'GET /saves',
  'GET /search',
];

const PENDING_WRITE_ROUTES = [
  'DELETE /blocks/:profileId',
  'DELETE /me/introduction',
  'DELETE /passes',
  'DELETE /passes/:listingId',
  'DELETE /saves/:listingId',
  'PATCH /me',
  'POST /blocks',
  'POST /device-tokens',
  'POST /media',
  'POST /notifications/read',
  'POST /passes',
  'POST /reports',
  'POST /saves',
  'PUT /me/introduction',
];

/** Resolves to the sorted names of the routes whose response is not a refusal. */
async function listAllowedRoutes(createViewer, isRefusal) {
  const sharedViewer = await createViewer();
  const routeNames = [];
  for (const route of listRoutes(server)) {
    const { api } = TOKEN_REVOKING_ROUTES.includes(route.name)
      ? await createViewer()
      : sharedViewer;
    const response = await sendRouteRequest(api, route, { parameter: crypto.randomUUID() });
    if (!isRefusal(response)) {
      routeNames.push(route.name);
    }
  }
  return routeNames.sort();
}

async function createSuspendedProfile() {
  const member = await createActiveProfile(server);
  await suspendProfile(server, member);
  return member;
}

describe('every registered route', () => {
  it('returns 401 to a visitor, unless it is listed', async () => {
    const routeNames = await listAllowedRoutes(
      () => ({ api: server.visitorApi }),
      ({ status }) => status === 401,
    );

    expect(routeNames).toEqual(VISITOR_ROUTES.toSorted());
  });

  it('returns exactly 403 "Needs a vouch" to a pending member, unless it is listed', async () => {
    const routeNames = await listAllowedRoutes(
      () => createPendingProfile(server),
      ({ status, body }) => status === 403 && JSON.stringify(body) === '{"error":"Needs a vouch"}',
    );

    expect(routeNames).toEqual(
      [...SUSPENDED_ROUTES, ...PENDING_READ_ROUTES, ...PENDING_WRITE_ROUTES].sort(),
    );
  });

  it('returns 403 to a suspended member, unless it is listed', async () => {
    const routeNames = await listAllowedRoutes(
      createSuspendedProfile,
      ({ status, body }) => status === 403 && body.code === 'suspended',
    );

    expect(routeNames).toEqual(SUSPENDED_ROUTES.toSorted());
  });

  it('under /moderation returns 403 to a member who is not a moderator', async () => {
    const routeNames = await listAllowedRoutes(
      () => createActiveProfile(server),
      ({ status }) => status === 403,
    );

    expect(routeNames.filter((name) => name.includes('/moderation'))).toEqual([]);
  });
});
