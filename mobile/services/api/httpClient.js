import { create } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../config/timeouts';
import { i18n } from '../../localization/i18n';
import { createNetworkError, createResponseError } from './errors';

const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** RTK Query's base query. `request` is a path, or an axios request config. */
export async function sendRequest(request, { getState, extra, signal }) {
  const { token } = getState().auth;
  const config = typeof request === 'string' ? { url: request } : request;
  try {
    const response = await httpClient.request({
      ...config,
      baseURL: extra.deviceServices.apiUrl,
      headers: {
        ...config.headers,
        Authorization: token && `Bearer ${token}`,
        'Accept-Language': i18n.language,
      },
      signal,
    });
    return { data: response.data };
  } catch ({ response }) {
    return {
      error: response ? createResponseError(response.status, response.data) : createNetworkError(),
    };
  }
}
