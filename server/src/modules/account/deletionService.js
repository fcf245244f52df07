import { runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { revokeAllTokens, verifyEmailCode } from '../auth/service.js';
import { deleteOwnerUploads } from '../media/deletionService.js';
import { leaveAllOrganizations } from '../organizations/roleService.js';
import { findProfileByEmail, publishProfileUpdate } from '../profiles/service.js';
import { cancelOpenRequests } from '../requests/closureService.js';
import * as queries from './deletionQueries.js';

export const ERASE_ACCOUNT_JOB = 'erase-account';

const ERASE_RETRY_DELAY_SECONDS = 60;

/** After this commits, the member is signed out and no other member can reach them or their content. */
function closeAccount(context, profileId) {
  return runInTransaction(context, async (transaction) => {
    // First, because it locks the profile, its listings and its chats in the required order.
    await cancelOpenRequests(transaction, { profileId });
    await leaveAllOrganizations(transaction, profileId);
    await queries.markProfileDeleted(transaction.db, profileId, transaction.clock.now());
    publishProfileUpdate(transaction, profileId);
    await revokeAllTokens(transaction, profileId);
    // The job finishes the erasure if this process stops before it does.
    await enqueueJob(
      transaction,
      ERASE_ACCOUNT_JOB,
      { profileId },
      { startAfter: ERASE_RETRY_DELAY_SECONDS },
    );
  });
}

/**
 * Safe to repeat. It uses no transaction: deleting a listing or clearing the email blocks foreign
 * key checks, so holding those locks across statements deadlocks with other members' writes.
 */
export async function eraseAccount(context, { profileId }) {
  const { db, clock } = context;
  await queries.deleteOwnedRows(db, profileId);
  await queries.eraseSharedRows(db, profileId, clock.now());
  await deleteOwnerUploads(context, profileId);
  await queries.eraseProfile(db, profileId);
  // Until eraseProfile cleared the email, a sign-in could still create a token.
  await revokeAllTokens(context, profileId);
}

/** The profile row stays, emptied, so that the other party's chats and timeline still open. */
export async function deleteAccount(context, profileId) {
  await closeAccount(context, profileId);
  await eraseAccount(context, { profileId });
}

/** Throws unless `code` is valid. Resolves to false if `email` has no account. */
export async function deleteAccountByEmailCode(context, { email, code }) {
  await verifyEmailCode(context, { email, code });
  const profile = await findProfileByEmail(context, email);
  if (profile) {
    await deleteAccount(context, profile.id);
  }
  return Boolean(profile);
}
