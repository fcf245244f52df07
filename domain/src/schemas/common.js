import * as z from 'zod';
import {
  DEFAULT_PAGE_SIZE,
  MAX_DESCRIPTION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from '../limits.js';
import { countCharacters } from '../text.js';
import { withMessage } from '../validationMessages.js';

// PostgreSQL rejects NUL in text, and an unpaired surrogate in jsonb.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text whose `min` and `max` are in code points. Every free-text input uses it. */
export function createTextSchema({ min = 0, max }) {
  const tooShortMessage = withMessage(min === 1 ? 'required' : 'tooShort', { min });
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), withMessage('unsupportedCharacter'))
    .refine((text) => countCharacters(text) >= min, tooShortMessage)
    .refine((text) => countCharacters(text) <= max, withMessage('tooLong', { max }))
    .meta({ minLength: min, maxLength: max });
}

// PostgreSQL returns a uuid in lower case, and ids are compared as strings.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const titleSchema = createTextSchema({ min: MIN_TITLE_LENGTH, max: MAX_TITLE_LENGTH });
export const descriptionSchema = createTextSchema({ max: MAX_DESCRIPTION_LENGTH });
export const noteSchema = createTextSchema({ max: MAX_NOTE_LENGTH });

export const photoUrlSchema = createTextSchema({ min: 1, max: 500 });
export const photoUrlsSchema = z.array(photoUrlSchema).max(MAX_PHOTO_COUNT);

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

/** Refuses an object that has only one of `lat` and `lng`. */
export const coordinatePairCheck = z.refine(
  ({ lat, lng }) => (lat === undefined) === (lng === undefined),
  { ...withMessage('coordinates'), path: ['lat'] },
);

/** Parses a query string value with `numberSchema`. Unlike z.coerce, it does not read "" as 0. */
export function createQueryNumberSchema(numberSchema) {
  const parseNumber = (value) =>
    typeof value === 'string' && value.trim() ? Number(value) : value;
  return z.preprocess(parseNumber, numberSchema);
}

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latSchema),
  lng: createQueryNumberSchema(lngSchema),
});

export const pageQuerySchema = z.object({
  cursor: createTextSchema({ max: 200 }).optional(),
  limit: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
