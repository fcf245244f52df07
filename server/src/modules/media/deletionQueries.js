import sql, { join, raw } from 'sql-template-tag';

function selectColumnUrls({ tableName, columnName, isArray }) {
  const column = raw(columnName);
  return sql`SELECT ${isArray ? sql`unnest(${column})` : column} AS url
    FROM ${raw(tableName)} WHERE ${column} IS NOT NULL`;
}

function isUploadUnattached(mediaColumns) {
  const urlQueries = mediaColumns
    .filter(({ tableName }) => tableName !== 'uploads')
    .map(selectColumnUrls);
  return sql`NOT EXISTS (
    SELECT FROM (${join(urlQueries, ' UNION ALL ')}) attached WHERE attached.url = upload.url)`;
}

export function lockUnattachedUploads(db, mediaColumns, createdBefore) {
  return db.queryRows(sql`
    SELECT url FROM uploads upload
    WHERE created_at < ${createdBefore} AND ${isUploadUnattached(mediaColumns)}
    FOR UPDATE SKIP LOCKED`);
}

export function deleteUnattachedUploads(db, mediaColumns, urls) {
  return db.queryRows(sql`
    DELETE FROM uploads upload WHERE url = ANY(${urls}) AND ${isUploadUnattached(mediaColumns)}
    RETURNING url, quarantine_url AS "quarantineUrl"`);
}

export function deleteOwnerUploads(db, ownerId) {
  return db.queryRows(sql`
    DELETE FROM uploads WHERE owner_id = ${ownerId}
    RETURNING url, quarantine_url AS "quarantineUrl"`);
}
