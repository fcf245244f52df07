import { randomUUID } from 'node:crypto';
import { MAX_SAVED_SEARCH_COUNT } from '@stoopside/domain/schemas/search';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { lockProfile } from '../profiles/locks.js';
import * as queries from './queries.js';

export async function listSavedSearches({ db }, viewer) {
  return { items: await queries.selectSavedSearches(db, viewer.id), nextCursor: null };
}

/** Saving the same `input.id` or the same query again returns the stored search. */
export function createSavedSearch(context, viewer, input) {
  const newSearch = { id: input.id ?? randomUUID(), profileId: viewer.id, query: input.query };

  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // Lock the profile so that concurrent requests cannot exceed MAX_SAVED_SEARCH_COUNT.
    await lockProfile(transaction, viewer.id);
    const duplicate = await queries.selectDuplicate(db, newSearch);
    if (duplicate) {
      return duplicate;
    }
    const savedSearches = await queries.selectSavedSearches(db, viewer.id);
    if (savedSearches.length >= MAX_SAVED_SEARCH_COUNT) {
      throw new ApiError(409, 'saved_search_limit', { max: MAX_SAVED_SEARCH_COUNT });
    }

    const savedSearch = await queries.insertSavedSearch(db, newSearch, clock.now());
    if (!savedSearch) {
      throw new ApiError(409, 'id_conflict');
    }
    if (!savedSearch.hasWords) {
      throw new ApiError(400, 'saved_search_needs_word');
    }
    return savedSearch;
  });
}

export async function deleteSavedSearch({ db }, viewer, savedSearchId) {
  await queries.deleteSavedSearch(db, viewer.id, savedSearchId);
}
