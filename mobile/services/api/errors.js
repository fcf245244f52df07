// An API error is `{ status, code, message, details }`. `message` is ready to show to the member.
import { i18n } from '../../localization/i18n';

export const NETWORK_ERROR_STATUS = 0;

export function createNetworkError() {
  return {
    status: NETWORK_ERROR_STATUS,
    code: 'network',
    message: i18n.t('common.networkError'),
    details: {},
  };
}

/** `body` has no `error` field when a proxy in front of the server produced the response. */
export function createResponseError(status, body) {
  const {
    error: message = i18n.t('common.serverError'),
    code,
    ...details
  } = body?.error ? body : {};
  return { status, code, message, details };
}

/** Whether the failure says nothing about the request itself, so that sending it again can succeed. */
export function isRetryableError({ status, name }) {
  // RTK Query aborts the requests in flight when a revoked token resets its state.
  return (
    name === 'AbortError' || [NETWORK_ERROR_STATUS, 401, 408, 429].includes(status) || status >= 500
  );
}
