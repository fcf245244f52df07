import { NOTIFICATION_CATEGORY_BY_TYPE } from '@stoopside/domain/notificationTypes';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { formatNotification } from './formatNotification.js';
import * as queries from './queries.js';

export const SEND_PUSHES_JOB = 'send-pushes';

const NOTIFICATIONS_PER_JOB = 250;
// The delay doubles from 2 seconds, so the last attempt comes about 34 minutes after the first.
const MAX_ATTEMPT_COUNT = 11;

/**
 * `messageIds` is given for message notifications, in the order of `notificationIds`. Such a push
 * is dropped once a newer message has replaced its message.
 */
export async function enqueuePushes(context, notificationIds, messageIds) {
  if (!context.pushSender) {
    return;
  }
  for (let start = 0; start < notificationIds.length; start += NOTIFICATIONS_PER_JOB) {
    const end = start + NOTIFICATIONS_PER_JOB;
    await enqueueJob(context, SEND_PUSHES_JOB, {
      notificationIds: notificationIds.slice(start, end),
      messageIds: messageIds?.slice(start, end),
      attemptNumber: 1,
    });
  }
}

const isMuted = ({ type, mutedCategories }) =>
  mutedCategories.includes(NOTIFICATION_CATEGORY_BY_TYPE[type]);

/** Resolves to `{ token, isTokenDead }`, or to `{ token, error }` if the push should be retried. */
async function sendPush(pushSender, target) {
  const { token, platform, locale, type, path } = target;
  const payload = { platform, ...formatNotification(target, locale), data: { type, path } };
  try {
    return { token, ...(await pushSender.send(token, payload)) };
  } catch (error) {
    return { token, error };
  }
}

// A new job that names only the failed tokens, because a retry of this job would repeat successes.
async function enqueueRetry(context, job, failures) {
  const { attemptNumber } = job;
  context.logger.warn(
    { err: failures[0].error, failureCount: failures.length, attemptNumber },
    'Cannot send pushes',
  );
  if (attemptNumber < MAX_ATTEMPT_COUNT) {
    await enqueueJob(
      context,
      SEND_PUSHES_JOB,
      { ...job, tokens: failures.map(({ token }) => token), attemptNumber: attemptNumber + 1 },
      { startAfter: 2 ** attemptNumber },
    );
  }
}

/** `job` is `{ notificationIds, attemptNumber, messageIds?, tokens? }`. */
export async function sendPushes(context, job) {
  const { db, pushSender } = context;
  // PUSH_GATEWAY_URL was removed after the job was enqueued.
  if (!pushSender) {
    return;
  }
  const targets = await queries.selectPushTargets(db, job);
  const results = await Promise.all(
    targets.filter((target) => !isMuted(target)).map((target) => sendPush(pushSender, target)),
  );

  const failures = results.filter(({ error }) => error);
  if (failures.length > 0) {
    await enqueueRetry(context, job, failures);
  }
  const deadTokens = results.filter(({ isTokenDead }) => isTokenDead).map(({ token }) => token);
  if (deadTokens.length > 0) {
    await queries.deleteDeviceTokens(db, deadTokens);
  }
}
