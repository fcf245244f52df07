import { isRejectedWithValue } from '@reduxjs/toolkit';
import { meApi } from '../services/api/me';
import { clearAccountData, setProfileId } from './accountSlice';
import { expireSession } from './sessionThunks';

// The server revokes the token before it answers these, and their callers then end the session.
const SIGN_OUT_ENDPOINTS = ['deleteAccount', 'revokeToken', 'revokeAllTokens'];

function isSigningOut({ api }) {
  return Object.values(api.mutations).some(
    ({ endpointName, status }) => SIGN_OUT_ENDPOINTS.includes(endpointName) && status === 'pending',
  );
}

function hasSessionExpired(action, state) {
  const isUnauthorized = isRejectedWithValue(action) && action.payload.status === 401;
  return isUnauthorized && state.auth.token !== null && !isSigningOut(state);
}

export const sessionMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    // Cleared before the new profile reaches any screen, so one account never sends another's queue.
    if (
      meApi.endpoints.getMe.matchFulfilled(action) &&
      action.payload.id !== getState().account.profileId
    ) {
      dispatch(clearAccountData());
      dispatch(setProfileId(action.payload.id));
    }
    if (hasSessionExpired(action, getState())) {
      dispatch(expireSession());
    }
    return next(action);
  };
