import {
  closeListing,
  createClosedListing,
  createLike,
  createListing,
} from '@stoopside/dev/testing/factories/listings';
import { createMembersOnlyListing } from '@stoopside/dev/testing/factories/orgListings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createCompletedRequest } from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const postLike = (member, listing) => member.api.post('/likes', { listingId: listing.id });

/** Resolves to the messages of each of the member's chats. */
async function listMessagesByChat(member) {
  const { items: chats } = await requireSuccess(member.api.get('/chats'));
  return Promise.all(
    chats.map(async ({ id }) => (await member.api.get(`/chats/${id}/messages`)).body.items),
  );
}

/** The owner of `ask` has liked `give`, so a like of `ask` by the owner of `give` is mutual. */
async function createOneSidedLike() {
  const ask = await createListing(server, { kind: 'ask' });
  const give = await createListing(server);
  await createLike(ask.owner, give);
  return { ask, give };
}

describe('POST /likes', () => {
  it("refuses the member's own listing", async () => {
    const listing = await createListing(server);

    expect((await postLike(listing.owner, listing)).body.code).toBe('like_own_listing');
  });

  it('refuses a closed listing', async () => {
    const listing = await createClosedListing(server);

    const { body } = await postLike(await createActiveProfile(server), listing);

    expect(body.code).toBe('like_closed_listing');
  });

  it('returns 404 for a listing that the member may not see', async () => {
    const listing = await createMembersOnlyListing(server);

    expect((await postLike(await createActiveProfile(server), listing)).status).toBe(404);
  });

  it('sets isLiked on the listing', async () => {
    const { ask, give } = await createOneSidedLike();

    expect((await ask.owner.api.get(`/listings/${give.id}`)).body.isLiked).toBe(true);
  });

  it('starts no chat for a one-sided like', async () => {
    const { ask } = await createOneSidedLike();

    expect(await listMessagesByChat(ask.owner)).toEqual([]);
  });
});

describe('a mutual like', () => {
  it('posts one message, with both listings, in one chat', async () => {
    const { ask, give } = await createOneSidedLike();

    await createLike(give.owner, ask);

    expect(await listMessagesByChat(ask.owner)).toMatchObject([
      [{ kind: 'mutual_like', listing: { id: give.id }, otherListing: { id: ask.id } }],
    ]);
  });

  it('creates no request', async () => {
    const { ask, give } = await createOneSidedLike();

    await createLike(give.owner, ask);

    expect(await server.db.queryRows(sql`SELECT id FROM requests`)).toEqual([]);
  });

  it('notifies the member who liked first', async () => {
    const { ask, give } = await createOneSidedLike();

    const { mutualLikeChatId } = await createLike(give.owner, ask);

    expect(await listStoredNotifications(server, ask.owner)).toMatchObject([
      { type: 'mutual_like', path: `chats/${mutualLikeChatId}` },
    ]);
  });

  it('gives one chat and one message for simultaneous likes', { repeats: 9 }, async () => {
    const first = await createListing(server);
    const second = await createListing(server);

    await Promise.all([createLike(first.owner, second), createLike(second.owner, first)]);

    expect(await listMessagesByChat(first.owner)).toMatchObject([[{ kind: 'mutual_like' }]]);
  });

  it('does not count a like of a listing that has since closed', async () => {
    const { ask, give } = await createOneSidedLike();
    await closeListing(give);

    expect((await createLike(give.owner, ask)).mutualLikeChatId).toBeNull();
  });

  it('is posted once per pair', async () => {
    const { ask, give } = await createOneSidedLike();
    await createLike(give.owner, ask);

    const like = await createLike(give.owner, await createListing(server, { owner: ask.owner }));

    expect(like.mutualLikeChatId).toBeNull();
  });

  it('is posted again after a completed exchange', async () => {
    const { ask, give } = await createOneSidedLike();
    await createLike(give.owner, ask);
    const { chatId } = await createCompletedRequest(server, {
      listing: ask,
      requester: give.owner,
    });

    const like = await createLike(give.owner, await createListing(server, { owner: ask.owner }));

    expect(like.mutualLikeChatId).toBe(chatId);
  });

  it('is not posted again by a replay after a completed exchange', async () => {
    const { ask, give } = await createOneSidedLike();
    await createLike(give.owner, ask);
    await createCompletedRequest(server, { listing: ask, requester: give.owner });

    expect((await createLike(give.owner, ask)).mutualLikeChatId).toBeNull();
  });
});
