import { getPrivacyCellCenter } from '@stoopside/domain/geo';
import { resolveLocale } from '@stoopside/domain/locales';
import { listSharedInterests } from '@stoopside/domain/sharedInterests';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { emitToProfiles } from '../../realtime/events.js';
import { createRandomToken } from '../auth/secrets.js';
import { evictViewer } from '../auth/viewerCache.js';
import { moveOwnerListings } from '../listings/service.js';
import { assertOwnUploads } from '../media/service.js';
import { lockProfile } from './locks.js';
import * as queries from './queries.js';

// Short enough for a QR code that scans easily, and still unguessable.
const VOUCH_TOKEN_BYTES = 16;

/** Resolves to `{ id, isNew }`, creating a pending profile for an unknown email. */
export async function ensureProfile({ db, clock }, { email, languageTag }) {
  const inserted = await queries.insertProfile(db, {
    email,
    vouchToken: createRandomToken(VOUCH_TOKEN_BYTES),
    locale: resolveLocale(languageTag),
    now: clock.now(),
  });
  const { id } = inserted ?? (await queries.selectProfileByEmail(db, email));
  return { id, isNew: Boolean(inserted) };
}

export async function createModerator(context, email) {
  const profile = await ensureProfile(context, { email });
  await queries.updateToModerator(context.db, profile.id);
  return profile;
}

/** Resolves to `{ id }`, or to undefined if `email` has no profile. */
export function findProfileByEmail({ db }, email) {
  return queries.selectProfileByEmail(db, email);
}

export function getOwnProfile({ db }, viewer) {
  return queries.selectOwnProfile(db, viewer.id);
}

export async function getProfile({ db }, viewer, profileId) {
  const profile = requireFound(await queries.selectProfile(db, viewer, profileId));
  return { ...profile, sharedInterests: listSharedInterests(profile.interests, viewer.interests) };
}

export async function isUsernameAvailable({ db }, username) {
  return !(await queries.selectProfileByUsername(db, username));
}

/** Every write to a profile's own fields, status or suspension must call this. */
export function publishProfileUpdate(context, profileId) {
  evictViewer(context, profileId);
  emitToProfiles(context, [profileId], 'profile:update', { id: profileId });
}

function rethrowUsernameConflict(error) {
  throw error.constraint === 'profiles_username_key' ? new ApiError(409, 'username_taken') : error;
}

export function updateOwnProfile(context, viewer, changes) {
  const { homeLat: lat, homeLng: lng, avatarUrl, acceptsRules } = changes;
  const publicCoordinates = lat === undefined ? undefined : getPrivacyCellCenter({ lat, lng });
  const rulesAcceptedAt = acceptsRules ? context.clock.now() : undefined;

  return runInTransaction(context, async (transaction) => {
    if (avatarUrl) {
      await assertOwnUploads(transaction, viewer, [avatarUrl]);
    }
    // Listings move first. A change of username blocks foreign key checks on the profile, so it would
    // deadlock with a write that holds one of the listings.
    if (publicCoordinates) {
      await lockProfile(transaction, viewer.id);
      await moveOwnerListings(transaction, viewer.id, publicCoordinates);
    }
    await queries
      .updateProfile(transaction.db, viewer.id, { ...changes, publicCoordinates, rulesAcceptedAt })
      .catch(rethrowUsernameConflict);
    publishProfileUpdate(transaction, viewer.id);
    return getOwnProfile(transaction, viewer);
  });
}
