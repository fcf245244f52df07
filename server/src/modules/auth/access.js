import { ApiError } from '../../errors.js';
import { selectViewer } from './queries.js';
import { hashSecret } from './secrets.js';

/**
 * Returns the viewer who owns `token`, or throws if they are below `access`. From lowest to highest:
 * - 'suspended': anyone signed in
 * - 'pending': pending and active members
 * - 'active' (the default for every route and socket event): vouched members
 * - 'moderator'
 */
export async function authorizeToken({ db }, token, access = 'active') {
  const viewer = typeof token === 'string' && (await selectViewer(db, hashSecret(token)));
  if (!viewer) {
    throw new ApiError(401, 'unauthorized');
  }
  if (access === 'suspended') {
    return viewer;
  }
  if (viewer.isSuspended) {
    throw new ApiError(403, 'suspended');
  }
  if (access !== 'pending' && viewer.status === 'pending') {
    throw new ApiError(403, 'needs_vouch');
  }
  if (access === 'moderator' && !viewer.isModerator) {
    throw new ApiError(403, 'forbidden');
  }
  return viewer;
}
