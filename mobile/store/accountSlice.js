import { createAction, createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Empties every slice that belongs to one account. */
export const clearAccountData = createAction('account/clearAccountData');

const initialState = { profileId: null, seenHints: [], recentSearches: [] };

/** `profileId` is the account that the cache, the offline queue and the drafts belong to. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setProfileId(state, { payload: profileId }) {
      state.profileId = profileId;
    },
    markHintSeen(state, { payload: hintName }) {
      state.seenHints = [...new Set([...state.seenHints, hintName])];
    },
    addRecentSearch(state, { payload: query }) {
      const otherQueries = state.recentSearches.filter(
        (other) => other.toLowerCase() !== query.toLowerCase(),
      );
      state.recentSearches = [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    clearRecentSearches(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearAccountData, () => initialState);
  },
});

export const { setProfileId, markHintSeen, addRecentSearch, clearRecentSearches } =
  accountSlice.actions;
