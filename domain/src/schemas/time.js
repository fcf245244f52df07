import * as z from 'zod';
import { withMessage } from '../validationMessages.js';

// Intl also accepts offsets and abbreviations such as "EST", which ignore daylight saving time.
const IANA_ZONE_NAME = /^(UTC|[a-z]+(\/[\w+-]+)+)$/i;

/** Returns the canonical spelling of `timeZone`, or '' if it is not an IANA zone. */
function resolveTimeZone(timeZone) {
  if (!IANA_ZONE_NAME.test(timeZone)) {
    return '';
  }
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

const isInThisCentury = (isoText) => isoText.startsWith('20');

/** Yields the zone's canonical spelling. Forms must not use it: Hermes knows fewer zone names. */
export const timeZoneSchema = z
  .string()
  .trim()
  .overwrite(resolveTimeZone)
  .refine(Boolean, withMessage('timeZone'));

export const dateSchema = z.iso.date().refine(isInThisCentury, withMessage('date'));

/** An ISO 8601 instant, or wall-clock text that the server reads in the resource's zone. */
export const dateTimeSchema = z.iso
  .datetime({ local: true, offset: true })
  .refine(isInThisCentury, withMessage('date'));
