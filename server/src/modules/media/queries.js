import sql, { raw } from 'sql-template-tag';

export function insertUpload(db, { url, ownerId, now }) {
  return db.execute(sql`
    INSERT INTO uploads (url, owner_id, created_at) VALUES (${url}, ${ownerId}, ${now})`);
}

/** The lock keeps the cleanup job from deleting an upload that is being attached. */
export function selectOwnUploads(db, ownerId, urls) {
  return db.queryRows(sql`
    SELECT url FROM uploads WHERE owner_id = ${ownerId} AND url = ANY(${urls}) FOR SHARE`);
}

export function selectAnyUpload(db) {
  return db.queryRow(sql`SELECT url FROM uploads LIMIT 1`);
}

/** By convention, exactly the columns named `url`, `*_url` and `*_urls` hold upload URLs. */
export function selectMediaColumns(db) {
  return db.queryRows(sql`
    SELECT quote_ident(table_name) AS "tableName", quote_ident(column_name) AS "columnName",
      data_type = 'ARRAY' AS "isArray"
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND column_name ~ '(^|_)urls?$'`);
}

export function replaceInColumn(db, { tableName, columnName, isArray }, oldText, newText) {
  const column = raw(columnName);
  return db.execute(sql`
    UPDATE ${raw(tableName)}
    SET ${column} = replace(${column}::text, ${oldText}, ${newText})::${raw(isArray ? 'text[]' : 'text')}
    WHERE strpos(${column}::text, ${oldText}) > 0`);
}
