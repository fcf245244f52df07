import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { getTranslator } from '../../localization/translator.js';
import { createRandomToken } from '../auth/secrets.js';
import * as queries from './queries.js';

export const SEND_UNREAD_EMAIL_JOB = 'send-unread-email';

const EMAIL_DELAY_MS = 30 * MINUTE_MS;
// Bounds the scan. After a longer outage, older messages get no email.
const MAX_MESSAGE_AGE_MS = DAY_MS;

/** One job for each email, so that an SMTP failure retries only that email. */
export function enqueueUnreadEmails(context) {
  const now = context.clock.now();
  const period = {
    sentAfter: addDuration(now, -MAX_MESSAGE_AGE_MS),
    sentBefore: addDuration(now, -EMAIL_DELAY_MS),
  };
  return runInTransaction(context, async (transaction) => {
    for (const unreadChat of await queries.claimUnreadChats(transaction.db, period, now)) {
      await enqueueJob(transaction, SEND_UNREAD_EMAIL_JOB, unreadChat);
    }
  });
}

/** The email names the sender and links to the chat. It never quotes a message. */
export async function sendUnreadEmail({ db, config, mailer }, { chatId, profileId }) {
  const unread = await queries.selectUnreadEmail(db, { chatId, profileId });
  if (!unread) {
    return;
  }
  const { token } = await queries.ensureUnsubscribeToken(db, profileId, createRandomToken());
  const chatUrl = `${config.publicUrl}/l/chats/${chatId}`;
  const unsubscribeUrl = `${config.publicUrl}/unsubscribe/${token}`;
  const t = getTranslator(unread.locale);
  const name = unread.senderName?.replace(/\s+/g, ' ') ?? t('notifications.unnamedActor');
  const subject = unread.hasRequest
    ? t('emails.unread.requestSubject', { name })
    : t('emails.unread.messageSubject', { name });

  await mailer.send({
    to: unread.email,
    subject,
    text: `${subject}.\n\n${t('emails.unread.text', { chatUrl, unsubscribeUrl })}`,
    // RFC 8058: the mail client unsubscribes with one POST to this URL.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}
