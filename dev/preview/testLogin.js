import { settings } from './settings';
import { tokenStore } from './standIns/tokenStore';

async function fetchJson(url, body) {
  const request = body && {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(url, request);
  if (!response.ok) {
    throw new Error(`${url} responded with ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** With `?login=<email>`, signs in through the real flow, using the code in the fake mailbox. */
export async function applyTestLogin() {
  const url = new URL(window.location.href);
  const email = url.searchParams.get('login');
  if (!email) {
    return;
  }
  await fetchJson(`${settings.api}/auth/email`, { email });
  const { code } = await fetchJson(`${process.env.EXPO_PUBLIC_CONTROL_URL}/codes/${email}`);
  const { token } = await fetchJson(`${settings.api}/auth/verify`, { email, code });

  // Drops the previous member's cached profile.
  sessionStorage.removeItem('stoopside.api');
  await tokenStore.writeToken(token);
  url.searchParams.delete('login');
  window.history.replaceState(null, '', url);
}
