import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { runInTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './alertQueries.js';

const DAILY_LIMIT_BY_TYPE = { listing_match: 5, saved_search_match: 20 };

/** Resolves to the ids of the members to notify of `post`. */
async function recordAlerts({ db, clock }, post, type, profileIds) {
  const recipients = await queries.lockRecipients(db, post, profileIds);
  const alerts = await queries.insertAlerts(db, post, {
    profileIds: recipients.map(({ id }) => id),
    type,
    maxCount: DAILY_LIMIT_BY_TYPE[type],
    since: addDuration(clock.now(), -DAY_MS),
    now: clock.now(),
  });
  return alerts.map(({ profileId }) => profileId);
}

function groupByQuery(profileIds, queryByProfileId) {
  const profileIdsByQuery = new Map();
  for (const profileId of profileIds) {
    const query = queryByProfileId.get(profileId);
    if (!profileIdsByQuery.has(query)) {
      profileIdsByQuery.set(query, []);
    }
    profileIdsByQuery.get(query).push(profileId);
  }
  return profileIdsByQuery;
}

// A find's notification has no actor, because a find never shows who posted it.
function getNotificationTarget({ listingId, findId, authorId }) {
  return listingId
    ? { path: `listings/${listingId}`, listingId, actorId: authorId }
    : { path: `finds/${findId}` };
}

/** Each of `matches` is `{ profileId, query }`, where `query` is an Ask's title or a saved search. */
async function notifyMatches(context, post, type, matches) {
  if (matches.length === 0) {
    return;
  }
  const queryByProfileId = new Map(matches.map(({ profileId, query }) => [profileId, query]));

  await runInTransaction(context, async (transaction) => {
    const profileIds = await recordAlerts(transaction, post, type, [...queryByProfileId.keys()]);
    for (const [query, recipientIds] of groupByQuery(profileIds, queryByProfileId)) {
      await createNotifications(transaction, {
        ...getNotificationTarget(post),
        type,
        recipientIds,
        params: { title: post.title, query },
      });
    }
  });
}

// Asks come first, so a member whose Ask and saved search both match receives a listing_match.
async function sendAlerts(context, post) {
  if (post.kind !== 'ask') {
    const askers = await queries.selectMatchingAskers(context.db, post);
    await notifyMatches(context, post, 'listing_match', askers);
  }
  const searchers = await queries.selectMatchingSearchers(context.db, post);
  await notifyMatches(context, post, 'saved_search_match', searchers);
}

export async function sendListingMatchAlerts(context, { listingId }) {
  const post = await queries.selectListingPost(context.db, listingId);
  if (post) {
    await sendAlerts(context, post);
  }
}

export async function sendFindMatchAlerts(context, { findId }) {
  const post = await queries.selectFindPost(context.db, findId, context.clock.now());
  if (post) {
    await sendAlerts(context, post);
  }
}
