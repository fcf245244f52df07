// Factories use only the HTTP API, so server tests, app tests and the seed all share them.
import { offsetCoordinates } from '@stoopside/domain/geo';
import { requireSuccess } from './responses.js';

/** Dean St & Carlton Ave, Brooklyn. */
export const DEFAULT_HOME = { lat: 40.6806, lng: -73.9713 };

let profileCount = 0;

/** Returns the point at `{ northM, eastM }` from DEFAULT_HOME. */
export const offsetFromHome = (offset) => offsetCoordinates(DEFAULT_HOME, offset);

/** Signs in through the real email code flow. Resolves to `{ token, isNew, api }`. */
export async function signIn(server, email) {
  const visitorApi = server.createApiClient();
  await requireSuccess(visitorApi.post('/auth/email', { email }));
  const code = await server.getSignInCode(email.trim().toLowerCase());
  const { token, isNew } = await requireSuccess(visitorApi.post('/auth/verify', { email, code }));
  return { token, isNew, api: server.createApiClient(token) };
}

/** Resolves to the body of GET /me plus `token` and `api`. `fields` are those of PATCH /me. */
export async function createPendingProfile(server, { home = DEFAULT_HOME, ...fields } = {}) {
  profileCount += 1;
  const username = fields.username ?? `neighbor_${profileCount}`;
  const { token, api } = await signIn(server, `${username}@example.org`);
  const profile = await requireSuccess(
    api.patch('/me', {
      username,
      homeLat: home.lat,
      homeLng: home.lng,
      acceptsRules: true,
      ...fields,
    }),
  );
  return { ...profile, token, api };
}

export async function createActiveProfile(server, { isModerator = false, ...fields } = {}) {
  const profile = await createPendingProfile(server, fields);
  await server.activateProfile(profile.id, { isModerator });
  return { ...profile, status: 'active', isModerator };
}
