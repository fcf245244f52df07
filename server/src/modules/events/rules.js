import { withMessage } from '@stoopside/domain/validationMessages';
import { ApiError } from '../../errors.js';
import { ValidationError } from '../../http/validation.js';
import { convertToInstant } from '../organizations/timeZones.js';

function createFieldError(field, messageKey) {
  return new ValidationError([{ code: 'custom', path: [field], ...withMessage(messageKey) }]);
}

function resolveTime(field, isoText, timeZone) {
  const instant = convertToInstant(isoText, timeZone);
  if (!instant) {
    throw createFieldError(field, 'skippedTime');
  }
  return instant;
}

/** Converts `startsAt` and `endsAt`, each an ISO instant or wall-clock text, to Dates. */
export function resolveEventTimes(event) {
  const startsAt = resolveTime('startsAt', event.startsAt, event.timeZone);
  const endsAt = resolveTime('endsAt', event.endsAt, event.timeZone);
  if (endsAt <= startsAt) {
    throw createFieldError('endsAt', 'endBeforeStart');
  }
  return { startsAt, endsAt };
}

export function assertEndsInFuture({ endsAt }, now) {
  if (endsAt <= now) {
    throw createFieldError('endsAt', 'futureTime');
  }
}

export function assertEventOpen({ isCancelled, isPast }) {
  if (isCancelled) {
    throw new ApiError(409, 'event_cancelled');
  }
  if (isPast) {
    throw new ApiError(409, 'event_past');
  }
}
