import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { getTranslator } from '../../localization/translator.js';
import { disconnectRoom, getAuthTokenRoom, getProfileRoom } from '../../realtime/events.js';
import { ensureProfile } from '../profiles/service.js';
import * as queries from './queries.js';
import { createRandomToken, createSignInCode, hashSecret } from './secrets.js';
import { evictViewer } from './viewerCache.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const IP_LIMIT = { code: 'code_limit_for_ip', max: 200, windowMs: HOUR_MS };
const EMAIL_AND_IP_LIMIT = { code: 'code_limit_for_email_and_ip', max: 10, windowMs: DAY_MS };
const EMAIL_LIMIT = { code: 'code_limit_for_email', max: 30, windowMs: DAY_MS };

function storeSignInCode(context, { email, code, ipAddress }) {
  const emailKey = hashSecret(email).toString('base64url');
  // One transaction, so that a request refused by one limit does not use up the others.
  return runInTransaction(context, async (transaction) => {
    await consumeRateLimit(transaction, IP_LIMIT, ipAddress);
    await consumeRateLimit(transaction, EMAIL_AND_IP_LIMIT, `${emailKey}:${ipAddress}`);
    await consumeRateLimit(transaction, EMAIL_LIMIT, emailKey);
    await queries.upsertSignInCode(transaction.db, {
      email,
      codeHash: hashSecret(`${email}:${code}`),
      attemptsLeft: MAX_CODE_ATTEMPTS,
      expiresAt: addDuration(context.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  });
}

/** Emails a new code, worded by the translation `emails.<template>`. It replaces the previous one. */
export async function sendEmailCode(context, { email, ipAddress, languageTag, template }) {
  const code = createSignInCode();
  await storeSignInCode(context, { email, code, ipAddress });

  const t = getTranslator(languageTag);
  const subject = t(`emails.${template}.subject`, { code });
  const text = t(`emails.${template}.text`, { code, minutes: CODE_LIFETIME_MINUTES });
  try {
    await context.mailer.send({ to: email, subject, text });
  } catch (error) {
    context.logger.warn({ err: error }, 'Cannot send a code by SMTP');
    throw new ApiError(503, 'email_unavailable');
  }
}

/** Throws unless `code` is valid. Call it outside a transaction, so that a wrong attempt commits. */
export async function verifyEmailCode({ db, clock }, { email, code }) {
  const codeHash = hashSecret(`${email}:${code}`);
  const attempt = await queries.spendCodeAttempt(db, { email, codeHash, now: clock.now() });
  if (!attempt) {
    throw new ApiError(400, 'code_expired');
  }
  if (!attempt.isMatch) {
    const { attemptsLeft } = attempt;
    throw new ApiError(400, 'wrong_code', { attemptsLeft, count: attemptsLeft });
  }
}

export async function signIn(context, { email, code, languageTag }) {
  await verifyEmailCode(context, { email, code });
  const { id: profileId, isNew } = await ensureProfile(context, { email, languageTag });
  const token = createRandomToken();
  await queries.insertAuthToken(context.db, {
    profileId,
    tokenHash: hashSecret(token),
    now: context.clock.now(),
  });
  return { token, isNew };
}

export async function signOut(context, viewer) {
  await queries.deleteAuthToken(context.db, viewer.authTokenId);
  evictViewer(context, viewer.id);
  disconnectRoom(context, getAuthTokenRoom(viewer.authTokenId));
}

export async function revokeAllTokens(context, profileId) {
  await queries.deleteProfileAuthTokens(context.db, profileId);
  evictViewer(context, profileId);
  disconnectRoom(context, getProfileRoom(profileId));
}
