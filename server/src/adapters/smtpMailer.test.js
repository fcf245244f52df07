import { startSmtpServer } from '@stoopside/dev/testing/smtpServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './smtpMailer.js';

const MAIL_FROM = 'Stoopside <hello@example.org>';
const EMAIL = { to: 'ana@example.org', subject: 'Your code', text: 'It is 123456.' };

describe('createSmtpMailer', () => {
  it('delivers the text to the recipient', async () => {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.close);

    await createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: MAIL_FROM }).send(EMAIL);

    expect(smtpServer.messages).toEqual([
      { recipients: ['ana@example.org'], source: expect.stringContaining('It is 123456.') },
    ]);
  });

  it('rejects when the SMTP server is down', async () => {
    const smtpServer = await startSmtpServer();
    await smtpServer.close();

    const mailer = createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: MAIL_FROM });

    await expect(mailer.send(EMAIL)).rejects.toThrow('ECONNREFUSED');
  });
});
