import { api } from '../services/api/api';
import { clearAccountData } from './accountSlice';
import { setToken } from './authSlice';

function listReferencedPhotoFiles({ drafts, offlineQueue }) {
  const draftValues = Object.values(drafts).map(({ values }) => values);
  return [...draftValues, ...offlineQueue].flatMap(({ photos = [] }) =>
    photos.map(({ fileName }) => fileName),
  );
}

/** Runs once at launch, after the persisted slices are loaded. */
export function restoreSession() {
  return async (dispatch, getState, { deviceServices }) => {
    // Secure storage is unreadable after a restore to another phone, which means "signed out".
    const token = await deviceServices.tokenStore.readToken().catch(() => null);
    dispatch(setToken(token));
    deviceServices.photoFiles.deleteAllExcept(listReferencedPhotoFiles(getState()));
  };
}

export function startSession(token) {
  return async (dispatch, getState, { deviceServices }) => {
    dispatch(api.util.resetApiState());
    await deviceServices.tokenStore.writeToken(token);
    dispatch(setToken(token));
  };
}

/** Returns to sign-in, and keeps the drafts and the offline queue for the same account's return. */
export function expireSession() {
  return async (dispatch, getState, { deviceServices }) => {
    dispatch(setToken(null));
    await deviceServices.tokenStore.deleteToken();
    dispatch(api.util.resetApiState());
  };
}

/** Removes everything of the account from this phone. */
export function endSession() {
  return async (dispatch, getState, { deviceServices }) => {
    dispatch(clearAccountData());
    await dispatch(expireSession());
    deviceServices.photoFiles.deleteAllExcept([]);
  };
}
