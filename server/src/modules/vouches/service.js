import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { MAX_VOUCHES_PER_WINDOW, VOUCH_WINDOW_DAYS } from '@stoopside/domain/schemas/vouches';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { createNotifications } from '../notifications/service.js';
import { lockProfile } from '../profiles/locks.js';
import { publishProfileUpdate } from '../profiles/service.js';
import * as queries from './queries.js';

const VOUCH_WINDOW_MS = VOUCH_WINDOW_DAYS * DAY_MS;

/** `nextAllowedAt` is null while `remainingCount` is above 0. */
async function getVouchQuota({ db, clock }, voucherId) {
  const windowStart = addDuration(clock.now(), -VOUCH_WINDOW_MS);
  const { vouchCount, oldestCreatedAt } = await queries.countVouchesSince(
    db,
    voucherId,
    windowStart,
  );
  const remainingCount = Math.max(0, MAX_VOUCHES_PER_WINDOW - vouchCount);
  const nextAllowedAt = remainingCount > 0 ? null : addDuration(oldestCreatedAt, VOUCH_WINDOW_MS);
  return { remainingCount, nextAllowedAt };
}

async function assertHasVouchQuota(transaction, voucherId) {
  const { remainingCount, nextAllowedAt } = await getVouchQuota(transaction, voucherId);
  if (remainingCount === 0) {
    throw new ApiError(429, 'vouch_limit', {
      max: MAX_VOUCHES_PER_WINDOW,
      windowDays: VOUCH_WINDOW_DAYS,
      nextAllowedAt,
    });
  }
}

async function applyVouch(transaction, newVouch) {
  const { db, clock } = transaction;
  const activatedCount = await queries.activateProfile(db, newVouch);
  if (activatedCount === 0) {
    throw new ApiError(409, 'already_vouched');
  }
  await assertHasVouchQuota(transaction, newVouch.voucherId);
  const vouch = await queries.insertVouch(db, newVouch, clock.now());
  if (!vouch) {
    throw new ApiError(409, 'id_conflict');
  }

  publishProfileUpdate(transaction, vouch.newMemberId);
  await createNotifications(transaction, {
    type: 'vouch_received',
    recipientIds: [vouch.newMemberId],
    actorId: vouch.voucherId,
    path: 'vouch-wait',
  });
  return vouch;
}

export async function getVouchLink(context, viewer, token) {
  const profile = requireFound(await queries.selectProfileByVouchToken(context.db, viewer, token));
  return { profile, ...(await getVouchQuota(context, viewer.id)) };
}

/** A repeat by the same voucher returns the stored vouch and has no other effect. */
export function createVouch(context, viewer, { id = randomUUID(), token }) {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    // Lock the voucher row so that concurrent requests cannot exceed MAX_VOUCHES_PER_WINDOW.
    await lockProfile(transaction, viewer.id);
    const storedVouch = await queries.selectMatchingVouch(db, viewer.id, { id, token });
    if (storedVouch) {
      return storedVouch;
    }
    const newMember = requireFound(await queries.selectProfileByVouchToken(db, viewer, token));
    return applyVouch(transaction, { id, voucherId: viewer.id, newMemberId: newMember.id });
  });
}
