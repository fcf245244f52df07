import { runInTransaction } from '../../db/transaction.js';
import { revokeAllTokens, verifyEmailCode } from '../auth/service.js';
import { deleteOwnerUploads } from '../media/deletionService.js';
import { leaveAllOrganizations } from '../organizations/service.js';
import { publishProfileUpdate } from '../profiles/service.js';
import { cancelOpenRequests } from '../requests/closureService.js';
import * as queries from './deletionQueries.js';

/** The profile row stays, emptied, so that the other party's chats and timeline still open. */
export function deleteAccount(context, profileId) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // First, because it locks the profile, its listings and its chats in the required order.
    await cancelOpenRequests(transaction, { profileId });
    await leaveAllOrganizations(transaction, profileId);
    await queries.deleteOwnedRows(db, profileId);
    await queries.eraseSharedRows(db, profileId, clock.now());
    await queries.eraseProfile(db, profileId, clock.now());
    await deleteOwnerUploads(transaction, profileId);
    publishProfileUpdate(transaction, profileId);
    await revokeAllTokens(transaction, profileId);
  });
}

/** Throws unless `code` is valid. Resolves to false if `email` has no account. */
export async function deleteAccountByEmailCode(context, { email, code }) {
  await verifyEmailCode(context, { email, code });
  const profile = await queries.selectProfileByEmail(context.db, email);
  if (profile) {
    await deleteAccount(context, profile.id);
  }
  return Boolean(profile);
}
