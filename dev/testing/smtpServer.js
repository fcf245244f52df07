import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback, which collects what it receives in `messages`. */
export async function startSmtpServer(port = 0) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      callback();
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
