import { createPhotoForm } from '../testing/photoForm.js';

/** Calls routes in-process as the owner of `token`. Each call resolves to `{ status, headers, body }`. */
export function createInjectClient(app, token) {
  async function sendRequest(method, url, payload, options) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options?.headers };
    const response = await app.inject({ ...options, method, url, payload, headers });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  return {
    get: (url, options) => sendRequest('GET', url, undefined, options),
    post: (url, body, options) => sendRequest('POST', url, body, options),
    put: (url, body, options) => sendRequest('PUT', url, body, options),
    patch: (url, body, options) => sendRequest('PATCH', url, body, options),
    delete: (url, options) => sendRequest('DELETE', url, undefined, options),
    uploadPhoto: (content) => sendRequest('POST', '/media', createPhotoForm(content)),
  };
}
