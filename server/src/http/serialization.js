import compileStringifier from 'fast-json-stringify';
import * as z from 'zod';

/** Accepts a Date or an ISO string. */
export const timestampSchema = z.iso.datetime();

/** The `response` option of a route that replies with `reply.code(204).send()`. */
export const NO_CONTENT_RESPONSE = { 204: z.null() };

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** A response schema is an allowlist: the serializer writes only the fields that it names. */
export function compileSerializer({ schema }) {
  // This target writes `nullable` instead of `anyOf`, which the serializer would have to validate.
  return compileStringifier(z.toJSONSchema(schema, { target: 'openapi-3.0' }));
}
