import { isLikeable } from '@stoopside/domain/listingRules';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { lockChatWith, postSystemMessage } from '../chats/service.js';
import { getListing } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';

function assertLikeAllowed(viewer, listing) {
  if (listing.ownerId === viewer.id) {
    throw new ApiError(409, 'like_own_listing');
  }
  if (!listing.isLiked && !isLikeable(listing)) {
    throw new ApiError(409, 'like_closed_listing');
  }
}

/** Resolves to the id of the chat that received the message, or to null if none is due. */
async function postMutualLikeMessage(transaction, viewer, likedListing) {
  const { ownerId } = likedListing;
  const ownListing = await queries.selectLatestLikedListing(transaction.db, {
    likerId: ownerId,
    ownerId: viewer.id,
  });
  if (!ownListing) {
    return null;
  }
  const chat = await lockChatWith(transaction, viewer, ownerId);
  const latestMessage = await queries.selectLatestMutualLikeOrCompletion(transaction.db, chat.id);
  if (latestMessage?.kind === 'mutual_like') {
    return null;
  }

  await postSystemMessage(transaction, {
    chatId: chat.id,
    senderId: viewer.id,
    kind: 'mutual_like',
    listingId: ownListing.id,
    otherListingId: likedListing.id,
  });
  await createNotifications(transaction, {
    type: 'mutual_like',
    recipientIds: [ownerId],
    actorId: viewer.id,
    path: `chats/${chat.id}`,
    params: { title: likedListing.title },
  });
  return chat.id;
}

export function likeListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const listing = await getListing(transaction, viewer, listingId);
    assertLikeAllowed(viewer, listing);

    // Without the lock, neither of two simultaneous likes would see the other.
    await queries.lockProfilePair(transaction.db, [viewer.id, listing.ownerId]);
    const insertedCount = await queries.insertLike(transaction.db, {
      likerId: viewer.id,
      listingId,
      now: context.clock.now(),
    });
    const mutualLikeChatId =
      insertedCount > 0 ? await postMutualLikeMessage(transaction, viewer, listing) : null;
    return { listingId, mutualLikeChatId };
  });
}
