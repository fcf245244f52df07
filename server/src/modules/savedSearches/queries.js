import sql from 'sql-template-tag';

const SAVED_SEARCH_COLUMNS = sql`id, query, created_at AS "createdAt"`;

export function selectSavedSearches(db, profileId) {
  return db.queryRows(sql`
    SELECT ${SAVED_SEARCH_COLUMNS} FROM saved_searches
    WHERE profile_id = ${profileId}
    ORDER BY created_at DESC, id DESC`);
}

export function selectDuplicate(db, { id, profileId, query }) {
  return db.queryRow(sql`
    SELECT ${SAVED_SEARCH_COLUMNS} FROM saved_searches
    WHERE profile_id = ${profileId} AND (id = ${id} OR lower(query) = lower(${query}))`);
}

/** Resolves to undefined if the id exists. */
export function insertSavedSearch(db, { id, profileId, query }, now) {
  return db.queryRow(sql`
    INSERT INTO saved_searches (id, profile_id, query, created_at)
    VALUES (${id}, ${profileId}, ${query}, ${now})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${SAVED_SEARCH_COLUMNS}, search_query IS NOT NULL AS "hasWords"`);
}

export function deleteSavedSearch(db, profileId, savedSearchId) {
  return db.execute(sql`
    DELETE FROM saved_searches WHERE id = ${savedSearchId} AND profile_id = ${profileId}`);
}
