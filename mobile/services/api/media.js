import { UPLOAD_TIMEOUT_MS } from '../../config/timeouts';
import { sendRequest } from './httpClient';

/**
 * A thunk that uploads a local photo and resolves to its URL, or rejects with an API error.
 * It is not a mutation, because RTK Query delays every invalidation while a mutation is pending.
 */
export function uploadPhoto(fileName, onProgress) {
  return async (dispatch, getState, extra) => {
    const form = new FormData();
    form.append('file', await extra.deviceServices.photoFiles.createUploadPart(fileName));
    const { data, error } = await sendRequest(
      {
        method: 'POST',
        url: '/media',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
      { getState, extra },
    );
    if (error) {
      throw error;
    }
    return data.url;
  };
}
