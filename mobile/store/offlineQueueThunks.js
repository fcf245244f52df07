import { createAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { api } from '../services/api/api';
import { createNetworkError, isRetryableError } from '../services/api/errors';
import { uploadPhoto } from '../services/api/media';
import { deleteDraft, restoreRefusedDraft } from './draftsSlice';
import { addItem, deferResource, removeItem, updateItem } from './offlineQueueSlice';

/** Dispatched with the API error after the server refuses an item. */
export const reportRefusal = createAction('offlineQueue/reportRefusal');

const WAITING_OUTCOME = { status: 'waiting' };

const isQueued = (state, itemId) => state.offlineQueue.some(({ id }) => id === itemId);
const findFirstItem = (state, key) =>
  state.offlineQueue.find(({ resourceKey }) => resourceKey === key);

// Each URL is stored as soon as it is known, so that a retry skips the photos already uploaded.
async function uploadItemPhotos(item, dispatch) {
  const photos = [...item.photos];
  for (const [index, photo] of item.photos.entries()) {
    if (!photo.url) {
      const reportProgress = (fraction) =>
        dispatch(updateItem({ id: item.id, uploadProgress: (index + fraction) / photos.length }));
      photos[index] = {
        ...photo,
        url: await dispatch(uploadPhoto(photo.fileName, reportProgress)),
      };
      dispatch(updateItem({ id: item.id, photos: [...photos] }));
    }
  }
  return photos.map(({ url }) => url);
}

async function callEndpoint(item, dispatch, getState) {
  if (!getState().connection.hasNetwork) {
    throw createNetworkError();
  }
  const payload = item.photos
    ? { ...item.payload, photoUrls: await uploadItemPhotos(item, dispatch) }
    : item.payload;
  if (!isQueued(getState(), item.id)) {
    throw new Error(`Queue item ${item.id} was discarded during its upload`);
  }
  return dispatch(api.endpoints[item.endpointName].initiate(payload, { track: false })).unwrap();
}

function handleFailure(item, error, dispatch) {
  if (isRetryableError(error)) {
    dispatch(updateItem({ id: item.id, lastError: error }));
    dispatch(deferResource(item.resourceKey));
    return WAITING_OUTCOME;
  }
  if (item.draft) {
    dispatch(restoreRefusedDraft({ item, message: error.message }));
  }
  dispatch(removeItem(item.id));
  dispatch(reportRefusal(error));
  return { status: 'refused', error };
}

async function sendItem(item, dispatch, getState) {
  dispatch(updateItem({ id: item.id, status: 'sending' }));
  try {
    const data = await callEndpoint(item, dispatch, getState);
    dispatch(removeItem(item.id));
    return { status: 'sent', data };
  } catch (error) {
    return isQueued(getState(), item.id)
      ? handleFailure(item, error, dispatch)
      : { status: 'discarded' };
  }
}

/** Sends the items of one resource in order until one must wait. Resolves to the first one's outcome. */
export function sendResourceItems(resourceKey) {
  return async (dispatch, getState) => {
    const item = findFirstItem(getState(), resourceKey);
    if (!item || item.status === 'sending') {
      return WAITING_OUTCOME;
    }
    const outcome = await sendItem(item, dispatch, getState);
    if (outcome !== WAITING_OUTCOME) {
      dispatch(sendResourceItems(resourceKey));
    }
    return outcome;
  };
}

export function replayQueue() {
  return (dispatch, getState) => {
    const resourceKeys = new Set(getState().offlineQueue.map(({ resourceKey }) => resourceKey));
    resourceKeys.forEach((resourceKey) => dispatch(sendResourceItems(resourceKey)));
  };
}

/**
 * Queues a write and tries to send it at once. The item's fields:
 * - `endpointName`, `payload`: the RTK Query mutation and its argument. It must be safe to repeat.
 * - `resourceKey`: items with the same key are sent in order, such as `chat:<id>`.
 * - `label`: what the Outbox calls the item, in the member's words.
 * - `photos` (optional): `{ fileName }` or `{ url }` each; the mutation receives them as `photoUrls`.
 * - `draft` (optional): `{ key, values, route: { name, params } }`. After a refusal it becomes a
 *   draft again, which the Outbox opens at `route` with the extra param `draftKey`.
 *
 * Resolves to `{ status: 'sent', data }`, `{ status: 'refused', error }`, or the status 'waiting'
 * or 'discarded'.
 */
export function submitItem({ id = randomUUID(), ...fields }) {
  return async (dispatch, getState) => {
    if (isQueued(getState(), id)) {
      return WAITING_OUTCOME;
    }
    const isBehindAnotherItem = Boolean(findFirstItem(getState(), fields.resourceKey));
    dispatch(addItem({ ...fields, id, queuedAt: new Date(Date.now()).toISOString() }));
    if (fields.draft) {
      dispatch(deleteDraft(fields.draft.key));
    }
    const firstOutcome = dispatch(sendResourceItems(fields.resourceKey));
    return isBehindAnotherItem ? WAITING_OUTCOME : firstOutcome;
  };
}
