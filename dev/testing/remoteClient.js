import { io } from 'socket.io-client';
import { createPhotoForm } from './photoForm.js';

const REQUEST_TIMEOUT_MS = 60_000;

/** Like createInjectClient, for a server in another process. */
export function createRemoteClient(url, token) {
  async function sendRequest(method, path, body) {
    const isJsonBody = body?.constructor === Object;
    const response = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(isJsonBody && { 'content-type': 'application/json' }),
      },
      body: isJsonBody ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
    uploadPhoto: (content) => sendRequest('POST', '/media', createPhotoForm(content)),
  };
}

/** Resolves to a connected client socket. */
export function openSocket(url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
