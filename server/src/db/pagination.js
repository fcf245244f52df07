import { idSchema } from '@stoopside/domain/schemas/common';
import sql, { raw } from 'sql-template-tag';
import * as z from 'zod';
import { ApiError } from '../errors.js';

const timeCursorSchema = z.tuple([z.iso.datetime().pipe(z.coerce.date()), idSchema]);

/** Returns the sort key that `createPage` put in `cursor`. The default key is `[time, id]`. */
export function decodeCursor(cursor, schema = timeCursorSchema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new ApiError(400, 'invalid_cursor');
  }
}

/** The condition for the next page of a list ordered by `timeColumn DESC, idColumn DESC`. */
export function isOlderThanCursor(timeColumn, idColumn, cursor) {
  if (!cursor) {
    return sql`true`;
  }
  const [time, id] = decodeCursor(cursor);
  return sql`(${raw(timeColumn)}, ${raw(idColumn)}) < (${time}, ${id})`;
}

/** `rows` must be selected with `LIMIT limit + 1`: the extra row shows that a next page exists. */
export function createPage(rows, limit, getSortKey) {
  if (rows.length <= limit) {
    return { items: rows, nextCursor: null };
  }
  const items = rows.slice(0, limit);
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url');
  return { items, nextCursor };
}
