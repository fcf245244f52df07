import { createTransport } from 'nodemailer';

// Shorter than the app's request timeout, so that the member gets the server's retry message.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // nodemailer reads its options from the URL's query string.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = createTransport(url.href);

  return {
    async send({ to, subject, text, html, headers }) {
      await transport.sendMail({ from: mailFrom, to, subject, text, html, headers });
    },
  };
}
