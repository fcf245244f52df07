import { isRejectedWithValue } from '@reduxjs/toolkit';
import { meApi } from '../services/api/me';
import { clearAccountData, setProfileId } from './accountSlice';
import { expireSession } from './sessionThunks';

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
    if (isRejectedWithValue(action) && action.payload.status === 401 && getState().auth.token) {
      dispatch(expireSession());
    }
    return next(action);
  };
