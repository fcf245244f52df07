import QRCode from 'qrcode';
import { TEST_LOGINS } from './seed/members.js';

export async function printInstructions({ apiUrl, previewUrl, controlUrl, metroUrl }) {
  const logins = TEST_LOGINS.map(
    ({ email, role }) => `  ${role.padEnd(20)} ${previewUrl}/?login=${email}`,
  );

  process.stdout.write(`
Stoopside is running. Ctrl-C stops it.

On a phone on this network, scan this code or open ${metroUrl} in Expo Go:
${await QRCode.toString(metroUrl, { type: 'terminal', small: true })}
  Browser preview      ${previewUrl}
  API                  ${apiUrl}
  Mailbox              ${controlUrl}/mailbox

Test logins. In the app, type the email address; its code is printed here.
${logins.join('\n')}

`);
}
