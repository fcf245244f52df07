import { ApiError } from '../../errors.js';
import { selectViewer } from './queries.js';
import { hashSecret } from './secrets.js';

function findViewer({ db, viewerCache }, token, isCacheAllowed) {
  const loadViewer = () => selectViewer(db, hashSecret(token));
  return isCacheAllowed ? viewerCache.getViewer(token, loadViewer) : loadViewer();
}

/**
 * Returns the viewer who owns `token`, or throws if they are below `access`. From lowest to highest:
 * - 'suspended': anyone signed in
 * - 'pending': pending and active members
 * - 'active' (the default for every route and socket event): vouched members
 * - 'moderator'
 *
 * Only a read (`isRead`) below moderator access may use the viewer cache.
 */
export async function authorizeToken(context, token, { access = 'active', isRead = false }) {
  const isCacheAllowed = isRead && access !== 'moderator';
  const viewer = typeof token === 'string' && (await findViewer(context, token, isCacheAllowed));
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
