import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { api } from './api';
import { patchAfterSuccess } from './listingCache';

function removeCachedCard(listingId) {
  return api.util.updateQueryData('getDeck', undefined, (deck) => {
    deck.items = deck.items.filter(({ id }) => id !== listingId);
  });
}

function restoreCachedCard(card) {
  return api.util.updateQueryData('getDeck', undefined, (deck) => {
    deck.items = removeDuplicateIds([card, ...deck.items]);
  });
}

function markCachedDetailLiked(listingId) {
  return api.util.updateQueryData('getListing', listingId, (listing) => {
    listing.isLiked = true;
  });
}

// The argument of a like, pass or Undo is the whole card, so that it can be shown while queued.
export const deckApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Not paged: the server omits swiped cards, so a refetch returns the next ones.
    getDeck: build.query({ query: () => '/deck', providesTags: ['Deck', 'Listing'] }),
    likeListing: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: '/likes', data: { listingId: id } }),
      onQueryStarted({ id }, lifecycle) {
        patchAfterSuccess(lifecycle, removeCachedCard(id));
        patchAfterSuccess(lifecycle, markCachedDetailLiked(id));
      },
      invalidatesTags: (like) => (like?.mutualLikeChatId ? ['Chat'] : []),
    }),
    passListing: build.mutation({
      query: ({ id }) => ({ method: 'POST', url: '/passes', data: { listingId: id } }),
      onQueryStarted: ({ id }, lifecycle) => patchAfterSuccess(lifecycle, removeCachedCard(id)),
      invalidatesTags: (pass, error) => (error?.status === 404 ? ['Deck'] : []),
    }),
    undoPass: build.mutation({
      query: ({ id }) => ({ method: 'DELETE', url: `/passes/${id}` }),
      onQueryStarted: (card, lifecycle) => patchAfterSuccess(lifecycle, restoreCachedCard(card)),
    }),
    clearPasses: build.mutation({
      query: () => ({ method: 'DELETE', url: '/passes' }),
      invalidatesTags: ['Deck'],
    }),
  }),
});

export const { useGetDeckQuery, useClearPassesMutation } = deckApi;
